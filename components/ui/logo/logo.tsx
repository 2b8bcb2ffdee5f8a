import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme.hook';

import { LOGO_SHAPE } from './logo.shape';

export function Logo({ size = 36 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const { box, cord, cordWidth, ends, endRadius } = LOGO_SHAPE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${box} ${box}`}>
      <Rect width={box} height={box} rx={box / 4} fill={colors.fill.brand} />
      <Path d={cord} fill="none" stroke={colors.text.onFill} strokeWidth={cordWidth} strokeLinecap="round" />
      {ends.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={endRadius} fill={colors.text.onFill} />
      ))}
    </Svg>
  );
}
