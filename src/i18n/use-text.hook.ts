import { createContext, use } from 'react';

import { createDateWords, type DateWords } from './date-words';
import { en, type Dictionary } from './en';
import { es } from './es';
import { useToday } from './use-today.hook';

const DICTIONARIES = { en, es };
type Language = keyof typeof DICTIONARIES;

export interface Wording {
  language: Language;
  text: Dictionary;
  dates: DateWords;
}

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

const isSpoken = (code: string | null): code is Language => code !== null && code in DICTIONARIES;

/** Takes the chosen language, or the device's first that we speak. Dates follow the device's variety of it. */
export function chooseWording(
  choice: Language | 'system',
  locales: readonly DeviceLocale[],
  uses24HourClock: boolean | null,
): Wording {
  const language =
    choice === 'system' ? (locales.map((one) => one.languageCode).find(isSpoken) ?? 'en') : choice;
  const tag = locales.find((one) => one.languageCode === language)?.languageTag ?? language;
  const text = DICTIONARIES[language];
  return { language, text, dates: createDateWords(tag, uses24HourClock, text.common) };
}

export const WordingContext = createContext<Wording>(chooseWording('en', [], null));

export function useText(): Dictionary {
  return use(WordingContext).text;
}

export function useDates(): DateWords {
  // The app runs for days, and what was drawn as "Today" has to be drawn again after midnight.
  useToday();
  return use(WordingContext).dates;
}
