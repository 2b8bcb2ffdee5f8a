import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { useStyles } from '@/hooks/use-styles.hook';

import { contactsStyles } from '../contacts.styles';

interface ProfileProps {
  avatar: ReactNode;
  name: string;
  company: string | null;
}

export function Profile({ avatar, name, company }: ProfileProps): ReactNode {
  const styles = useStyles(contactsStyles);
  return (
    <View style={styles.profile}>
      {avatar}
      <View style={styles.profileWords}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6} centered selectable>
          {name}
        </AppText>
        {!!company && (
          <AppText tone="muted" centered>
            {company}
          </AppText>
        )}
      </View>
    </View>
  );
}
