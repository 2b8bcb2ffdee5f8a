import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';

import { PageHeader } from '../page-header/page-header';
import { listPageStyles } from './list-page.styles';
import type { ListPageProps } from './list-page.types';

/** The frame of a tab that holds a list. */
export function ListPage({ controls, detail, children, ...header }: ListPageProps): ReactNode {
  const styles = useStyles(listPageStyles);
  const twoPanes = useWidth() !== 'phone' && !!detail;
  return (
    <View style={styles.page}>
      <View style={[styles.pane, twoPanes && styles.listBesideDetail]}>
        <View style={styles.top}>
          <PageHeader {...header} />
          {controls}
        </View>
        {children}
      </View>
      {twoPanes && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}
