import { hookRequestSchema, type HookReply, type HookRequest } from '@/contracts/hook';

import { readCompany, readPhoneSystem } from '../companies/company.store';
import type { ServerContext } from '../core/context';
import { matchesHash } from '../core/hashing';
import { readExtension } from '../extensions/extension.store';
import { decideMobile, decideRing, noteMissedCall } from './call-events';
import { decideEntry } from './room-events';

type HookAnswer = { status: 200; body: HookReply } | { status: 400 | 401; body: { error: string } };

async function decide(context: ServerContext, tenantId: string, request: HookRequest): Promise<HookReply> {
  const [company, holder] = await Promise.all([
    readCompany(context, tenantId),
    request.extension ? readExtension(context, tenantId, request.extension) : null,
  ]);
  const uid = holder?.uid;
  switch (request.event) {
    case 'ring':
      return uid ? decideRing(context, company, uid) : { verdict: 'ring' };
    case 'mobile':
      return uid ? decideMobile(context, company, uid, request) : { verdict: 'refuse' };
    case 'missed':
      return uid ? noteMissedCall(context, company, uid, request) : { verdict: 'noted' };
    case 'room':
      return decideEntry(context, company, uid, request);
  }
}

/** The key alone decides which company a request may touch. */
export async function answerHook(
  context: ServerContext,
  authorization: string | undefined,
  fields: unknown,
): Promise<HookAnswer> {
  const { data: request, error } = hookRequestSchema.safeParse(fields);
  if (error)
    return { status: 400, body: { error: `Bad field: ${String(error.issues[0]?.path[0] ?? 'event')}` } };

  const key = /^Bearer (\S+)$/.exec(authorization ?? '')?.[1];
  const system = key ? await readPhoneSystem(context, request.domain) : null;
  if (!key || !system?.hookKeyHash || !matchesHash(key, system.hookKeyHash)) {
    return { status: 401, body: { error: 'Wrong domain or key' } };
  }
  return { status: 200, body: await decide(context, system.tenantId, request) };
}
