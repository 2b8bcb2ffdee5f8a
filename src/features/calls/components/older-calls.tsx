import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { Loading } from '@/components/ui/loading/loading';
import { selectOlderCalls } from '@/src/domains/mirror/mirror.selectors';
import { loadOlderCalls } from '@/src/domains/mirror/mirror.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

/** The foot of the list, while calls that only the server holds are fetched. */
export function OlderCalls(): ReactNode {
  const words = useText().calls.history;
  const dispatch = useAppDispatch();
  const older = useAppSelector(selectOlderCalls);
  if (older === 'loading') return <Loading />;
  if (older !== 'failed') return null;
  return (
    <Button look="text" icon="refresh" label={words.olderFailed} onPress={() => dispatch(loadOlderCalls())} />
  );
}
