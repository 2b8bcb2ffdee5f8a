import { joinLines, writeLine, type LineSchema } from '@/contracts/stored-lines';

import { alertRaised } from '../shared/alerts.slice';
import type { Selector } from '../shared/store.types';
import type { AccountScope } from '../shared/watcher.types';
import { openAccountStore } from './account-store';
import { oneAtATime } from './one-at-a-time';

interface Typed<Line> {
  name: string;
  schema: LineSchema<Line>;
  restore(lines: Line[]): void;
  /** Null while what is stored has to stay. */
  select: Selector<Line[] | null>;
}

/** Keeps on the device what was typed and is not yet in the outbox, and brings it back at the next start. */
export async function keepTyped<Line extends object>(
  scope: AccountScope,
  { name, schema, restore, select }: Typed<Line>,
): Promise<void> {
  const { dispatch, getState, onChange } = scope;
  const store = openAccountStore(scope);
  const textOf = (lines: Line[]): string => joinLines(lines.map(writeLine));
  const { condition, values } = await store.read(name, schema);
  restore(values);
  if (condition === 'damaged' || condition === 'unreadable') dispatch(alertRaised('unsentDamaged'));

  let stored = condition === 'damaged' ? '' : textOf(values);
  let failing = false;
  const save = oneAtATime(async () => {
    const lines = select(getState());
    const text = lines ? textOf(lines) : stored;
    if (text === stored) return;
    try {
      await store.writeMakingRoom(name, text);
      stored = text;
      failing = false;
    } catch {
      if (!failing) dispatch(alertRaised('draftNotStored'));
      failing = true;
    }
  });
  onChange(select, save);
}
