import { WebSocket } from 'ws';

import { SECOND_MS } from '@/contracts/limits';

import type { LoginAttempt, LoginResult, PhoneSystem } from './phone-system.port';
import { startRegisterExchange } from './register-exchange';

const MAX_MESSAGE_BYTES = 64 * 1024;

interface SipSettings {
  allows?: PhoneSystem['allows'];
  timeoutMs?: number;
}

export function isTlsSocket(socketUrl: string): boolean {
  return socketUrl.startsWith('wss://');
}

async function register(attempt: LoginAttempt, timeoutMs: number): Promise<LoginResult> {
  const socket = new WebSocket(attempt.socketUrl, 'sip', { maxPayload: MAX_MESSAGE_BYTES });
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise<LoginResult>((finish) => {
      let opened = false;
      const fail = (detail: string): void => finish({ outcome: opened ? 'no_verdict' : 'no_socket', detail });
      timer = global.setTimeout(() => fail('The phone system did not answer in time.'), timeoutMs);
      socket.on('error', (error: NodeJS.ErrnoException) => fail(`${error.message || error.code}.`));
      socket.on('close', () => fail('The phone system closed the connection.'));
      socket.on('open', () => {
        opened = true;
        const receive = startRegisterExchange(attempt, { send: (message) => socket.send(message), finish });
        socket.on('message', (data: Buffer) => receive(data.toString()));
      });
    });
  } finally {
    clearTimeout(timer);
    socket.close();
  }
}

/** Asks the phone system itself, by SIP over a WebSocket (RFC 7118). Redirects are not followed. */
export function createSipPhoneSystem({
  allows = isTlsSocket,
  timeoutMs = 8 * SECOND_MS,
}: SipSettings = {}): PhoneSystem {
  return {
    allows,
    checkLogin: async (attempt) =>
      allows(attempt.socketUrl)
        ? register(attempt, timeoutMs)
        : { outcome: 'no_socket', detail: 'The address does not begin with wss://.' },
  };
}
