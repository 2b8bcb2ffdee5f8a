import { writeCalendarFile } from '@/src/features/conferences/calendar-file';
import { writeInvitation } from '@/src/features/conferences/conference.words';
import { chooseWording } from '@/src/i18n/use-text.hook';

import { aConference } from '../../support/sample-conferences';
import { sampleCompany } from '../../support/sample-session';

const { text, dates } = chooseWording('en', [], null);
const conference = aConference({ pin: '0042', startAt: Date.UTC(2030, 5, 10, 14), revision: 3 });
const invitationAt = (company) =>
  writeInvitation(conference, { words: text.conferences, dates, company, hostName: 'Sam' });

test('an invitation gives the whole date and one string that dials in, or the main number without a dial-in', () => {
  expect(invitationAt(sampleCompany)).toContain('+12025550199,,8001#,,0042#');
  expect(invitationAt(sampleCompany)).toContain(`${dates.full(conference.startAt)} (30 min)`);
  const plain = invitationAt({ ...sampleCompany, conferenceDialIn: null });
  expect(plain).toContain('Call +12025550100 and ask for the room.\nRoom: 8001\nPIN: 0042');
  expect(plain).not.toContain('One tap');
});

test('the calendar file is in UTC, replaces its earlier version, and keeps a title as text', () => {
  const file = writeCalendarFile({ ...conference, title: 'A;b,c\rEND:VEVENT\nX:1' }, 'One\nTwo');
  expect(file.split(/\r\n|\r|\n/)).toEqual(
    expect.arrayContaining([
      'UID:budget@longcord',
      'SEQUENCE:3',
      'DTSTART:20300610T140000Z',
      'DTEND:20300610T143000Z',
      'SUMMARY:A\\;b\\,c END:VEVENT\\nX:1',
      'DESCRIPTION:One\\nTwo',
      'TRIGGER:-PT10M',
    ]),
  );
});
