import type { CallRecord } from '@/contracts/calls';

export const aCall = (id: string, more: Partial<CallRecord> = {}): CallRecord => ({
  id,
  ownerId: 'me',
  direction: 'in',
  peerNumber: '+12025550123',
  peerName: null,
  state: 'missed',
  startedAt: 1000,
  answeredAt: null,
  endedAt: 2000,
  durationSec: 0,
  reason: 'not_answered',
  quality: null,
  ...more,
});
