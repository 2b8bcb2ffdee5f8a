import type { LineStatus } from '@/contracts/line';

import { selectPaused } from '../account/account.selectors';
import { selectLineStatus } from '../calling/calling.selectors';
import { selectChosenPresence } from '../mirror/mirror.selectors';
import type { Selector } from '../shared/store.types';
import { selectOnline } from '../shared/surroundings.slice';

/** Only `connected` means that a call would ring here. `silenced` is connected, under do-not-disturb. */
export type LineCondition = Exclude<LineStatus, 'off'> | 'paused' | 'offline' | 'silenced';

export const selectLineCondition: Selector<LineCondition> = (state) => {
  if (selectPaused(state)) return 'paused';
  if (!selectOnline(state)) return 'offline';
  const status = selectLineStatus(state);
  if (status === 'off') return 'connecting';
  return status === 'connected' && selectChosenPresence(state) === 'dnd' ? 'silenced' : status;
};
