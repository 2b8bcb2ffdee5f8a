import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { endOf } from '@/contracts/conferences';
import { minutesOf, startOf } from '@/src/domains/conferences/conference-form.rules';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { sayLength } from '../conference.words';
import type { FormPartProps } from '../hooks/use-conference-form.hook';
import { TypedField } from './typed-field';

const USUAL_MINUTES = [15, 30, 60, 120];

export function DurationField({ control }: FormPartProps): ReactNode {
  const words = useText().conferences;
  const dates = useDates();
  const { value, onChange } = useController({ control, name: 'duration' }).field;
  const [date, time, occurrence] = useWatch({ control, name: ['date', 'time', 'occurrence'] });
  const startAt = startOf({ date, time, occurrence });
  const durationMin = minutesOf(value);
  const end = startAt && durationMin && endOf({ startAt, durationMin });

  return (
    <View>
      <TypedField
        control={control}
        name="duration"
        label={words.duration}
        icon="hourglass-outline"
        inputMode="numeric"
        hint={end ? words.ends(dates.dayAndTime(end)) : undefined}
      />
      <FilterPills
        role="radio"
        label={words.usualDurations}
        options={USUAL_MINUTES.map((minutes) => ({
          value: String(minutes),
          label: sayLength(words, minutes),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
