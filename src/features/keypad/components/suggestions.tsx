import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Avatar } from '@/components/ui/avatar/avatar';
import { Button } from '@/components/ui/button/button';
import { useToast } from '@/components/ui/toast/toast';
import { Touchable } from '@/components/ui/touchable/touchable';
import { formatNumber, type Dialled } from '@/contracts/dialling';
import { LIMITS } from '@/contracts/limits';
import { useStyles } from '@/hooks/use-styles.hook';
import { PresenceAvatar } from '@/src/domains/directory/components/presence-avatar';
import {
  selectNumberMatches,
  selectPersonByNumber,
  selectRegion,
  type Person,
} from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { keypadStyles } from '../screens/keypad.styles';

interface SuggestionsProps {
  typed: string;
  dialled: Dialled;
  onFill(text: string): void;
}

const MOST_SHOWN = 8;
const AVATAR_SIZE = 36;

function Match({ person, onFill }: { person: Person; onFill(text: string): void }): ReactNode {
  const styles = useStyles(keypadStyles);
  const number = formatNumber(person.number, useAppSelector(selectRegion));
  return (
    <Touchable onPress={() => onFill(number)} style={styles.chip}>
      {person.kind === 'colleague' ? (
        <PresenceAvatar colleagueId={person.id} size={AVATAR_SIZE} />
      ) : (
        <Avatar name={person.name} size={AVATAR_SIZE} />
      )}
      <View style={styles.chipWords}>
        <AppText variant="label" numberOfLines={1}>
          {person.name}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {number}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The strip above the number: Paste, the contacts that match, or a way to keep a new number. */
export function Suggestions({ typed, dialled, onFill }: SuggestionsProps): ReactNode {
  const styles = useStyles(keypadStyles);
  const words = useText().calls.keypad;
  const navigation = useNavigation();
  const toast = useToast();
  const searched = useDeferredValue(typed);
  const matches = useAppSelector((state) => selectNumberMatches(state, typed && searched));
  const number = dialled.kind === 'external' || dialled.kind === 'extension' ? dialled.number : '';
  // Their name already stands under the number.
  const reached = useAppSelector((state) => selectPersonByNumber(state, number));
  const others = matches.filter((person) => person !== reached);

  const paste = async (): Promise<void> => {
    // A browser may refuse to read the clipboard, which to the user is the same as an empty one.
    const copied = (await getStringAsync().catch(() => '')).trim();
    if (/\p{Nd}/u.test(copied) && copied.length <= LIMITS.dialledLength) onFill(copied);
    else toast({ message: words.nothingToPaste });
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {typed === '' && <Button look="text" icon="clipboard-outline" label={words.paste} onPress={paste} />}
      {others.slice(0, MOST_SHOWN).map((person, index) => (
        <Match key={index} person={person} onFill={onFill} />
      ))}
      {dialled.kind === 'external' && !reached && (
        <Button
          look="text"
          icon="person-add-outline"
          label={words.addClient}
          onPress={() => navigation.navigate('Client', { number })}
        />
      )}
    </ScrollView>
  );
}
