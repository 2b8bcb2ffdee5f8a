import { useEffect, useState } from 'react';

import { requestPermission } from '@/src/domains/account/permissions.service';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { readAddressBook, type AddressBookEntry } from '@/src/domains/clients/clients.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';

export type AddressBookTrouble = 'loading' | 'undecided' | 'denied' | 'unavailable' | 'unreadable' | 'empty';
type AddressBook = AddressBookEntry[] | AddressBookTrouble;

/** Asks for access and reads the address book, and does so again when access changes in the system's settings. */
export function useAddressBook(): { book: AddressBook; retry(): void } {
  const dispatch = useAppDispatch();
  const grant = useAppSelector((state) => selectPermissions(state).contacts);
  const [book, setBook] = useState<AddressBook>('loading');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    const read = async (): Promise<AddressBook> => {
      if (grant === 'granted') {
        const entries = await dispatch(readAddressBook());
        return entries.length > 0 ? entries : 'empty';
      }
      const answer = grant === 'undecided' ? await dispatch(requestPermission('contacts')) : grant;
      return answer === 'granted' ? 'loading' : answer;
    };
    void read()
      .catch((): AddressBook => 'unreadable')
      .then((result) => current && setBook(result));
    return () => {
      current = false;
    };
  }, [dispatch, grant, attempt]);

  return { book, retry: () => setAttempt(attempt + 1) };
}
