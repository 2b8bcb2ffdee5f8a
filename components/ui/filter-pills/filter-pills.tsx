import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Touchable } from '../touchable/touchable';
import { filterPillsStyles } from './filter-pills.styles';
import type { FilterPillsProps } from './filter-pills.types';

export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: FilterPillsProps<Value>): ReactNode {
  const styles = useStyles(filterPillsStyles);
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...state}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <AppText variant="tag" tone={chosen ? 'onFill' : 'plain'} centered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
