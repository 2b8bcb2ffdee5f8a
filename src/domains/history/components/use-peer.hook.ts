import type { IconName } from '@/components/ui/icon/icon.types';
import { formatNumber } from '@/contracts/dialling';
import { extensionField } from '@/contracts/fields';
import { useText } from '@/src/i18n/use-text.hook';

import { selectCompany } from '../../account/account.selectors';
import { selectPersonByNumber, type Person } from '../../directory/directory.selectors';
import { useAppSelector } from '../../shared/components/use-store.hook';
import type { Peer } from '../history.rules';

export interface PeerWords {
  /** The name, or else the number. */
  title: string;
  /** The number, when the title is a name. */
  detail: string | null;
  avatar: { name: string | null; icon: IconName };
  person: Person | undefined;
}

/** History prefers a contact's present name. A call keeps the name that was dialled, since clients may share a number. */
export function usePeer({ peerNumber, peerName }: Peer, keepName = false): PeerWords {
  const words = useText().calls;
  const { region, serviceCodes, conferenceRooms } = useAppSelector(selectCompany);
  const person = useAppSelector((state) => selectPersonByNumber(state, peerNumber));
  const pictured = (title: string, detail: string | null, icon: IconName): PeerWords => ({
    title,
    detail,
    avatar: { name: null, icon },
    person,
  });

  if (peerNumber === '') return pictured(words.privateNumber, null, 'eye-off');
  if (peerNumber === serviceCodes.voicemail) return pictured(words.voicemail, peerNumber, 'recording');
  if (peerNumber === serviceCodes.echo) return pictured(words.echoTest, peerNumber, 'pulse');
  if (conferenceRooms.includes(peerNumber)) {
    return pictured(peerName ?? words.room(peerNumber), peerName && words.room(peerNumber), 'people');
  }

  const isExtension = extensionField.safeParse(peerNumber).success;
  const number = isExtension ? words.extension(peerNumber) : formatNumber(peerNumber, region);
  const name = (keepName && peerName) || person?.name || peerName;
  if (!name) return pictured(number, null, 'person');
  const detail = person?.label ? `${person.label} · ${number}` : number;
  return { title: name, detail, avatar: { name, icon: 'person' }, person };
}
