import type { ReactNode } from 'react';

import { useKitWords } from '@/hooks/use-kit-words.hook';

import { IconButton } from '../icon-button/icon-button';
import { TextBox } from '../text-box/text-box';
import type { SearchBarProps } from './search-bar.types';

export function SearchBar({ label, value, onChangeText }: SearchBarProps): ReactNode {
  const words = useKitWords();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" tone="muted" label={words.clear} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
