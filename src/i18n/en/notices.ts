export const notices = {
  incomingCall: 'Incoming call',
  missedCall: (caller: string): string => `Missed call: ${caller}`,
  conference_invited: (when: string, host: string): string => `${host} invited you to a conference: ${when}`,
  conference_changed: (when: string, host: string): string => `${host} changed this conference: ${when}`,
  conference_cancelled: (when: string, host: string): string => `${host} cancelled this conference: ${when}`,
  conference_removed: (when: string, host: string): string => `${host} took you off this conference: ${when}`,
  conference_reminder: (when: string): string => `You can join now. It starts ${when}`,
  system: {
    answer: 'Answer',
    decline: 'Decline',
    channels: {
      calls: 'Incoming calls',
      missedCalls: 'Missed calls',
      messages: 'Messages',
      conferences: 'Conferences',
      line: 'Staying connected',
    },
    standby: {
      line: {
        title: 'Longcord is running',
        body: 'It stays on so that calls can reach you. Pause this phone in Settings.',
      },
      call: { title: 'Call in progress', body: 'Tap to return to the call.' },
    },
  },
};
