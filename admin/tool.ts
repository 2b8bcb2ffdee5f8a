import type { ServerContext } from '@/functions/src/core/context';

/** What a command may use. Results go to standard output; warnings and progress to standard error. */
export interface Tool {
  /** Connects at first use, so that help and a dry run need no project. */
  context(): ServerContext;
  /** Prints `value` under `--json`, and `text` otherwise. */
  report(value: unknown, text: string): void;
  warn(text: string): void;
  progress(done: number, total: number): void;
  /** Standard input, so that no secret stands in the shell's history or the process list. */
  readSecret(): Promise<string>;
  /** Ends with a failing exit code, although there is a report. */
  fail(): void;
}
