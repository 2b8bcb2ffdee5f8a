import { createContext, use } from 'react';

/** The few words that the kit says by itself. The app's root supplies them in the user's language. */
type KitWords = Record<
  | 'back'
  | 'cancel'
  | 'close'
  | 'clear'
  | 'loading'
  | 'discardTitle'
  | 'discardBody'
  | 'discard'
  | 'keepEditing',
  string
>;

export const KitWordsContext = createContext<KitWords | null>(null);

export function useKitWords(): KitWords {
  const words = use(KitWordsContext);
  if (!words) throw new Error('The kit is used outside KitWordsContext.');
  return words;
}
