import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

const OLDEST_JAVA = 17;

function missingTools(): string[] {
  const java = /version "(\d+)/.exec(String(spawnSync('java', ['-version']).stderr))?.[1];
  const hasFirebase = spawnSync('command -v firebase', { shell: true }).status === 0;
  return [
    ...(Number(java) >= OLDEST_JAVA
      ? []
      : [`The Firestore emulator needs Java ${OLDEST_JAVA} or later on PATH.`]),
    ...(hasFirebase
      ? []
      : ['The emulators need the Firebase CLI on PATH: npm install --global firebase-tools@14']),
  ];
}

async function isInUse(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Throws one line for each missing tool, or else for the first of these ports that is taken. */
export async function checkPrerequisites(ports: Record<string, number>): Promise<void> {
  const missing = missingTools();
  if (missing.length > 0) throw new Error(missing.join('\n'));
  for (const [user, port] of Object.entries(ports)) {
    if (await isInUse(port)) {
      throw new Error(`Port ${port} (${user}) is in use. Is another npm run dev or npm test running?`);
    }
  }
}
