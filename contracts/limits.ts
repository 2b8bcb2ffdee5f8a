export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Text is counted with `.length`, as the Firestore rules count it. */
export const LIMITS = {
  colleagues: 20_000,
  clients: 10_000,
  phonesPerClient: 5,
  nameLength: 120,
  labelLength: 40,
  emailLength: 254,
  noteLength: 2000,
  messageLength: 2000,
  unsentMessages: 1000,
  sendTries: 3,
  conferenceTitleLength: 80,
  conferenceMinMinutes: 15,
  conferenceMaxMinutes: 240,
  conferenceParticipants: 100,
  outsideParticipants: 20,
  dialledLength: 128,
  domainLength: 253,
  passwordLength: 256,
  setupCodeLength: 2048,
  extensionListRows: 20_000,
  extensionListBytes: 50 * 1024 * 1024,
} as const;

export const TIMING = {
  ringMs: 30 * SECOND_MS,
  callRecoveryMs: 20 * SECOND_MS,
  heartbeatMs: 30 * SECOND_MS,
  offlineAfterMs: 90 * SECOND_MS,
  joinOpensMs: 10 * MINUTE_MS,
  syncOverlapMs: 2 * MINUTE_MS,
  setupTokenMs: 7 * DAY_MS,
  noticeMs: 30 * DAY_MS,
  tombstoneMs: 90 * DAY_MS,
} as const;
