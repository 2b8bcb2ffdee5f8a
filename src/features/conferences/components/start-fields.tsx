import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { FieldFrame } from '@/components/ui/field/field';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { useStyles } from '@/hooks/use-styles.hook';
import { instantsOf } from '@/src/domains/conferences/wall-clock.rules';
import { useText } from '@/src/i18n/use-text.hook';

import type { FormPartProps } from '../hooks/use-conference-form.hook';
import { conferenceFormStyles } from './conference-form.styles';
import { MomentInput } from './moment-input';

const OCCURRENCES = ['first', 'second'] as const;

export function StartFields({ control }: FormPartProps): ReactNode {
  const styles = useStyles(conferenceFormStyles);
  const words = useText().conferences;
  // The three name one instant, so a change to any of them can mend another's error.
  const date = useController({ control, name: 'date', rules: { deps: ['time', 'occurrence'] } });
  const time = useController({ control, name: 'time', rules: { deps: ['date', 'occurrence'] } });
  const occurrence = useController({ control, name: 'occurrence', rules: { deps: ['time'] } });
  const error = date.fieldState.error ?? time.fieldState.error;
  const comesTwice = instantsOf({ date: date.field.value, time: time.field.value }).length > 1;

  return (
    <View style={styles.group}>
      <View style={styles.moments}>
        {[date.field, time.field].map(({ name, value, onChange }) => (
          <View key={name} style={styles.moment}>
            <FieldFrame label={words[name]}>
              <MomentInput
                kind={name}
                label={words[name]}
                value={value}
                invalid={!!error}
                onChange={onChange}
              />
            </FieldFrame>
          </View>
        ))}
      </View>
      {error && (
        <AppText role="alert" aria-live="assertive" variant="caption" tone="red">
          {error.message}
        </AppText>
      )}
      {comesTwice && (
        <FieldFrame label={words.repeatedTime} error={occurrence.fieldState.error?.message}>
          <FilterPills
            role="radio"
            label={words.repeatedTime}
            options={OCCURRENCES.map((value) => ({ value, label: words.occurrences[value] }))}
            value={occurrence.field.value}
            onChange={occurrence.field.onChange}
          />
        </FieldFrame>
      )}
    </View>
  );
}
