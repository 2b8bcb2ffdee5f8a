import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { domain, logins } from '@/dev/logins.json';

// It stands among the release tests because only they leave the emulators' ports free.

function launch(command, args, env = process.env) {
  const child = spawn(command, args, { env });
  const run = { pid: child.pid, output: '', closed: once(child, 'close') };
  run.greeted = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (run.output += text).includes('Ctrl-C') && resolve());
    }
  });
  return run;
}

function livingProcesses() {
  const rows = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat=,pgid=,comm='], { encoding: 'utf8' })
    .trim()
    .split('\n');
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([pid, parent, , group, name]) => ({ pid: Number(pid), parent: Number(parent), group, name }));
}

const descendantsOf = (pid, all = livingProcesses()) =>
  all.filter(({ parent }) => parent === pid).flatMap((child) => [child, ...descendantsOf(child.pid, all)]);

/** A terminal signals the whole process group. This spares Jest, which shares it so that a real Ctrl-C ends both. */
function pressCtrlC(pid) {
  const command = livingProcesses().find((each) => each.pid === pid);
  const job = [command, ...descendantsOf(pid)].filter(({ group }) => group === command.group);
  spawnSync('kill', ['-INT', ...job.map((each) => each.pid)]);
}

test('npm run dev serves the app and prints the logins, and Ctrl-C leaves nothing running', async () => {
  const run = launch('npm', ['run', 'dev']);
  await Promise.race([run.greeted, run.closed]);
  expect(run.output).toContain('Longcord is running');
  const started = descendantsOf(run.pid);
  const pages = await Promise.allSettled(
    ['localhost', '127.0.0.1'].map(async (host) => (await fetch(`http://${host}:8081`)).text()),
  );

  pressCtrlC(run.pid);
  await run.closed;
  const left = () => livingProcesses().filter(({ pid }) => started.some((ours) => ours.pid === pid));
  for (let tries = 0; tries < 100 && left().length > 0; tries++) await sleep(100);

  expect(started.map(({ name }) => name)).toContainEqual(expect.stringContaining('java'));
  expect(left()).toEqual([]);
  for (const page of pages) expect(page.value).toContain('app.entry');
  for (const shown of [domain, ...logins.map(({ password }) => password)])
    expect(run.output).toContain(shown);
  expect(readdirSync(fileURLToPath(run.output.match(/file:\S+/)[0]))).toContainEqual(
    expect.stringMatching(/\.html$/),
  );
}, 300_000);

test('a busy port gets one line', async () => {
  const squatter = createServer().listen(8080, '127.0.0.1');
  const run = launch('npm', ['run', '--silent', 'dev']);
  const [code] = await run.closed;
  squatter.close();
  expect(code).toBe(1);
  expect(run.output).toMatch(/^Port 8080 \(firestore\) is in use\..*\n$/);
});

test('each missing prerequisite gets one line', async () => {
  const run = launch(process.execPath, ['--import', 'tsx', 'dev/launcher/start.ts'], { PATH: '' });
  const [code] = await run.closed;
  expect(code).toBe(1);
  expect(run.output).toMatch(/^.*needs Java 17.*\n.*need the Firebase CLI.*\n$/);
});
