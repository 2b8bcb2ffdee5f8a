import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row/list-row';
import type { ListRowProps } from '@/components/ui/list-row/list-row.types';
import type { Colleague } from '@/contracts/directory';
import { useText } from '@/src/i18n/use-text.hook';

import { useAppSelector } from '../../shared/components/use-store.hook';
import { selectPresence } from '../directory.selectors';
import { PresenceAvatar } from './presence-avatar';

type ColleagueRowProps = { colleague: Colleague } & Omit<ListRowProps, 'leading' | 'title' | 'detail'>;

export function ColleagueRow({ colleague, ...row }: ColleagueRowProps): ReactNode {
  const words = useText().contacts;
  const presence = useAppSelector((state) => selectPresence(state, colleague.id)?.state);
  const facts = [words.shortExtension(colleague.extension), ...(presence ? [words.presence[presence]] : [])];
  return (
    <ListRow
      {...row}
      aria-label={[colleague.name, ...facts].join(', ')}
      leading={<PresenceAvatar colleagueId={colleague.id} />}
      title={colleague.name}
      detail={facts.join(' · ')}
    />
  );
}
