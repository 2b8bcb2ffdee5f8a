import type { DeviceNotice, NoticeWording } from '@/src/ports/push-gateway.port';

export const sampleWording: NoticeWording = {
  describe: (notice) => ({ title: notice.caller ?? notice.senderName ?? notice.title, body: notice.kind }),
  answer: 'Answer',
  decline: 'Decline',
  channels: {
    calls: 'Calls',
    missedCalls: 'Missed',
    messages: 'Chat',
    conferences: 'Meetings',
    line: 'Line',
  },
  standby: {
    line: { title: 'Ready', body: 'Calls ring here' },
    call: { title: 'On a call', body: 'Return' },
  },
};

export const callNotice: DeviceNotice = { id: 'ring', kind: 'incoming_call', callId: 'c1', caller: 'Ana' };
export const messageNotice: DeviceNotice = {
  id: 'chat',
  kind: 'message',
  peerId: 'p',
  senderName: 'Bo',
  body: 'Hi',
};
export const reminderNotice: DeviceNotice = {
  id: 'soon',
  kind: 'conference_reminder',
  conferenceId: 'k1',
  title: 'Planning',
  hostName: 'Ana',
  startAt: 1,
};
