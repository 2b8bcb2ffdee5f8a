import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKitWords } from '@/hooks/use-kit-words.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { useWidth } from '@/hooks/use-width.hook';

import { Banner } from '../banner/banner';
import { ButtonPair } from '../button-pair/button-pair';
import { IconButton } from '../icon-button/icon-button';
import { Page } from '../page/page';
import { formPanelStyles } from './form-panel.styles';
import type { FormPanelProps } from './form-panel.types';

export function FormPanel({ onCancel, submit, error, ...page }: FormPanelProps): ReactNode {
  const styles = useStyles(formPanelStyles);
  const words = useKitWords();
  const wide = useWidth() !== 'phone';
  return (
    <View style={styles.scrim}>
      <View style={[styles.panel, wide && styles.side]}>
        <Page
          {...page}
          actions={<IconButton icon="close" label={words.close} onPress={onCancel} />}
          footer={
            <>
              {!!error && <Banner fill="red" message={error} />}
              <ButtonPair secondary={{ label: words.cancel, onPress: onCancel }} primary={submit} />
            </>
          }
        />
      </View>
    </View>
  );
}
