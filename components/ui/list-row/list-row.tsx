import { use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { SwipingContext } from '../swipe-row/swiping.context';
import { Touchable } from '../touchable/touchable';
import { listRowStyles } from './list-row.styles';
import type { ListRowProps } from './list-row.types';

/** Above this font scale, a name no longer fits on one line beside the time. */
const LARGE_TEXT = 1.3;

export function ListRow({
  leading,
  title,
  titleTone,
  detail,
  detailMark,
  time,
  status,
  trailing,
  action,
  current,
  ...touchable
}: ListRowProps): ReactNode {
  const styles = useStyles(listRowStyles);
  const swiping = use(SwipingContext);
  const wraps = useWindowDimensions().fontScale > LARGE_TEXT;
  const lines = wraps ? 2 : 1;
  return (
    <View style={[styles.row, current && styles.current]}>
      <Touchable
        {...touchable}
        onPress={(event) => swiping.current || touchable.onPress?.(event)}
        style={styles.target}
      >
        {leading}
        <View style={styles.words}>
          <View style={!wraps && styles.line}>
            <AppText variant="strong" tone={titleTone} numberOfLines={lines} style={!wraps && styles.grow}>
              {title}
            </AppText>
            {!!time && (
              <AppText variant="caption" tone="muted" numeric maxFontSizeMultiplier={1.3}>
                {time}
              </AppText>
            )}
          </View>
          {(!!detail || !!status) && (
            <View style={styles.line}>
              {detailMark}
              <AppText variant="small" tone="muted" numberOfLines={lines} style={styles.grow}>
                {detail}
              </AppText>
              {status}
            </View>
          )}
        </View>
        {trailing}
      </Touchable>
      {action}
    </View>
  );
}
