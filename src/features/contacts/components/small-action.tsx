import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import type { IconName } from '@/components/ui/icon/icon.types';
import { Touchable } from '@/components/ui/touchable/touchable';
import type { TouchableProps } from '@/components/ui/touchable/touchable.types';
import { useStyles } from '@/hooks/use-styles.hook';

import { contactsStyles } from '../contacts.styles';

type SmallActionProps = { icon: IconName; label: string } & Omit<TouchableProps, 'children'>;

/** A text button that fits beside a label or pills. */
export function SmallAction({ icon, label, style, ...touchable }: SmallActionProps): ReactNode {
  const styles = useStyles(contactsStyles);
  return (
    <Touchable {...touchable} style={[styles.link, style]}>
      <Icon name={icon} size={18} tone="brand" />
      <AppText variant="label" tone="brand" numberOfLines={1} style={styles.linkWords}>
        {label}
      </AppText>
    </Touchable>
  );
}
