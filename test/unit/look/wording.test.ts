import { chooseWording } from '@/src/i18n/use-text.hook';

const locale = (languageTag: string) => ({ languageTag, languageCode: languageTag.slice(0, 2) });
const at = (month: number, day: number, year = 2027) => new Date(year, month - 1, day, 15, 5).getTime();

beforeAll(() => jest.useFakeTimers({ now: at(3, 10) }));
afterAll(() => jest.useRealTimers());

it('speaks the first of the device’s languages that it knows, unless one was chosen', () => {
  expect(chooseWording('system', [locale('ca-ES'), locale('es-MX'), locale('en-US')], null).language).toBe(
    'es',
  );
  expect(chooseWording('system', [locale('de-DE')], null).language).toBe('en');
  expect(chooseWording('en', [locale('es-ES')], null).language).toBe('en');
});

it('writes dates in the device’s variety of the language, on its clock', () => {
  const dates = (tag: string, clock: boolean | null = null) =>
    chooseWording('system', [locale(tag)], clock).dates;
  expect(dates('en-US').brief(at(1, 8))).toBe('Jan 8');
  expect(dates('en-GB').brief(at(1, 8))).toBe('8 Jan');
  expect(dates('es-ES').dayAndTime(at(3, 9))).toBe('Ayer, 15:05');
  expect(dates('en-US', true).time(at(3, 10))).toBe('15:05');
});

it('names near days, and gives the year only when it differs', () => {
  const { dates } = chooseWording('en', [locale('en-US')], true);
  expect([at(3, 11), at(3, 10), at(3, 9), at(3, 12), at(3, 8, 2026)].map(dates.day)).toEqual([
    'Tomorrow',
    'Today',
    'Yesterday',
    'Fri, Mar 12',
    'Mar 8, 2026',
  ]);
  expect([at(3, 10), at(3, 9), at(3, 8), at(3, 8, 2026)].map(dates.brief)).toEqual([
    '15:05',
    'Yesterday',
    'Mon',
    '3/8/26',
  ]);
});
