import { useMemo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectExtensionIndex, selectRegion } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';

import { partsOf, type MessagePart } from '../message-parts.rules';
import { messageStyles } from './message.styles';

export function MessageBody({
  body,
  onFollow,
}: {
  body: string;
  onFollow(part: MessagePart): void;
}): ReactNode {
  const styles = useStyles(messageStyles);
  const region = useAppSelector(selectRegion);
  const extensions = useAppSelector(selectExtensionIndex);
  const parts = useMemo(
    () => partsOf(body, region, (digits) => extensions.has(digits)),
    [body, region, extensions],
  );

  const renderLink = (part: MessagePart, index: number): ReactNode => {
    // A browser presses only real anchors with Enter. React Native's types lack this handler; phones ignore it.
    const keyboard = { onKeyDown: ({ key }: { key: string }) => key === 'Enter' && onFollow(part) };
    return (
      <Text key={index} role="link" {...keyboard} onPress={() => onFollow(part)} style={styles.link}>
        {part.text}
      </Text>
    );
  };

  return (
    <AppText>
      {parts.map((part, index) => (part.url || part.number ? renderLink(part, index) : part.text))}
    </AppText>
  );
}
