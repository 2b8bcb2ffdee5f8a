import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const atExit = new Set<() => void>();
process.on('exit', () => [...atExit].reverse().forEach((cleanUp) => cleanUp()));

/** A folder that goes when this process does. */
export function temporaryFolder(purpose: string) {
  const folder = mkdtempSync(path.join(tmpdir(), `longcord-${purpose}-`));
  atExit.add(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export function writeFiles(folder: string, files: Record<string, string | Buffer>) {
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(folder, name), content);
}

/** Starts a server on a free loopback port, and gives the port. */
export async function listen(server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

// Each worker has a block of its own, above Asterisk's media ports and below those that the system hands out.
let lastPort = 21_000 + 1000 * Number(process.env.TEST_PARALLEL_INDEX ?? 0);

/** For a program that cannot pick its own. The next port up is left free too, since baresip takes both. */
export async function freePort() {
  const port = (lastPort += 2);
  const server = createServer().listen(port);
  const taken = await once(server, 'listening').then(
    () => false,
    () => true,
  );
  await once(server.close(), 'close');
  return taken ? freePort() : port;
}

/** Runs a program until its output matches `ready`. One that ends sooner fails with that output. */
export async function startProgram(command: string, args: string[], ready: RegExp) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  const kill = () => child.kill('SIGKILL');
  atExit.add(kill);
  const ended = new Promise((resolve) => child.on('close', resolve));
  let output = '';
  let started = false;

  await new Promise<void>((resolve, reject) => {
    const read = (text) => {
      output += text;
      started ||= ready.test(output);
      if (started) resolve();
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('error', () => reject(new Error(`This test needs ${command} on PATH.`)));
    void ended.then(() => reject(new Error(`${command} ended as it started:\n${output}`)));
  });

  return {
    ended,
    output: () => output,
    async stop() {
      kill();
      await ended;
    },
  };
}
