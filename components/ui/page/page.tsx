import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/use-styles.hook';

import { FieldScroller } from '../field-scroller/field-scroller';
import { TopBar } from '../top-bar/top-bar';
import { pageStyles } from './page.styles';
import type { PageProps } from './page.types';

/** The frame of a screen outside the tabs, or of the detail beside a list. */
export function Page({ scrolls = true, footer, children, ...bar }: PageProps): ReactNode {
  const styles = useStyles(pageStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeAreaView edges={['bottom']} style={styles.page}>
      <TopBar {...bar} />
      {scrolls ? (
        <FieldScroller
          footerHeight={footerHeight}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </FieldScroller>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && (
        <View
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </SafeAreaView>
  );
}
