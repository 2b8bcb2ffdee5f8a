import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge/badge';
import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { classifyDialled } from '@/contracts/dialling';
import { LIMITS } from '@/contracts/limits';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { selectClientByNumber } from '@/src/domains/clients/clients.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { contactsStyles } from '../contacts.styles';
import type { ClientControl } from '../hooks/use-client-form.hook';
import { ClientField } from './client-field';
import { SmallAction } from './small-action';

interface PhoneFieldsProps {
  control: ClientControl;
  clientId: string | undefined;
  onNext(): void;
}

type PhoneFieldProps = PhoneFieldsProps & { index: number; onRemove?(): void };

function PhoneField({ control, clientId, index, onNext, onRemove }: PhoneFieldProps): ReactNode {
  const styles = useStyles(contactsStyles);
  const words = useText().contacts.form;
  const dialogs = useDialogs();
  const { field: label } = useController({ control, name: `phones.${index}.label` });
  const typed = useWatch({ control, name: `phones.${index}.number` });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const dialled = classifyDialled(typed ?? '', useAppSelector(selectCompany));
  const holder = useAppSelector((state) =>
    dialled.kind === 'external' ? selectClientByNumber(state, dialled.number, clientId) : undefined,
  );

  const chooseLabel = async (): Promise<void> => {
    const choices = [...new Set([...Object.values(words.labels), label.value])].map((value) => ({
      value,
      label: value,
      look: value === label.value ? ('solid' as const) : ('text' as const),
    }));
    label.onChange((await dialogs.choose({ title: words.chooseLabel, choices })) ?? label.value);
  };

  return (
    <View style={styles.phone}>
      <ClientField
        control={control}
        name={`phones.${index}.number`}
        label={words.phone(index + 1)}
        icon="call-outline"
        inputMode="tel"
        onNext={onNext}
        trailing={
          onRemove && (
            <IconButton
              icon="remove-circle-outline"
              tone="muted"
              label={words.removePhone(index + 1)}
              onPress={onRemove}
            />
          )
        }
      />
      <SmallAction
        icon="pricetag-outline"
        label={label.value}
        aria-label={words.labelOf(label.value)}
        onPress={chooseLabel}
        style={styles.phoneLabel}
      />
      {/* Once saved, a new client would be found as its own duplicate while the form closes. */}
      {holder && !isSubmitting && !isSubmitSuccessful && (
        <View role="alert" aria-live="polite">
          <Badge icon="warning" accent="amber" label={words.duplicate(holder.name)} />
        </View>
      )}
    </View>
  );
}

export function PhoneFields(props: PhoneFieldsProps): ReactNode {
  const styles = useStyles(contactsStyles);
  const words = useText().contacts.form;
  const { fields, append, remove } = useFieldArray({ control: props.control, name: 'phones' });
  const phones = useWatch({ control: props.control, name: 'phones' });
  const freeLabel = Object.values(words.labels).find((label) =>
    phones.every((phone) => phone.label !== label),
  );

  return (
    <>
      {fields.map(({ id }, index) => (
        <PhoneField
          key={id}
          {...props}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < LIMITS.phonesPerClient && (
        <SmallAction
          style={styles.addPhone}
          icon="add-circle-outline"
          label={words.addPhone}
          onPress={() =>
            append(
              { label: freeLabel ?? words.labels.other, number: '' },
              { focusName: `phones.${fields.length}.number` },
            )
          }
        />
      )}
    </>
  );
}
