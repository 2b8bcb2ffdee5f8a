import { Command, CommanderError } from 'commander';

import { reasonOf, type FailureReason } from '@/contracts/failures';
import type { ServerContext } from '@/functions/src/core/context';

import { registerAsteriskCommand } from './commands/asterisk.command';
import { registerCheckCommand } from './commands/check.command';
import { registerCompanyCommand } from './commands/company.command';
import { registerDevicesCommand } from './commands/devices.command';
import { registerExtensionsCommand } from './commands/extensions.command';
import { registerWelcomeCommand } from './commands/welcome.command';
import { askSecret, type Terminal } from './terminal';
import type { Tool } from './tool';

const EXIT = { done: 0, failed: 1, misused: 2 };
const PROGRESS_STEP = 200;
const COMMANDS = [
  registerCompanyCommand,
  registerExtensionsCommand,
  registerWelcomeCommand,
  registerDevicesCommand,
  registerAsteriskCommand,
  registerCheckCommand,
];

const AFTER_HELP = `
Environment:
  GCLOUD_PROJECT                  the Firebase project, unless --project names it
  GOOGLE_APPLICATION_CREDENTIALS  a service account's key file, unless gcloud is signed in
  LONGCORD_SEALING_KEY            the function secret of that name, for commands that handle passwords
  LONGCORD_FUNCTIONS_REGION       where the functions are deployed, for the asterisk command
  FIRESTORE_EMULATOR_HOST         work on the emulator at this address

Exit codes: ${EXIT.done} done, ${EXIT.failed} refused or failed, ${EXIT.misused} wrong usage.`;

/** Runs one command line, and answers its exit code. */
export async function runAdmin(
  words: string[],
  terminal: Terminal,
  connect: (projectId: string | undefined, tell: (error: unknown) => void) => ServerContext,
): Promise<number> {
  const { stdout, stderr } = terminal;
  const program = new Command('npm run admin --')
    .description("Longcord's tool for a company's administrator.")
    .option('--project <id>', 'the Firebase project')
    .option('--json', 'print the result as JSON; "npm run -s" leaves npm\'s own heading out')
    .addHelpText('after', AFTER_HELP)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: (text) => stdout.write(text), writeErr: (text) => stderr.write(text) })
    .exitOverride();
  const options = (): { project?: string; json?: boolean } => program.opts();

  function printAsJson(reason: FailureReason, message: string): void {
    if (options().json) tool.report({ error: { reason, message } }, message);
  }

  function tell(error: unknown): void {
    const { message } = error as Error;
    printAsJson(reasonOf(error), message);
    stderr.write(`${message}\n`);
  }

  let context: ServerContext | undefined;
  let exitCode = EXIT.done;
  const tool: Tool = {
    context: () => (context ??= connect(options().project, tell)),
    report: (value, text) => stdout.write(`${options().json ? JSON.stringify(value, null, 2) : text}\n`),
    warn: (text) => stderr.write(`Warning: ${text}\n`),
    progress: (done, total) => done % PROGRESS_STEP === 0 && stderr.write(`${done} of ${total}\n`),
    fail: () => (exitCode = EXIT.failed),
    readSecret: () => askSecret(terminal),
  };
  for (const register of COMMANDS) register(program, tool);

  try {
    await program.parseAsync(words, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (!(error instanceof CommanderError)) {
      tell(error);
      return EXIT.failed;
    }
    if (error.exitCode === 0) return EXIT.done;
    printAsJson('invalid_request', error.code === 'commander.help' ? 'Name a command.' : error.message);
    return EXIT.misused;
  }
}
