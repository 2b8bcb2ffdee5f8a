import type { Conference } from '@/contracts/conferences';
import { MINUTE_MS } from '@/contracts/limits';

import { sampleAccount, sampleCompany } from './sample-session';

export const inMinutes = (minutes: number) => (Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS;

export const aConference = (more: Partial<Conference> = {}): Conference => ({
  id: 'budget',
  title: 'Budget',
  startAt: inMinutes(60),
  durationMin: 30,
  participants: [{ colleagueId: 'ext-202' }],
  pin: null,
  tenantId: sampleCompany.id,
  hostId: sampleAccount.id,
  memberIds: [sampleAccount.id, 'ext-202'],
  channelId: '8001',
  status: 'scheduled',
  dialInOnly: [],
  revision: 0,
  ...more,
});
