import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import type { EmptyStateProps } from '@/components/ui/empty-state/empty-state.types';
import { Loading } from '@/components/ui/loading/loading';
import { useText } from '@/src/i18n/use-text.hook';

import { selectSyncState } from '../../mirror/mirror.selectors';
import { syncRetried } from '../../mirror/mirror.slice';
import { useAppDispatch, useAppSelector } from '../../shared/components/use-store.hook';
import { selectOnline } from '../../shared/surroundings.slice';

type EmptyListProps = EmptyStateProps & { collection: Parameters<typeof selectSyncState>[1] };

/** Stands in for a list with no rows. It says "empty" only once that is known. */
export function EmptyList({ collection, ...empty }: EmptyListProps): ReactNode {
  const { common, contacts: words } = useText();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const sync = useAppSelector((state) => selectSyncState(state, collection));

  if (sync === 'loading') return <Loading />;
  if (sync !== 'failed') return <EmptyState {...empty} />;
  const hint = online ? words.notLoadedHint : words.notLoadedOfflineHint;
  const action = online ? { label: common.retry, onPress: () => dispatch(syncRetried()) } : undefined;
  return <EmptyState icon="cloud-offline-outline" title={words.notLoaded} hint={hint} action={action} />;
}

export function NoColleagues(): ReactNode {
  const words = useText().contacts;
  return (
    <EmptyList
      collection="directory"
      icon="people-outline"
      title={words.noColleagues}
      hint={words.noColleaguesHint}
    />
  );
}
