import { selectColleague } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export interface Peer {
  id: string;
  name: string;
  /** Null for someone who left, since their extension may be another's now. */
  extension: string | null;
  left: boolean;
}

export function usePeer(id: string): Peer {
  const { unknownColleague } = useText().chat;
  const colleague = useAppSelector((state) => selectColleague(state, id));
  return {
    id,
    name: colleague?.name ?? unknownColleague,
    extension: colleague?.active ? colleague.extension : null,
    left: colleague?.active === false,
  };
}
