import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/use-styles.hook';

import { callFrameStyles } from './call-frame.styles';

interface CallFrameProps {
  bar?: ReactNode;
  /** Answer and End stay in reach, however much scrolls above them. */
  footer?: ReactNode;
  children: ReactNode;
}

const ROOMY_HEIGHT = 740;

export function useIsRoomy(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= ROOMY_HEIGHT;
}

export function CallFrame({ bar, footer, children }: CallFrameProps): ReactNode {
  const styles = useStyles(callFrameStyles);
  const isRoomy = useIsRoomy();
  return (
    <SafeAreaView style={styles.fill}>
      <View style={styles.column}>
        <View style={styles.bar}>{bar}</View>
        <ScrollView contentContainerStyle={styles.body}>{children}</ScrollView>
        <View style={[styles.footer, isRoomy && styles.roomyFooter]}>{footer}</View>
      </View>
    </SafeAreaView>
  );
}
