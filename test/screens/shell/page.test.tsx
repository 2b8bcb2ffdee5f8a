import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Page } from '@/components/ui/page/page';
import { KitWordsContext } from '@/hooks/use-kit-words.hook';
import { common } from '@/src/i18n/en/common';

test('a focused field is kept clear of the footer that stands on the keyboard', () => {
  render(
    <KitWordsContext value={common}>
      <Page title="Form" footer={<Text>Save</Text>} />
    </KitWordsContext>,
  );
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 130 } } });
  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(130);
});
