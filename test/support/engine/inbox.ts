/** Things that arrive over time. Each can be awaited once, whether it has come yet or not. */
export function createInbox<Item>(
  waitUntil: (condition: () => boolean, wanted: () => string) => Promise<void>,
) {
  const all: Item[] = [];
  const unread: Item[] = [];
  return {
    all,
    add(item: Item) {
      all.push(item);
      unread.push(item);
    },
    /** The first unread item that has these fields. */
    async next(fields: object) {
      const find = () => unread.findIndex((item) => has(item, fields));
      await waitUntil(
        () => find() >= 0,
        () =>
          `${JSON.stringify(fields)} among\n${unread.map((item) => JSON.stringify(item).slice(0, 200)).join('\n')}`,
      );
      return unread.splice(find(), 1)[0];
    },
    /** Every item so far that has these fields, read or not. */
    seen: (fields: object) => all.filter((item) => has(item, fields)),
  };
}

const has = (item, fields) => Object.entries(fields).every(([name, value]) => item[name] === value);

/** Gives `createInbox` its way of waiting, from a way of letting time pass. */
export const waitingBy = (pass: (ms: number) => Promise<unknown>, stepMs: number, limitMs: number) =>
  async function waitUntil(condition, wanted) {
    for (let waited = 0; !condition(); waited += stepMs) {
      if (waited > limitMs) throw new Error(`Nothing came like ${wanted()}`);
      await pass(stepMs);
    }
  };
