import { Readable } from 'node:stream';

import { runAdmin } from '@/admin/run-admin';
import { devContext } from '@/dev/emulators/dev-context';

/** The administrator's tool in this process, with what it is to find on standard input and as its project. */
export function adminWith({ input = '', connect = devContext }) {
  return async (...words: string[]) => {
    const printed = { stdout: '', stderr: '' };
    const terminal = {
      stdin: Readable.from([input]),
      stdout: { write: (text: string) => (printed.stdout += text) },
      stderr: { write: (text: string) => (printed.stderr += text) },
    };
    const code = await runAdmin(words, terminal, connect);
    return { code, ...printed, json: () => JSON.parse(printed.stdout) };
  };
}

/** Runs one command on the emulators. */
export const admin = adminWith({});

export const adminWithoutProject = adminWith({
  connect() {
    throw new Error('This command asked for a project.');
  },
});
