import type { CallRecord } from '@/contracts/calls';
import type { Client } from '@/contracts/clients';

// Every number here lies in a range that is set aside for fiction.

type SampleClient = Pick<Client, 'name'> &
  Partial<Pick<Client, 'company' | 'email' | 'note'>> & { phones: Record<string, string> };

export const CLIENTS: SampleClient[] = [
  {
    name: 'Marguerite Oyelaran',
    company: 'Tidewater Freight',
    email: 'marguerite@tidewater.example',
    note: 'Lease renewal is due in March. Prefers a call before ten.',
    phones: { Work: '+14155550121', Mobile: '+14155550122' },
  },
  {
    name: 'Tomás Ibáñez',
    company: 'Ibáñez & Hijos',
    email: 'tomas@ibanez.example',
    phones: { Mobile: '+13055550134' },
  },
  { name: 'Priya Venkataraman', company: 'Northgate Dental', phones: { Work: '+13125550147' } },
  { name: 'Walter Brandt', note: 'Owns the warehouse on Pier 9.', phones: { Home: '+12065550158' } },
  {
    name: 'Imogen Hartley',
    company: 'Hartley Surveyors',
    email: 'imogen@hartley.example',
    note: 'In London, five hours ahead.',
    phones: { Work: '+442079460321' },
  },
  { name: 'Kenji Nakamura', company: 'Blue Heron Coffee', phones: { Mobile: '+15035550163' } },
  { name: 'Rosalind Achterberg', company: 'City Planning Office', phones: { Work: '+12025550176' } },
];

/** With `seconds`, the call was answered. */
type SampleCall = Pick<CallRecord, 'direction' | 'peerNumber' | 'state' | 'reason'> & {
  minutesAgo: number;
  seconds?: number;
};

export const CALLS: SampleCall[] = [
  { minutesAgo: 25, direction: 'in', peerNumber: '+13055550134', state: 'missed', reason: 'not_answered' },
  {
    minutesAgo: 70,
    direction: 'out',
    peerNumber: '+14155550122',
    state: 'ended',
    reason: 'hung_up',
    seconds: 412,
  },
  {
    minutesAgo: 190,
    direction: 'in',
    peerNumber: '+16175550188',
    state: 'ended',
    reason: 'peer_hung_up',
    seconds: 95,
  },
  { minutesAgo: 1300, direction: 'out', peerNumber: '+13125550147', state: 'failed', reason: 'busy' },
  {
    minutesAgo: 1500,
    direction: 'in',
    peerNumber: '+442079460321',
    state: 'missed',
    reason: 'phone_unreachable',
  },
  { minutesAgo: 2900, direction: 'in', peerNumber: '+15035550163', state: 'declined', reason: 'declined' },
  {
    minutesAgo: 4400,
    direction: 'out',
    peerNumber: '+12065550158',
    state: 'ended',
    reason: 'hung_up',
    seconds: 1260,
  },
];

interface SampleChat {
  /** Places in logins.json. The two speak in turn, the first one first. */
  between: [number, number];
  minutesAgo: number;
  /** The last line is unread. */
  lines: string[];
}

export const CHATS: SampleChat[] = [
  {
    between: [1, 0],
    minutesAgo: 12,
    lines: [
      'Tidewater signed the letter of intent.',
      'Wonderful. Did they keep the loading dock clause?',
      'They did. Marguerite would like a word today: +1 415 555 0122',
    ],
  },
  {
    between: [0, 2],
    minutesAgo: 95,
    lines: [
      'Could you take the Pier 9 viewing on Friday?',
      'Yes. Who has the keys?',
      'Walter will meet you at the gate. The plans are at https://harborview.example/pier-9',
    ],
  },
  { between: [3, 0], minutesAgo: 1450, lines: ['The survey is back, and the roof is sound. 🎉'] },
  {
    between: [2, 1],
    minutesAgo: 240,
    lines: ['Lunch at Blue Heron?', 'Half past twelve?', 'See you there.'],
  },
  {
    between: [4, 3],
    minutesAgo: 2950,
    lines: ['Did the permit come through?', 'This morning. I left a copy on your desk.'],
  },
];

interface SampleConference {
  title: string;
  /** Places in logins.json. */
  host: number;
  invited: number[];
  inHours: number;
  durationMin: number;
}

export const CONFERENCES: SampleConference[] = [
  { title: 'Weekly pipeline', host: 0, invited: [1, 2, 3, 4], inHours: -48, durationMin: 45 },
  { title: 'Open office hour', host: 1, invited: [0, 2, 3, 4], inHours: 0, durationMin: 120 },
  { title: 'Tidewater lease review', host: 0, invited: [1, 3], inHours: 24, durationMin: 30 },
  { title: 'Pier 9 planning', host: 2, invited: [0, 4], inHours: 72, durationMin: 60 },
];
