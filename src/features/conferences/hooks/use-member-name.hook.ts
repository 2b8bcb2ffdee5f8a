import { selectAccount } from '@/src/domains/account/account.selectors';
import { selectColleague } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function useMemberName(memberId: string): { name: string; isOwn: boolean } {
  const words = useText().conferences;
  const account = useAppSelector(selectAccount);
  const listed = useAppSelector((state) => selectColleague(state, memberId)?.name);
  const isOwn = memberId === account.id;
  return { isOwn, name: isOwn ? account.displayName : (listed ?? words.unknownColleague) };
}
