import type { Socket, UA } from 'jssip';

import type { Registration } from '@/src/ports/call-engine.port';

import { createSession, mendAgent, type RTCSession } from '../jssip-internals';
import { addressOf, toOneLine } from '../wire/headers';

export interface UserAgent {
  ua: UA;
  receive(message: string): void;
  setLogin(registration: Registration): void;
  newSession(): RTCSession;
  probe(): string;
}

/** JsSIP over a socket that, as far as it knows, never closes: its calls outlive the real ones. */
export async function loadUserAgent(
  { domain, extension, deviceId, socketUrl }: Registration,
  send: (message: string) => void,
): Promise<UserAgent> {
  const { default: jssip } = await import('jssip');
  const { calculateMD5, newTag } = jssip.Utils;
  const device = calculateMD5(deviceId);
  const host = `${device.slice(0, 12)}.invalid`;
  const address = addressOf(extension, domain);

  const socket = {
    url: socketUrl,
    via_transport: /^wss/i.test(socketUrl) ? 'WSS' : 'WS',
    sip_uri: `sip:${domain};transport=ws`,
    connect: () => socket.onconnect(),
    disconnect: () => undefined,
    send(message: string) {
      send(message);
      return true;
    },
  } as unknown as Socket;

  const ua = new jssip.UA({
    sockets: socket,
    uri: address,
    // RFC 5626 §4.1: the same contact and instance each time, so that a new binding replaces the old.
    contact_uri: `sip:${device.slice(12, 24)}@${host};transport=ws`,
    instance_id: device.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-3$3-8$4-'),
    register: false,
    // Not every server takes UPDATE.
    session_timers_refresh_method: 'INVITE',
    user_agent: 'Longcord',
  });
  mendAgent(ua);
  ua.start();

  return {
    ua,
    receive(message) {
      try {
        socket.ondata(message);
      } catch {
        // JsSIP throws on some malformed messages, which on a phone would close the app.
      }
    },
    setLogin({ username, password, displayName }) {
      // JsSIP prefers the digest that it made of the last password.
      ua.set('ha1', '');
      ua.set('password', password);
      ua.set('authorization_user', username);
      ua.set('display_name', toOneLine(displayName));
    },
    newSession: () => createSession(jssip, ua),
    // RFC 3261 §11. JsSIP would answer the challenge, and each probe with an outdated password would count as a guess.
    probe: () =>
      [
        `OPTIONS sip:${domain} SIP/2.0`,
        `Via: SIP/2.0/${socket.via_transport} ${host};branch=z9hG4bK${newTag()}`,
        'Max-Forwards: 70',
        `To: <sip:${domain}>`,
        `From: <${address}>;tag=${newTag()}`,
        `Call-ID: ${newTag()}${newTag()}`,
        'CSeq: 1 OPTIONS',
        'Content-Length: 0\r\n\r\n',
      ].join('\r\n'),
  };
}
