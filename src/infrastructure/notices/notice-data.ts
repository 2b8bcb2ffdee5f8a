import * as z from 'zod/mini';

import { parseJson } from '@/contracts/json';
import type { DeviceNotice, NoticeResponse } from '@/src/ports/push-gateway.port';

const carriedNoticeSchema = z.looseObject({ id: z.string(), kind: z.string() });

/** A system notification carries its notice, so that a tap means something to an app that has just started. */
export function packNotice(notice: DeviceNotice): { notice: string } {
  return { notice: JSON.stringify(notice) };
}

/** Null for a notification that carries none, such as the foreground service's. */
export function unpackResponse(
  data: { notice?: unknown } | undefined,
  button?: string,
): NoticeResponse | null {
  const packed = typeof data?.notice === 'string' ? data.notice : null;
  const notice = parseJson(carriedNoticeSchema, packed) as DeviceNotice | null;
  return notice && { notice, action: button === 'answer' || button === 'decline' ? button : 'open' };
}
