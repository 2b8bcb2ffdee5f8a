import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';

const OLDEST_JAVA = 17;

const outputOf = (command: string, ...args: string[]): Promise<string> =>
  promisify(execFile)(command, args).then(
    ({ stdout, stderr }) => stdout + stderr,
    () => '',
  );

function isInUse(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** One line for each thing that stands in the way of starting. */
export async function findObstacles(ports: Record<string, number>): Promise<string[]> {
  const obstacles: string[] = [];
  const java = Number(/version "(\d+)/.exec(await outputOf('java', '-version'))?.[1] ?? 0);
  if (java < OLDEST_JAVA)
    obstacles.push(`The Firestore emulator needs Java ${OLDEST_JAVA} or later on PATH.`);
  if (!(await outputOf('sh', '-c', 'command -v firebase'))) {
    obstacles.push('The emulators need the Firebase CLI on PATH: npm install --global firebase-tools@14');
  }
  for (const [user, port] of Object.entries(ports)) {
    if (await isInUse(port)) {
      return [
        ...obstacles,
        `Port ${port} (${user}) is in use. Stop what holds it, perhaps another npm run dev or npm test.`,
      ];
    }
  }
  return obstacles;
}
