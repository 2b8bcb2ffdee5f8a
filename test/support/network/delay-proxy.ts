import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { serverAddress } from './roaming-network';

/** Puts a loopback port on this machine's own address, `delayMs` away in each direction. */
export async function startDelayProxy(port: number, delayMs: number) {
  const sockets = new Set();
  const forward = (from, to) => {
    from.on('data', (data) => setTimeout(() => to.write(data), delayMs));
    from.on('close', () => setTimeout(() => to.destroy(), delayMs));
  };
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ host: '127.0.0.1', port, noDelay: true });
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
    forward(far, near);
    // TCP's own handshake would have cost a round trip too.
    setTimeout(() => forward(near, far), 2 * delayMs);
  });
  await once(server.listen(0, serverAddress()), 'listening');

  return {
    host: `${serverAddress()}:${server.address().port}`,
    stop() {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
}
