import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useKitWords } from '@/hooks/use-kit-words.hook';
import { useStyles } from '@/hooks/use-styles.hook';

import { AppText } from '../app-text/app-text';
import { Button } from '../button/button';
import { dialogStyles } from './dialog.styles';
import type { DialogProps } from './dialog.types';

export function Dialog({ question, onAnswer }: DialogProps): ReactNode {
  const styles = useStyles(dialogStyles);
  const words = useKitWords();
  const { title, body, choices, cancelLabel = words.cancel } = question;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onAnswer(null)}
    >
      <View style={styles.scrim}>
        {/* It takes the focus first, so that an Enter held too long cannot confirm. */}
        <ScrollView tabIndex={-1} style={styles.sheet} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {!!body && <AppText tone="muted">{body}</AppText>}
          <View style={styles.choices}>
            {choices.map(({ value, ...button }, index) => (
              <Button key={index} {...button} onPress={() => onAnswer(value)} />
            ))}
            <Button look="outline" label={cancelLabel} onPress={() => onAnswer(null)} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
