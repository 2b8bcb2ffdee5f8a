import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { paths } from '@/contracts/paths';
import { lineSettingsOf } from '@/functions/src/companies/line-settings';
import { createSealer } from '@/functions/src/core/sealing';

import { freePort, startProgram, temporaryFolder } from '../processes';
import { serverAddress } from './roaming-network';

/** coturn with a shared secret, relaying to this machine alone. */
export async function startCoturn() {
  const [address, port, secret, folder] = [
    serverAddress(),
    await freePort(),
    randomUUID(),
    temporaryFolder('turn'),
  ];
  const settings = `-n --no-cli --no-tls --no-dtls --log-file=stdout --pidfile=${folder}/pid --db=${folder}/db
    --listening-ip=${address} --relay-ip=${address} --listening-port=${port} --relay-threads=1
    --use-auth-secret --static-auth-secret=${secret} --realm=longcord.test
    --denied-peer-ip=0.0.0.0-255.255.255.255 --allowed-peer-ip=${address}`;
  const { stop } = await startProgram('turnserver', settings.split(/\s+/), /SQLite DB connection success/);

  return {
    stop,
    /** What the functions would give a phone at that time. */
    iceServers(transport: 'udp' | 'tcp', now = Date.now()) {
      const [domain, sealer] = ['longcord.test', createSealer(() => secret)];
      const system = {
        domain,
        stunUrls: [`stun:${address}:${port}`],
        turnUrls: [`turn:${address}:${port}?transport=${transport}`],
        sealedTurnSecret: sealer.seal(secret, paths.phoneSystem(domain)),
      };
      return lineSettingsOf({ now: () => now, sealer }, system, randomUUID()).iceServers;
    },
  };
}

/** A STUN and TURN server that takes every packet and answers none. */
export async function startSilentIceServer() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, serverAddress()), 'listening');
  const host = `${serverAddress()}:${socket.address().port}`;
  return {
    iceServers: [
      { urls: [`stun:${host}`] },
      { urls: [`turn:${host}`], username: randomUUID(), credential: randomUUID() },
    ],
    stop: () => socket.close(),
  };
}
