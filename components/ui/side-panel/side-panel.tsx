import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';

import { Page } from '../page/page';
import type { PageProps } from '../page/page.types';
import { sidePanelStyles } from './side-panel.styles';

/** A page that fills a phone, and stands beside the dimmed app on anything wider. */
export function SidePanel(page: PageProps): ReactNode {
  const styles = useStyles(sidePanelStyles);
  const wide = useWidth() !== 'phone';
  return (
    <View style={styles.scrim}>
      <View style={[styles.panel, wide && styles.side]}>
        <Page {...page} />
      </View>
    </View>
  );
}
