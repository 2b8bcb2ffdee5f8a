import { createDateWords } from '@/src/i18n/date-words';
import { common } from '@/src/i18n/en/common';

const { DateTimeFormat } = Intl;

function travelTo(timeZone: string, minutesBehindUtc: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesBehindUtc);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

afterEach(() => jest.restoreAllMocks());

test('times follow a phone that moves to another zone while the app runs', () => {
  const dates = createDateWords('en-GB', true, common);
  const startAt = Date.parse('2027-01-20T15:00:00Z');
  travelTo('America/New_York', 300);
  expect(dates.time(startAt)).toBe('10:00');
  travelTo('Europe/Madrid', -60);
  expect(dates.time(startAt)).toBe('16:00');
});

test('a notice names the year of a date that is not in this one', () => {
  const dates = createDateWords('en-US', false, common);
  const year = new Date().getFullYear();
  expect(dates.dateAndTime(new Date(year, 2, 1, 9).getTime())).not.toContain(String(year));
  expect(dates.dateAndTime(new Date(year + 1, 2, 1, 9).getTime())).toContain(`Mar 1, ${year + 1}`);
});
