import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { CountPill } from '@/components/ui/count-pill/count-pill';
import { Icon } from '@/components/ui/icon/icon';
import { Touchable } from '@/components/ui/touchable/touchable';
import type { TabRoutes } from '@/constants/routes';
import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';
import { selectVoicemailCount } from '@/src/domains/calling/calling.selectors';
import { selectUnseenMissedCount } from '@/src/domains/history/history.selectors';
import { selectUnreadTotal } from '@/src/domains/messaging/messaging.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { tabBarStyles } from './tab-bar.styles';

const ICONS = {
  Keypad: 'keypad',
  Calls: 'call',
  Contacts: 'people',
  Chat: 'chatbubbles',
  Conferences: 'calendar',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(tabBarStyles);
  const { common } = useText();
  const width = useWidth();
  const counts: Partial<Record<keyof TabRoutes, number>> = {
    Calls: useAppSelector((root) => selectUnseenMissedCount(root) + selectVoicemailCount(root)),
    Chat: useAppSelector(selectUnreadTotal),
  };

  return (
    <View role="tablist" style={[styles.bar, styles[width], { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const tone = active ? 'brand' : 'muted';
        const label = common.tabs[name];
        const count = counts[name] ?? 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? common.tabWithCount(label, count) : label}
            onPress={() => navigation.navigate(name, route.params)}
            style={[styles.tab, styles[`${width}Tab`]]}
          >
            <View style={[styles.tile, active && styles.activeTile]}>
              <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
              <View style={styles.count}>
                <CountPill count={count} />
              </View>
            </View>
            <AppText
              variant={width === 'desktop' ? 'label' : 'tag'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={width === 'phone' ? 1.1 : 1.4}
              style={width === 'phone' && styles.smallLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
