import { connect, createServer, type Socket } from 'node:net';

import { EMULATORS } from '@/dev/emulators/emulator-settings';

import { listen } from '../../support/processes';

export type Fault = 'none' | 'request lost' | 'reply lost';

/** A way to the Firestore emulator that can fail whenever a phone sends the marker, as it does in a write. */
export async function openFaultyLink(marker: string) {
  const sockets = new Set<Socket>();
  const link = {
    port: 0,
    down: false,
    nextFault: (): Fault => 'none',
    onCut: () => undefined,
    /** 0 waits for ever. */
    echoWaitMs: 200,
    faults: { 'request lost': 0, 'reply lost': 0 },
    cut: () => sockets.forEach((socket) => socket.destroy()),
    close() {
      server.close();
      link.cut();
    },
  };

  const server = createServer({ noDelay: true }, (phone) => {
    if (link.down) return phone.destroy();
    const emulator = connect({ port: EMULATORS.ports.firestore, host: EMULATORS.host, noDelay: true });
    let replyLost = false;
    for (const socket of [phone, emulator]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    }
    emulator.on('close', () => phone.destroy());
    phone.on('close', () => emulator.end());
    emulator.on('data', (chunk) => {
      if (!replyLost) phone.write(chunk);
      // The listener's echo shows that the write is stored.
      else if (chunk.includes(marker)) phone.destroy();
    });
    phone.on('data', (chunk) => {
      const fault = chunk.includes(marker) && !replyLost ? link.nextFault() : 'none';
      if (fault !== 'none') link.faults[fault] += 1;
      if (fault === 'request lost') return phone.destroy();
      emulator.write(chunk);
      if (fault === 'none') return;
      replyLost = true;
      // No echo comes while the phone's listeners are down.
      phone.setTimeout(link.echoWaitMs, () => phone.destroy());
    });
    phone.on('close', () => link.onCut());
  });
  link.port = await listen(server);
  return link;
}
