import { text as readAll } from 'node:stream/consumers';

import { Command, CommanderError } from 'commander';

import { Failure, reasonOf } from '@/contracts/failures';
import type { ServerContext } from '@/functions/src/core/context';

import { registerAsteriskCommand } from './commands/asterisk.command';
import { registerCheckCommand } from './commands/check.command';
import { registerCompanyCommand } from './commands/company.command';
import { registerDevicesCommand } from './commands/devices.command';
import { registerExtensionsCommand } from './commands/extensions.command';
import { registerWelcomeCommand } from './commands/welcome.command';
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
  FIRESTORE_EMULATOR_HOST         work on the emulator at this address

Exit codes: ${EXIT.done} done, ${EXIT.failed} refused or failed, ${EXIT.misused} wrong usage.`;

interface Terminal {
  stdin: NodeJS.ReadableStream;
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
}

/** Runs one command line, and answers its exit code. */
export async function runAdmin(
  words: string[],
  terminal: Terminal,
  connect: (projectId?: string) => ServerContext,
): Promise<number> {
  const { stdout, stderr } = terminal;
  const program = new Command('npm run admin --')
    .description("Longcord's tool for a company's administrator.")
    .option('--project <id>', 'the Firebase project')
    .option('--json', 'print the result as JSON')
    .addHelpText('after', AFTER_HELP)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: (text) => stdout.write(text), writeErr: (text) => stderr.write(text) })
    .exitOverride();
  const options = (): { project?: string; json?: boolean } => program.opts();

  let context: ServerContext | undefined;
  let exitCode = EXIT.done;
  const tool: Tool = {
    context: () => (context ??= connect(options().project)),
    report: (value, text) => stdout.write(`${options().json ? JSON.stringify(value, null, 2) : text}\n`),
    warn: (text) => stderr.write(`Warning: ${text}\n`),
    progress: (done, total) => done % PROGRESS_STEP === 0 && stderr.write(`${done} of ${total}\n`),
    fail: () => (exitCode = EXIT.failed),
    async readSecret() {
      const secret = (await readAll(terminal.stdin)).trim();
      if (!secret) throw new Failure('invalid_request', 'Standard input held no secret.');
      return secret;
    },
  };
  for (const register of COMMANDS) register(program, tool);

  try {
    await program.parseAsync(words, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode === 0 ? EXIT.done : EXIT.misused;
    const { message } = error as Error;
    if (options().json) tool.report({ error: { reason: reasonOf(error), message } }, message);
    stderr.write(`${message}\n`);
    return EXIT.failed;
  }
}
