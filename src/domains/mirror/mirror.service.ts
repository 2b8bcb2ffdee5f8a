import { historyTimeOf, type History } from '@/contracts/mirrored';

import { selectDeviceId, selectIdentity } from '../account/account.selectors';
import type { Thunk } from '../shared/store.types';
import { selectOnline } from '../shared/surroundings.slice';
import { completeFrom, emptyPart, ONLY_PART } from './mirror.rules';
import { selectOlder } from './mirror.selectors';
import { olderAsked, olderFailed, olderLoaded } from './mirror.slice';

const PAGE = 100;

/** Fetches the page before what is held. It never rejects: `selectOlder` tells how it went. */
export const loadOlderPage =
  (collection: History, part: string): Thunk<Promise<void>> =>
  async (dispatch, getState, ports) => {
    const older = selectOlder(getState(), collection, part);
    if (older === 'none' || older === 'loading') return;

    const identity = selectIdentity(getState());
    const copy = getState().mirror[collection];
    const { records: held, from: upTo } = copy.parts[part] ?? emptyPart(copy.from);
    // Records that share the boundary's millisecond come again, and must not fill the page.
    const repeats = Object.values(held).filter((record) => historyTimeOf(record) === upTo).length;
    const request = { collection, part, upTo, count: PAGE + repeats };
    if (!selectOnline(getState())) return void dispatch(olderFailed(request));

    dispatch(olderAsked(request));
    const outcome = await ports
      .backend()
      .then((backend) => backend.sync.loadOlder(identity, request))
      .then(
        (records) => olderLoaded({ ...request, records, from: completeFrom(records, request.count) }),
        () => olderFailed(request),
      );
    if (selectDeviceId(getState()) === identity.deviceId) dispatch(outcome);
  };

export const loadOlderCalls = (): Thunk<Promise<void>> => loadOlderPage('calls', ONLY_PART);
