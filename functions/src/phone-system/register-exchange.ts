import { randomUUID } from 'node:crypto';

import DigestAuthentication from 'jssip/lib/DigestAuthentication';
import { parseMessage, type ParsedMessage } from 'jssip/lib/Parser';

import type { LoginAttempt, LoginResult } from './phone-system.port';

const CHALLENGES: Record<number, { asks: string; answer: string }> = {
  401: { asks: 'WWW-Authenticate', answer: 'Authorization' },
  407: { asks: 'Proxy-Authenticate', answer: 'Proxy-Authorization' },
};
const REFUSALS = [401, 403, 404, 407];

interface ExchangeEvents {
  send(message: string): void;
  finish(result: LoginResult): void;
}

/** JsSIP's parser answers most damage with nothing, but throws at some. */
function readMessage(text: string): ParsedMessage | undefined {
  try {
    return parseMessage(text);
  } catch {
    return undefined;
  }
}

/**
 * Tests a password with a REGISTER that has no Contact. That only asks for the extension's bindings
 * (RFC 3261 section 10.2.3), so it evicts no phone. Returns the handler of incoming messages.
 */
export function startRegisterExchange(
  attempt: LoginAttempt,
  { send, finish }: ExchangeEvents,
): (message: string) => void {
  const id = randomUUID();
  const registrar = `sip:${attempt.domain}`;
  const address = `<sip:${attempt.extension}@${attempt.domain}>`;
  const transport = attempt.socketUrl.startsWith('wss:') ? 'WSS' : 'WS';
  const noVerdict = (detail: string): void => finish({ outcome: 'no_verdict', detail });
  let sequence = 0;

  function register(...headers: string[]): void {
    sequence += 1;
    const lines = [
      `REGISTER ${registrar} SIP/2.0`,
      `Via: SIP/2.0/${transport} longcord.invalid;branch=z9hG4bK${randomUUID()}`,
      'Max-Forwards: 70',
      `To: ${address}`,
      `From: ${address};tag=${id}`,
      `Call-ID: ${id}`,
      `CSeq: ${sequence} REGISTER`,
      ...headers,
      'Content-Length: 0',
    ];
    send(`${lines.join('\r\n')}\r\n\r\n`);
  }

  function answerChallenge(response: ParsedMessage, asks: string, answer: string): void {
    const challenge = response.parseHeader(asks);
    const digest = new DigestAuthentication(attempt);
    if (challenge && digest.authenticate({ method: 'REGISTER', ruri: registrar }, challenge)) {
      register(`${answer}: ${digest.toString()}`);
    } else {
      noVerdict('The phone system does not offer MD5 digest authentication first, which the app needs.');
    }
  }

  register();
  return (message) => {
    const response = readMessage(message);
    const status = response?.status_code ?? 0;
    if (response?.call_id !== id || response.cseq !== sequence || status < 200) return;

    const challenge = CHALLENGES[status];
    const passwordSent = sequence > 1;
    if (challenge && !passwordSent) answerChallenge(response, challenge.asks, challenge.answer);
    else if (REFUSALS.includes(status)) finish({ outcome: 'refused' });
    else if (status >= 300) noVerdict(`The phone system answered the registration with status ${status}.`);
    else if (passwordSent) finish({ outcome: 'accepted' });
    else noVerdict('The phone system registers this extension without a password. Make it require one.');
  };
}
