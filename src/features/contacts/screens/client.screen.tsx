import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar/avatar';
import { Banner } from '@/components/ui/banner/banner';
import { Button } from '@/components/ui/button/button';
import { FormPanel } from '@/components/ui/form-panel/form-panel';
import type { StackRoutes } from '@/constants/routes';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectClients } from '@/src/domains/mirror/mirror.selectors';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ClientField } from '../components/client-field';
import { PhoneFields } from '../components/phone-fields';
import { contactsStyles } from '../contacts.styles';
import { useClientActions } from '../hooks/use-client-actions.hook';
import { useClientForm } from '../hooks/use-client-form.hook';

export function ClientScreen(): ReactNode {
  const styles = useStyles(contactsStyles);
  const { common, contacts: words } = useText();
  const navigation = useNavigation();
  const { clientId, number = '' } = useRoute<RouteProp<StackRoutes, 'Client'>>().params ?? {};
  const client = useAppSelector((state) => (clientId ? selectClients(state)[clientId] : undefined));
  const { call, canCall, remove } = useClientActions();
  const { control, setFocus, save, saving, error, leave } = useClientForm(client, number);
  const [deleting, setDeleting] = useState(false);

  const deleteAndLeave = async (): Promise<void> => {
    setDeleting(true);
    if (client && (await remove(client))) leave();
    else setDeleting(false);
  };

  return (
    <FormPanel
      title={client?.name ?? (clientId ? words.client : words.newClient)}
      onCancel={navigation.goBack}
      submit={{ label: common.save, busy: saving, onPress: save }}
      error={error}
    >
      {!!clientId && <UnsentNotice recordId={clientId} />}
      {!!clientId && !client && !deleting && <Banner fill="amber" message={words.clientGoneWhileEditing} />}
      {client && (
        <View style={styles.row}>
          <Avatar name={client.name} />
          <Button
            label={common.call}
            icon="call"
            accent="green"
            disabled={!canCall}
            onPress={() => call(client)}
            style={styles.grow}
          />
        </View>
      )}
      <ClientField
        control={control}
        name="name"
        label={words.form.name}
        icon="person-outline"
        autoFocus={!clientId}
        autoCapitalize="words"
        onNext={() => setFocus('company')}
      />
      <ClientField
        control={control}
        name="company"
        label={words.form.company}
        icon="business-outline"
        autoCapitalize="words"
        onNext={() => setFocus('phones.0.number')}
      />
      <PhoneFields control={control} clientId={clientId} onNext={() => setFocus('email')} />
      <ClientField
        control={control}
        name="email"
        label={words.form.email}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        onNext={() => setFocus('note')}
      />
      <ClientField
        control={control}
        name="note"
        label={words.form.note}
        icon="document-text-outline"
        multiline
        autoCorrect
      />
      {client && (
        <Button
          label={common.delete}
          icon="trash-outline"
          look="outline"
          accent="red"
          onPress={deleteAndLeave}
        />
      )}
    </FormPanel>
  );
}
