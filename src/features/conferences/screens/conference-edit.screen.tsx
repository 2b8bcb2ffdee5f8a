import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Banner } from '@/components/ui/banner/banner';
import { Button } from '@/components/ui/button/button';
import { FieldFrame } from '@/components/ui/field/field';
import { FormPanel } from '@/components/ui/form-panel/form-panel';
import type { StackRoutes } from '@/constants/routes';
import { reasonOf } from '@/contracts/failures';
import { useWidth } from '@/hooks/use-width.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { withoutParticipant } from '@/src/domains/conferences/conference-form.rules';
import { isClosed } from '@/src/domains/conferences/conferences.rules';
import { selectShownConferences } from '@/src/domains/conferences/conferences.selectors';
import { saveConference } from '@/src/domains/conferences/conferences.service';
import { useKeptForm } from '@/src/domains/outbox/components/use-kept-form.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ChosenParticipants } from '../components/chosen-participants';
import { DurationField } from '../components/duration-field';
import { ParticipantPicker } from '../components/participant-picker';
import { StartFields } from '../components/start-fields';
import { TypedField } from '../components/typed-field';
import { sayFailure } from '../conference.words';
import { useConferenceForm } from '../hooks/use-conference-form.hook';

export function ConferenceEditScreen(): ReactNode {
  const { common, conferences: words } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const onPhone = useWidth() === 'phone';
  const sourceId = useRoute<RouteProp<StackRoutes, 'ConferenceEdit'>>().params?.conferenceId;
  const source = useAppSelector((state) => selectShownConferences(state)[sourceId ?? '']);
  // One that is over cannot be changed, so it serves as the pattern for a new one.
  const [again] = useState(() => !!source && isClosed(source, Date.now()));
  const editedId = again ? undefined : sourceId;
  const { features, conferenceRooms } = useAppSelector(selectCompany);
  const [picking, setPicking] = useState(false);

  const form = useConferenceForm(source, again);
  const { control, formState, handleSubmit, setError } = form;
  const { field: participants, fieldState } = useController({ control, name: 'participants' });
  const leave = useKeptForm(`conference/${sourceId ?? ''}`, form, formState.isDirty && !picking);
  const { root: saveError, ...fieldErrors } = formState.errors;

  const save = handleSubmit(async (draft) => {
    try {
      const conferenceId = await dispatch(saveConference(draft, editedId));
      leave();
      if (onPhone && !editedId) navigation.navigate('Conference', { conferenceId });
    } catch (error) {
      setError('root', { message: sayFailure(words, reasonOf(error)) });
    }
  });

  if (picking) {
    const close = (): void => setPicking(false);
    return <ParticipantPicker chosen={participants.value} onChange={participants.onChange} onClose={close} />;
  }
  return (
    <FormPanel
      title={editedId ? words.editTitle : words.create}
      error={Object.keys(fieldErrors).length > 0 ? words.checkFields : saveError?.message}
      onCancel={navigation.goBack}
      submit={{ label: common.save, busy: formState.isSubmitting, onPress: save }}
    >
      {conferenceRooms.length === 0 && <Banner fill="amber" message={words.noRooms} />}
      <TypedField
        control={control}
        name="title"
        label={words.title}
        icon="text-outline"
        placeholder={words.titleExample}
      />
      <StartFields control={control} />
      <DurationField control={control} />
      <FieldFrame label={words.participants} error={fieldState.error?.message}>
        <ChosenParticipants
          participants={participants.value}
          onRemove={(leaving) => participants.onChange(withoutParticipant(participants.value, leaving))}
        />
        <Button
          look="outline"
          icon="person-add-outline"
          label={words.addParticipants}
          onPress={() => setPicking(true)}
        />
      </FieldFrame>
      <TypedField
        control={control}
        name="pin"
        label={words.optionalPin}
        icon="key-outline"
        inputMode="numeric"
        autoComplete="off"
        placeholder={words.pinExample}
        hint={features.dialplan ? words.pinHint : words.plainPinHint}
      />
    </FormPanel>
  );
}
