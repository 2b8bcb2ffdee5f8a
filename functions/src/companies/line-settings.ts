import { createHmac } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@/contracts/limits';
import type { LineSettings } from '@/contracts/line';
import { paths } from '@/contracts/paths';

import type { ServerContext } from '../core/context';
import type { PhoneSystemRecord } from './company.store';

/** The app asks hourly, and the longest conference may begin just before it asks again. */
const TURN_LOGIN_MS = 6 * 60 * MINUTE_MS;

export function lineSettingsOf(context: ServerContext, system: PhoneSystemRecord, uid: string): LineSettings {
  const { socketUrl, stunUrls, turnUrls, sealedTurnSecret } = system;
  const stun = stunUrls.length > 0 ? [{ urls: stunUrls }] : [];
  if (turnUrls.length === 0 || !sealedTurnSecret) return { socketUrl, iceServers: stun, expiresAt: null };

  // The scheme of coturn's use-auth-secret (draft-uberti-behave-turn-rest, section 2.2).
  const expirySec = Math.floor((context.now() + TURN_LOGIN_MS) / SECOND_MS);
  const username = `${expirySec}:${uid}`;
  const secret = context.sealer.open(sealedTurnSecret, paths.phoneSystem(system.domain));
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return {
    socketUrl,
    iceServers: [...stun, { urls: turnUrls, username, credential }],
    expiresAt: expirySec * SECOND_MS,
  };
}
