import { createInterface } from 'node:readline';

import { Failure } from '@/contracts/failures';

export interface Terminal {
  stdin: NodeJS.ReadableStream & { isTTY?: boolean };
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
}

/** The first line of standard input. Readline is given no output, so what is typed is not shown. */
export async function askSecret({ stdin, stderr }: Terminal): Promise<string> {
  const lines = createInterface({ input: stdin, terminal: !!stdin.isTTY });
  if (lines.terminal) stderr.write('Secret (not shown): ');
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (lines.terminal) stderr.write('\n');

  const secret = first.done ? '' : first.value.trim();
  if (!secret) throw new Failure('invalid_request', 'Standard input held no secret.');
  return secret;
}
