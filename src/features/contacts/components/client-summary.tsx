import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar/avatar';
import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { Card } from '@/components/ui/card/card';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Fact } from '@/components/ui/fact/fact';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { Page } from '@/components/ui/page/page';
import { formatNumber } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectRegion } from '@/src/domains/directory/directory.selectors';
import { selectClients } from '@/src/domains/mirror/mirror.selectors';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { contactsStyles } from '../contacts.styles';
import { useClientActions } from '../hooks/use-client-actions.hook';
import { Profile } from './profile';

/** A client beside the list. Editing happens in the side panel, so choosing another row loses nothing. */
export function ClientSummary({ id }: { id: string }): ReactNode {
  const styles = useStyles(contactsStyles);
  const { common, contacts: words } = useText();
  const { call, canCall, edit, remove } = useClientActions();
  const region = useAppSelector(selectRegion);
  const client = useAppSelector((state) => selectClients(state)[id]);
  if (!client) return <EmptyState icon="trash-outline" title={words.clientGone} />;

  const { name, company, phones, email, note } = client;
  return (
    <Page
      title={words.client}
      actions={
        <IconButton icon="trash-outline" tone="red" label={common.delete} onPress={() => remove(client)} />
      }
    >
      <UnsentNotice recordId={id} />
      <Profile avatar={<Avatar name={name} size={80} />} name={name} company={company} />
      <ButtonPair
        secondary={{ label: words.edit, icon: 'create-outline', onPress: () => edit(client) }}
        primary={{
          label: common.call,
          icon: 'call',
          accent: 'green',
          disabled: !canCall,
          onPress: () => call(client),
        }}
      />
      <Card>
        {phones.map((phone, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.grow}>
              <Fact icon="keypad-outline" label={phone.label} value={formatNumber(phone.number, region)} />
            </View>
            <IconButton
              icon="call-outline"
              tone="brand"
              label={words.callName(formatNumber(phone.number, region))}
              disabled={!canCall}
              onPress={() => call({ name, phones: [phone] })}
            />
          </View>
        ))}
        {!!email && <Fact icon="mail-outline" label={words.form.email} value={email} />}
        {!!note && <Fact icon="document-text-outline" label={words.form.note} value={note} />}
      </Card>
    </Page>
  );
}
