/** RFC 3842 §5.2. A server may say only that something waits; that counts as one. */
export function readUnheardCount(body: string): number | null {
  const waiting = /^Messages-Waiting[ \t]*:[ \t]*(yes|no)/im.exec(body)?.[1];
  if (!waiting) return null;
  if (waiting.toLowerCase() === 'no') return 0;
  return Number(/^Voice-Message[ \t]*:[ \t]*(\d{1,9})/im.exec(body)?.[1] ?? 1);
}

/** RFC 4235 §4.3: the ids of an extension's answered calls, after a full or a partial report. */
export function applyDialogReport(before: ReadonlySet<string>, body: string): Set<string> {
  const [head = '', ...dialogs] = body.split(/<(?:\w+:)?dialog(?=[\s>])/);
  const answered = new Set(/\sstate\s*=\s*["']partial/.test(head) ? before : []);
  for (const dialog of dialogs) {
    const id = /\sid\s*=\s*["']([^"']*)/.exec(dialog)?.[1] ?? '';
    if (/<(?:\w+:)?state[^<>]*>\s*confirmed/.test(dialog)) answered.add(id);
    else answered.delete(id);
  }
  return answered;
}
