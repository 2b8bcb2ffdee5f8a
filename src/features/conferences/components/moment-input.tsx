import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { textBoxStyles } from '@/components/ui/text-box/text-box.styles';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';
import { wallClockOf } from '@/src/domains/conferences/wall-clock.rules';
import { useDates } from '@/src/i18n/use-text.hook';

import { conferenceFormStyles } from './conference-form.styles';
import type { MomentInputProps } from './moment-input.types';

/** The pickers deal in instants. At noon, or on this day, no clock change can move what the user picks. */
const STEADY = { date: '2020-01-15', time: '12:00' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

export function MomentInput({ kind, label, value, invalid, onChange }: MomentInputProps): ReactNode {
  const styles = useStyles(conferenceFormStyles);
  const box = useStyles(textBoxStyles);
  const { mode, colors } = useTheme();
  const dates = useDates();
  const shown = new Date(kind === 'date' ? `${value}T${STEADY.time}:00` : `${STEADY.date}T${value}:00`);
  const picker = {
    mode: kind,
    value: shown,
    onValueChange: (_: unknown, picked: Date) => onChange(wallClockOf(picked.getTime())[kind]),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={mode}
        accentColor={colors.text.brand}
        style={styles.compactPicker}
      />
    );
  }

  const readable = (kind === 'date' ? dates.day : dates.time)(shown.getTime());
  return (
    <Touchable
      aria-label={`${label}, ${readable}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[box.box, styles.momentButton, invalid && box.invalid]}
    >
      <Icon name={ICONS[kind]} tone="muted" />
      <AppText>{readable}</AppText>
    </Touchable>
  );
}
