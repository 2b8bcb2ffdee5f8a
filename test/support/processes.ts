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

export async function freePort() {
  const server = createServer();
  const port = await listen(server);
  await once(server.close(), 'close');
  return port;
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
