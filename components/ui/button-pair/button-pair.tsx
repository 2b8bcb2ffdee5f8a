import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/hooks/use-styles.hook';

import { Button } from '../button/button';
import { buttonPairStyles } from './button-pair.styles';
import type { ButtonPairProps } from './button-pair.types';

/** An outline button, then the solid one. They stack when large text needs the room. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  const styles = useStyles(buttonPairStyles);
  return (
    <View style={styles.pair}>
      <Button look="outline" {...secondary} style={styles.button} />
      <Button {...primary} style={styles.button} />
    </View>
  );
}
