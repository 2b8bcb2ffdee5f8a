import { initializeApp } from 'firebase-admin/app';

import { Failure } from '@/contracts/failures';
import { SECOND_MS } from '@/contracts/limits';
import { paths } from '@/contracts/paths';
import { createContext, type ServerContext } from '@/functions/src/core/context';
import { SEALING_KEY_NAME } from '@/functions/src/core/sealing';
import { createSipPhoneSystem } from '@/functions/src/phone-system/sip-phone-system.adapter';

import { runAdmin } from './run-admin';

type Complaint = (error: unknown) => void;

const FIRST_ANSWER_MS = 15 * SECOND_MS;
const { env } = process;

/** The SDK would retry in silence for nearly a minute, and nothing can call it off. */
function giveUpIfSilent({ db }: ServerContext, tell: Complaint): void {
  const place = env.FIRESTORE_EMULATOR_HOST;
  const advice = place ? `Is the emulator running at ${place}?` : 'Check the network connection.';
  const timer = setTimeout(() => {
    tell(new Failure('unreachable', `Firestore does not answer. ${advice}`));
    process.exit(1);
  }, FIRST_ANSWER_MS);
  const answered = (): void => clearTimeout(timer);
  db.doc(paths.sealingKey).get().then(answered, answered);
}

function connect(named: string | undefined, tell: Complaint): ServerContext {
  const projectId = named || env.GCLOUD_PROJECT || env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Failure('invalid_request', 'Name the project: --project ID, or GCLOUD_PROJECT.');
  // The emulator needs no credentials, but Google's library would still ask a cloud metadata server for some.
  if (env.FIRESTORE_EMULATOR_HOST) env.METADATA_SERVER_DETECTION ??= 'none';
  const context = createContext({
    app: initializeApp({ projectId }),
    phoneSystem: createSipPhoneSystem(),
    sealingKey: () => env[SEALING_KEY_NAME] ?? '',
  });
  giveUpIfSilent(context, tell);
  return context;
}

// `npm run` moves to the repository's root, but file names are meant from where the command was typed.
process.chdir(env.INIT_CWD ?? '.');
// A reader such as `head` may leave before the end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
void runAdmin(process.argv.slice(2), process, connect).then((code) => (process.exitCode = code));
