import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { listen } from '../processes';

export function isThisMachine(host: string) {
  const addresses = Object.values(networkInterfaces()).flatMap((all) => all.map(({ address }) => address));
  return host === 'localhost' || addresses.includes(host);
}

/** RFC 1928. Chromium always sends the host by name, and waits for each answer. */
async function readSocksTarget(client) {
  await once(client, 'data');
  client.write(Buffer.from([5, 0]));
  const [request] = await once(client, 'data');
  const end = 5 + request[4];
  return { host: request.toString('latin1', 5, end), port: request.readUInt16BE(end) };
}

/** A SOCKS proxy that carries every TCP connection of one Chromium, and none beyond this machine. Media passes it by. */
export async function startNetwork() {
  const links = new Set<{ port: number; lost: Set<string>; cut(): void }>();
  const linksTo = (port?: number) => [...links].filter((link) => port === undefined || link.port === port);
  const usual = () => ({
    /** Whether a new connection to this port fails. */
    refuses: (_port: number) => false,
    /** Added in each direction. */
    delayMs: 0,
    /** Outside host names that lead to a loopback port instead. */
    hosts: {} as Record<string, number>,
  });

  async function relay(client) {
    const { host, port } = await readSocksTarget(client);
    const mapped = network.hosts[host];
    if (network.refuses(port) || !(mapped || isThisMachine(host))) return client.destroy();

    const far = connect({ host: mapped ? '127.0.0.1' : host, port: mapped ?? port, noDelay: true });
    const link = {
      port,
      lost: new Set<string>(),
      cut: () => [client, far].forEach((socket) => socket.destroy()),
    };
    links.add(link);
    client.on('close', () => links.delete(link));
    await once(far.on('error', link.cut), 'connect');
    client.write(Buffer.from([5, 0, 0, 1, 0, 0, 0, 0, 0, 0]));

    const later = (step) => (network.delayMs ? setTimeout(step, network.delayMs) : step());
    const forward = (from, to, direction) => {
      from.on('data', (data) => link.lost.has(direction) || later(() => to.write(data)));
      from.on('close', () => later(() => to.end()));
    };
    forward(client, far, 'sent');
    forward(far, client, 'received');
  }

  const server = createServer({ noDelay: true }, (client) => {
    const drop = () => client.destroy();
    relay(client.on('error', drop)).catch(drop);
  });

  const network = {
    ...usual(),
    proxy: { server: `socks5://127.0.0.1:${await listen(server)}`, bypass: '<-loopback>' },
    /** Closes the open connections to one port, or to all. The page gets no offline event. */
    cut: (port?: number) => linksTo(port).forEach((link) => link.cut()),
    /** Those connections stay open and carry nothing more. New ones work. */
    stall(port?: number, directions = ['sent', 'received']) {
      for (const link of linksTo(port)) link.lost = new Set(directions);
    },
    reset: () => void Object.assign(network, usual()),
    stop() {
      network.cut();
      server.close();
    },
  };
  return network;
}
