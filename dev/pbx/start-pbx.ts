import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { parse, stringify } from 'sip';
import { WebSocketServer, type WebSocket } from 'ws';

import { createExchange, type Exchange, type ExchangeSettings } from './exchange';
import type { Link } from './messages';

export interface StandInPbx extends Pick<Exchange, 'ring' | 'stop'> {
  socketUrl: string;
}

function serve(socket: WebSocket, exchange: Exchange): void {
  // The `sip` package holds text as one character for each byte.
  const link: Link = {
    id: randomUUID(),
    send: (message) => socket.send(Buffer.from(stringify(message), 'latin1').toString()),
  };
  exchange.connect(link);
  socket.on('close', () => exchange.disconnect(link));
  socket.on('error', () => socket.terminate());
  socket.on('message', (data: Buffer) => {
    // RFC 5626 §4.4.1.
    if (data.toString() === '\r\n\r\n') return socket.send('\r\n');
    try {
      const message = parse(data);
      if (message) exchange.receive(message, link);
    } catch {
      socket.close(1002, 'Malformed SIP message');
    }
  });
}

/** A small phone system on loopback, for development and tests. It serves the same logins under any domain. */
export async function startPbx({
  port = 0,
  ...settings
}: ExchangeSettings & { port?: number }): Promise<StandInPbx> {
  const server = new WebSocketServer({ host: '127.0.0.1', port, handleProtocols: () => 'sip' });
  await once(server, 'listening');
  const exchange = createExchange(settings);
  server.on('connection', (socket) => serve(socket, exchange));

  return {
    socketUrl: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    ring: exchange.ring,
    stop() {
      exchange.stop();
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
