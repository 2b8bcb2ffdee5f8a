import { checkedCompany } from '@/functions/src/companies/company.rules';
import { obstaclesTo } from '@/functions/src/extensions/import.rules';

import { sampleCompany } from '../../support/sample-session';

const withEcho = (echo) => ({ serviceCodes: { voicemail: '*97', echo } });

test.each([
  [{ conferenceRooms: ['910', '911'] }, '911 cannot be a conference room: it is an emergency number.'],
  [{ conferenceRooms: ['8112'], outsidePrefix: '8' }, '8112 cannot be a conference room: it is an emergency'],
  [{ conferenceRooms: ['2222'], emergencyNumbers: ['2222'] }, '2222 cannot be a conference room'],
  [withEcho('112'), '112 cannot be the echo code: it is an emergency number.'],
  [withEcho('*97'), '*97 cannot be the echo code: it is the voicemail code.'],
  [{ ...withEcho('600'), conferenceRooms: ['600'] }, '600 cannot be a conference room: it is the echo code.'],
])('a number has one meaning, so %j is refused', (changes, message) => {
  expect(() => checkedCompany({ ...sampleCompany, ...changes })).toThrow(message);
});

test('nobody gets a service code as their extension', () => {
  const company = checkedCompany({ ...sampleCompany, ...withEcho('600') });
  expect(obstaclesTo([{ extension: '600', name: 'Ana' }], company, [])).toEqual([
    'Extension 600 is the echo code.',
  ]);
});
