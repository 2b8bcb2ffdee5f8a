import { getCalendars, getLocales } from 'expo-localization';

import { selectPreferences } from '@/src/domains/account/preferences.slice';
import type { Watcher } from '@/src/domains/shared/watcher.types';
import { chooseWording, type Wording } from '@/src/i18n/use-text.hook';
import type { DeviceNotice } from '@/src/ports/push-gateway.port';

import type { Wiring } from './wiring.types';

function describeNotice(notice: DeviceNotice, { text, dates }: Wording): { title: string; body: string } {
  const words = text.notices;
  switch (notice.kind) {
    case 'incoming_call':
      return { title: notice.caller ?? text.calls.privateNumber, body: words.incomingCall };
    case 'missed_call':
      return {
        title: words.missedCall(notice.caller ?? text.calls.privateNumber),
        body: text.calls.reasons[notice.reason],
      };
    case 'line_refused':
      return { title: text.settings.line.conditions.refused, body: text.settings.line.signInNeeded };
    case 'message':
      return { title: notice.senderName, body: notice.body };
    default:
      return {
        title: notice.title,
        body: words[notice.kind](dates.dateAndTime(notice.startAt), notice.hostName),
      };
  }
}

// A watcher and not a component, since Android can run the app for a call with no screen at all.
const watchLanguage: Watcher = ({ ports, onChange }) =>
  onChange(
    (state) => selectPreferences(state).language,
    (language) => {
      const wording = chooseWording(language, getLocales(), getCalendars()[0].uses24hourClock ?? null);
      ports.push.setWording({
        ...wording.text.notices.system,
        describe: (notice) => describeNotice(notice, wording),
      });
    },
  );

export const noticeWordingWiring: Wiring = { watchers: [watchLanguage] };
