import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';

/** Each takes milliseconds since 1970, and answers in the viewer's zone and locale. */
export interface DateWords {
  /** 3:05 PM */
  time(at: number): string;
  /** Today, Yesterday, Tomorrow, or Mon, Mar 8 */
  day(at: number): string;
  /** Today, 3:05 PM */
  dayAndTime(at: number): string;
  /** Mon, Mar 8, 3:05 PM: still true when read tomorrow. */
  dateAndTime(at: number): string;
  /** For a list row: the time today, then Yesterday, a weekday, a date. */
  brief(at: number): string;
  /** For someone who reads it later, elsewhere: the whole date, the time and the zone. */
  full(at: number): string;
}

export function createDateWords(
  locale: string,
  uses24HourClock: boolean | null,
  words: Record<'today' | 'yesterday' | 'tomorrow', string>,
): DateWords {
  const format = (options: Intl.DateTimeFormatOptions): ((at: number) => string) => {
    // A formatter is slow to make, and keeps the zone that it was made in, though the phone travels.
    let made: { offset: number; formatter: Intl.DateTimeFormat } | undefined;
    return (at) => {
      const offset = new Date().getTimezoneOffset();
      if (made?.offset !== offset) made = { offset, formatter: new Intl.DateTimeFormat(locale, options) };
      return made.formatter.format(at);
    };
  };
  const clock: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) clock.hourCycle = uses24HourClock ? 'h23' : 'h12';

  const time = format(clock);
  const weekday = format({ weekday: 'short' });
  const monthDay = format({ month: 'short', day: 'numeric' });
  const numericDate = format({ year: '2-digit', month: 'numeric', day: 'numeric' });
  const dayThisYear = format({ weekday: 'short', month: 'short', day: 'numeric' });
  const dayWithYear = format({ year: 'numeric', month: 'short', day: 'numeric' });
  const daysAgo = (at: number): number => differenceInCalendarDays(Date.now(), at);

  const date = (at: number): string => (isThisYear(at) ? dayThisYear(at) : dayWithYear(at));
  const day = (at: number): string =>
    [words.tomorrow, words.today, words.yesterday][daysAgo(at) + 1] ?? date(at);

  return {
    time,
    day,
    dayAndTime: (at) => `${day(at)}, ${time(at)}`,
    dateAndTime: (at) => `${date(at)}, ${time(at)}`,
    brief(at) {
      const days = daysAgo(at);
      if (days === 0) return time(at);
      if (days === 1) return words.yesterday;
      if (days > 1 && days < 7) return weekday(at);
      return isThisYear(at) ? monthDay(at) : numericDate(at);
    },
    full: format({
      ...clock,
      weekday: 'long',
      year: 'numeric',
      month: 'long',
      day: 'numeric',
      timeZoneName: 'short',
    }),
  };
}
