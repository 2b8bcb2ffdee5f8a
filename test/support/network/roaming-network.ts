import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { findChromium } from '../browser/handset';
import { startProgram, temporaryFolder } from '../processes';

let count = 0;

/** This machine, as a phone in another network reaches it. */
export const serverAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal).address;

/**
 * A second network namespace whose only route leads to this machine. Needs root.
 * It has no name and goes with its process. This side gains no address, so other Chromiums notice nothing.
 */
export async function startRoamingNetwork() {
  const holder = await startProgram(
    'unshare',
    ['--net', 'sh', '-c', 'echo $$; exec sleep infinity'],
    /\d+\n/,
  );
  const pid = Number(holder.output());
  const enter = ['nsenter', `--net=/proc/${pid}/ns/net`];
  const run = ([command, ...args]: string[], ...lines: string[]) =>
    execFileSync(command, args, { input: `${lines.join('\n')}\n` });
  const ip = ['ip', '-batch', '-'];
  const [server, link] = [serverAddress(), `roam${pid}`];

  function takeAddress() {
    // RFC 2544 sets 198.18.0.0/15 aside for tests.
    const address = `198.18.${process.env.TEST_PARALLEL_INDEX ?? 0}.${(count++ % 250) + 1}`;
    run(ip, `route replace ${address} dev ${link} src ${server}`);
    run(
      [...enter, ...ip],
      'address flush dev wifi',
      `address add ${address}/32 dev wifi`,
      `route replace ${server} dev wifi`,
    );
  }

  /** Silently drops the packets that match, both ways. With no argument, everything passes again. */
  function drop(match?: string) {
    const chain = (hook) =>
      `chain ${hook} { type filter hook ${hook} priority 0; ${match ? `${match} drop;` : ''} }`;
    run(
      [...enter, 'nft', '-f', '-'],
      'flush ruleset',
      'table ip roaming {',
      chain('input'),
      chain('output'),
      '}',
    );
  }

  run(
    ip,
    `link add ${link} type veth peer name wifi netns ${pid}`,
    `link set ${link} addrgenmode none`,
    `link set ${link} up`,
  );
  run([...enter, ...ip], 'link set lo up', 'link set wifi addrgenmode none', 'link set wifi up');
  takeAddress();

  const executablePath = path.join(temporaryFolder('roaming'), 'chromium');
  writeFileSync(executablePath, `#!/bin/sh\nexec ${enter.join(' ')} "${findChromium()}" "$@"\n`, {
    mode: 0o755,
  });

  return {
    /** For `newPhone`: a Chromium inside this network. */
    launch: { executablePath, proxy: undefined },
    /** As on leaving Wi-Fi: the old address is gone, and nobody is told. */
    changeAddress: takeAddress,
    drop,
    stop: holder.stop,
  };
}
