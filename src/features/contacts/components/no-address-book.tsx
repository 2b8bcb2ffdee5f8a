import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import type { EmptyStateProps } from '@/components/ui/empty-state/empty-state.types';
import { Loading } from '@/components/ui/loading/loading';
import { openSystemSettings } from '@/src/domains/account/permissions.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { AddressBookTrouble } from '../hooks/use-address-book.hook';

export function NoAddressBook({
  trouble,
  onRetry,
}: {
  trouble: AddressBookTrouble;
  onRetry(): void;
}): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  if (trouble === 'loading') return <Loading />;

  const words = text.contacts.import;
  const retry = { label: text.common.retry, onPress: onRetry };
  const settings = { label: words.openSettings, onPress: () => dispatch(openSystemSettings()) };
  const locked = { icon: 'lock-closed-outline', title: words.denied, hint: words.deniedHint } as const;
  const states: Record<typeof trouble, EmptyStateProps> = {
    undecided: { ...locked, action: retry },
    denied: { ...locked, action: settings },
    unavailable: { icon: 'book-outline', title: words.unavailable },
    unreadable: { icon: 'alert-circle-outline', title: words.unreadable, action: retry },
    empty: { icon: 'book-outline', title: words.empty, hint: words.emptyHint, action: settings },
  };
  return <EmptyState {...states[trouble]} />;
}
