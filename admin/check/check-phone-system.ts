import { randomUUID } from 'node:crypto';

import type { PhoneSystemRecord } from '@/functions/src/companies/company.store';
import type { ServerContext } from '@/functions/src/core/context';
import type { Extension } from '@/functions/src/extensions/extension.store';

import { checkCertificate } from './certificate';

type Login = Pick<Extension, 'extension' | 'sipUsername'> & { password: string | null };

interface Finding {
  step: 'Certificate' | 'WebSocket' | 'Registration';
  ok: boolean;
  text: string;
}

/** With no password, the most that can be seen is that a wrong one is refused. */
function judgeLogin(extension: string, hasPassword: boolean, accepted: boolean): string {
  if (hasPassword) {
    return accepted
      ? `Extension ${extension} is accepted with its stored password.`
      : `Extension ${extension} is refused. Create it on the phone system, or import its login name and password again.`;
  }
  return accepted
    ? `Extension ${extension} is accepted with a wrong password. Make the phone system check it.`
    : `A wrong password for ${extension} is refused. Import its SIP password to try the right one.`;
}

/** Goes the way that a phone goes, and stops at the first step that fails. */
export async function checkPhoneSystem(
  context: ServerContext,
  { socketUrl, domain }: PhoneSystemRecord,
  { extension, sipUsername: username, password }: Login,
): Promise<Finding[]> {
  const certificate: Finding = { step: 'Certificate', ...(await checkCertificate(socketUrl, context.now())) };
  if (!certificate.ok) return [certificate];

  const attempt = { socketUrl, domain, extension, username, password: password ?? randomUUID() };
  const result = await context.phoneSystem.checkLogin(attempt);
  if (result.outcome === 'no_socket') {
    const advice =
      "Asterisk's path is /ws, and it needs res_http_websocket and res_pjsip_transport_websocket.";
    const text = `${socketUrl} does not open. ${result.detail} ${advice}`;
    return [certificate, { step: 'WebSocket', ok: false, text }];
  }

  const accepted = result.outcome === 'accepted';
  const registration =
    'detail' in result
      ? { ok: false, text: result.detail }
      : { ok: accepted === !!password, text: judgeLogin(extension, !!password, accepted) };
  return [
    certificate,
    { step: 'WebSocket', ok: true, text: `${socketUrl} opens for SIP.` },
    { step: 'Registration', ...registration },
  ];
}
