import { useNavigation } from '@react-navigation/native';
import { useState, useTransition, type ReactNode } from 'react';

import { useLeaveGuard } from '@/components/ui/dialog/use-leave-guard.hook';
import { FormPanel } from '@/components/ui/form-panel/form-panel';
import { importClients, type ImportReport } from '@/src/domains/clients/clients.service';
import { selectSyncState } from '@/src/domains/mirror/mirror.selectors';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { AddressBookPicker } from '../components/address-book-picker';
import { ImportOutcome } from '../components/import-outcome';
import { NoAddressBook } from '../components/no-address-book';
import { useAddressBook } from '../hooks/use-address-book.hook';

export function ClientImportScreen(): ReactNode {
  const words = useText().contacts;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const explain = useFailureWords(words.failures);
  const { book, retry } = useAddressBook();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [report, setReport] = useState<ImportReport | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [importing, startImport] = useTransition();
  const busy = useAppSelector((state) => selectSyncState(state, 'clients') === 'loading') || importing;
  const entries = typeof book === 'string' ? [] : book.filter(({ id }) => chosen.has(id));
  useLeaveGuard(entries.length > 0 && !report);

  if (report) return <ImportOutcome report={report} onDone={navigation.goBack} />;

  const run = (): void =>
    startImport(() =>
      dispatch(importClients(entries, words.form.labels.other)).then(setReport, (failure) =>
        setError(explain(failure)),
      ),
    );

  return (
    <FormPanel
      title={words.import.title}
      subtitle={words.import.subtitle}
      scrolls={false}
      onCancel={navigation.goBack}
      submit={{ label: words.import.action, disabled: entries.length === 0, busy, onPress: run }}
      error={error}
    >
      {typeof book === 'string' ? (
        <NoAddressBook trouble={book} onRetry={retry} />
      ) : (
        <AddressBookPicker entries={book} chosen={chosen} onChange={setChosen} />
      )}
    </FormPanel>
  );
}
