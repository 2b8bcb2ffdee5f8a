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
 * A second network namespace, behind a NAT, whose only route leads to this machine. Needs root.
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

  const setTable = (name: string, ...chains: string[]) =>
    run(
      [...enter, 'nft', '-f', '-'],
      `table ip ${name}`,
      `delete table ip ${name}`,
      `table ip ${name} {`,
      ...chains,
      '}',
    );

  function takeAddress() {
    // RFC 2544 sets 198.18.0.0/15 aside for tests.
    const host = `${process.env.TEST_PARALLEL_INDEX ?? 0}.${(count++ % 250) + 1}`;
    const [own, translated] = [`198.18.${host}`, `198.19.${host}`];
    run([...enter, ...ip], 'address flush dev wifi');
    run(ip, `route replace ${own} dev ${link}`, `route replace ${translated} via ${own} src ${server}`);
    setTable(
      'translate',
      `chain out { type nat hook postrouting priority 100; oifname wifi snat to ${translated}; }`,
    );
    run([...enter, ...ip], `address add ${own}/32 dev wifi`, `route replace ${server} dev wifi`);
  }

  /** Silently drops the packets that match any of these, both ways. With none, everything passes again. */
  function drop(...matches: string[]) {
    const rules = matches.map((match) => `${match} drop;`).join(' ');
    setTable(
      'lose',
      ...['input', 'output'].map((hook) => `chain ${hook} { type filter hook ${hook} priority 0; ${rules} }`),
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
