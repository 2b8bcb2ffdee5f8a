import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Presence } from '@/contracts/presence';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { presenceDotStyles } from './presence-dot.styles';

/** A sign for each state, so that none is told by colour alone. Icon glyphs blur at this size. */
const SIGNS: Record<Presence, string | null> = {
  available: 'M3.6 6.2L5.3 7.9L8.5 4.4',
  away: 'M6 3.2V6.2L8 7.4',
  busy: 'M6 3.2V6.2M6 8.7V8.8',
  on_call: 'M4.7 4.4L3.8 3.6Q3.8 8.2 8.4 8.2L7.6 7.3',
  dnd: 'M3.3 6H8.7',
  offline: null,
};

/** Decoration: put the state's word beside it. */
export function PresenceDot({ presence, size = 12 }: { presence: Presence; size?: number }): ReactNode {
  const styles = useStyles(presenceDotStyles);
  const stroke = useTheme().colors.text.onFill;
  const sign = SIGNS[presence];
  return (
    <View aria-hidden style={[styles.dot, styles[presence], { width: size, height: size }]}>
      {sign && (
        <Svg width={size} height={size} viewBox="0 0 12 12">
          <Path
            d={sign}
            fill="none"
            stroke={stroke}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
