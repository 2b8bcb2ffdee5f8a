import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FormPanel } from '@/components/ui/form-panel/form-panel';
import { colleagueIdsOf, type Participant } from '@/contracts/conferences';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import {
  withGuest,
  withoutParticipant,
  withParticipant,
  type ParticipantProblem,
} from '@/src/domains/conferences/conference-form.rules';
import { ColleaguePicker } from '@/src/domains/directory/components/colleague-picker';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ChosenParticipants } from './chosen-participants';
import { conferenceFormStyles } from './conference-form.styles';

interface ParticipantPickerProps {
  chosen: Participant[];
  onChange(chosen: Participant[]): void;
  onClose(): void;
}

/** Takes the form's place while people are chosen. */
export function ParticipantPicker({ chosen, onChange, onClose }: ParticipantPickerProps): ReactNode {
  const styles = useStyles(conferenceFormStyles);
  const words = useText().conferences;
  const company = useAppSelector(selectCompany);
  const [chosenBefore] = useState(chosen);
  const [problem, setProblem] = useState<ParticipantProblem | null>(null);
  const colleagueIds = colleagueIdsOf(chosen);
  const guests = chosen.filter((one) => 'number' in one);

  // Going back returns to the form, not out of it.
  usePreventRemove(true, onClose);

  const apply = (result: Participant[] | ParticipantProblem): void => {
    if (typeof result === 'string') return setProblem(result);
    setProblem(null);
    onChange(result);
  };
  const cancel = (): void => {
    onChange(chosenBefore);
    onClose();
  };

  return (
    <FormPanel
      title={words.addParticipants}
      subtitle={words.chosen(chosen.length)}
      scrolls={false}
      error={problem && words.problems[problem]}
      onCancel={cancel}
      submit={{ label: words.done, onPress: onClose }}
    >
      <ColleaguePicker
        // An added number empties the search for the next.
        key={guests.length}
        chosenIds={colleagueIds}
        onPick={({ id: colleagueId }) =>
          apply(
            (colleagueIds.includes(colleagueId) ? withoutParticipant : withParticipant)(chosen, {
              colleagueId,
            }),
          )
        }
        onPickNumber={(typed) => apply(withGuest(chosen, typed, company))}
      />
      {guests.length > 0 && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.guests}
          contentContainerStyle={styles.guestRows}
        >
          <ChosenParticipants
            participants={guests}
            onRemove={(guest) => apply(withoutParticipant(chosen, guest))}
          />
        </ScrollView>
      )}
    </FormPanel>
  );
}
