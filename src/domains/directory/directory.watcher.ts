import { createSelector } from '@reduxjs/toolkit';

import type { Colleague } from '@/contracts/directory';
import type { Unsubscribe } from '@/src/ports/subscription';

import { selectColleagues } from '../mirror/mirror.selectors';
import { awaitBackend } from '../shared/await-backend';
import type { RootState } from '../shared/store.types';
import { selectForeground, selectOnline } from '../shared/surroundings.slice';
import type { AccountWatcher, Scope } from '../shared/watcher.types';
import { selectActiveColleagues } from './directory.selectors';
import { deskCallChanged, deskPhonesNarrowed, presenceForgotten, presenceHeard } from './directory.slice';
import { repage, WHOLE_COMPANY_UP_TO, type Page } from './presence-pages.rules';

/** Rows that only fly past in a scroll or a search are never asked about. */
const SETTLE_MS = 200;
const NOBODY: Colleague[] = [];

const selectOnScreen = createSelector(
  [(state: RootState) => state.directory.onScreen, selectColleagues, selectOnline, selectForeground],
  (onScreen, colleagues, online, foreground) =>
    online && foreground
      ? Object.keys(onScreen).flatMap((id) => (colleagues[id]?.active ? colleagues[id] : []))
      : NOBODY,
);

/** Everyone's id in a small company; null in a large one. */
const selectWholeCompany = createSelector([selectActiveColleagues], (colleagues) =>
  colleagues.length <= WHOLE_COMPANY_UP_TO ? colleagues.map(({ id }) => id) : null,
);

function onScreenSettled({ onChange, keep }: Scope, listener: (colleagues: Colleague[]) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  keep(() => clearTimeout(timer));
  onChange(selectOnScreen, (colleagues) => {
    clearTimeout(timer);
    if (colleagues === NOBODY) listener(colleagues);
    else timer = setTimeout(() => listener(colleagues), SETTLE_MS);
  });
}

/** Hears a small company whole, and of a large one only those on screen, so the cost does not grow with it. */
export const watchPresence: AccountWatcher = async (scope) => {
  const { identity, dispatch, getState, keep, onChange } = scope;
  const { presence } = await awaitBackend(scope);
  const listening = new Map<Page, Unsubscribe>();

  const neededPages = (state: RootState): Page[] => {
    if (!selectOnline(state)) return [];
    const whole = selectWholeCompany(state);
    if (whole) return whole.length > 0 ? [whole] : [];
    const onScreen = selectOnScreen(state).map(({ id }) => id);
    return repage([...listening.keys()], onScreen);
  };

  const hear = (ids: Page): Unsubscribe =>
    presence.watch(identity, ids === selectWholeCompany(getState()) ? 'all' : ids, (heard) =>
      dispatch(presenceHeard({ ids, heard })),
    );

  const listen = (): void => {
    const needed = neededPages(getState());
    const dropped = [...listening].filter(([page]) => !needed.includes(page));
    for (const [page, stop] of dropped) {
      stop();
      listening.delete(page);
    }
    for (const page of needed) if (!listening.has(page)) listening.set(page, hear(page));
    const covered = new Set(needed.flat());
    const unheard = dropped.flatMap(([page]) => page.filter((id) => !covered.has(id)));
    if (unheard.length > 0) dispatch(presenceForgotten(unheard));
  };

  keep(() => listening.forEach((stop) => stop()));
  onChange((state) => selectOnline(state) && selectWholeCompany(state), listen);
  onScreenSettled(scope, listen);
};

/** The phone system reports calls on desk phones, which the server never hears of. */
export const watchDeskPhones: AccountWatcher = (scope) => {
  const { ports, dispatch, keep } = scope;
  let watched: string[] = [];

  keep(
    ports.engine.onLine((event) => {
      if (event.type === 'deskPhone' && watched.includes(event.extension)) dispatch(deskCallChanged(event));
      if (event.type === 'status' && event.status !== 'connected') dispatch(deskPhonesNarrowed([]));
    }),
  );
  keep(() => ports.engine.watchDeskPhones([]));
  onScreenSettled(scope, (colleagues) => {
    watched = colleagues.map(({ extension }) => extension);
    ports.engine.watchDeskPhones(watched);
    dispatch(deskPhonesNarrowed(watched));
  });
};
