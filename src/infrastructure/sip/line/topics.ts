import type { LineEvent } from '@/src/ports/call-engine.port';
import type { Listener } from '@/src/ports/subscription';

import { addressOf } from '../wire/headers';
import { applyDialogReport, readUnheardCount } from '../wire/notify-bodies';
import type { Topic } from './subscriptions';

/** RFC 3842. */
export function voicemailTopic(extension: string, domain: string, emit: Listener<LineEvent>): Topic {
  return {
    address: addressOf(extension, domain),
    event: 'message-summary',
    accept: 'application/simple-message-summary',
    notified(body) {
      const unheard = readUnheardCount(body);
      if (unheard !== null) emit({ type: 'voicemail', unheard });
    },
  };
}

/** RFC 4235. */
export function deskPhoneTopic(extension: string, domain: string, emit: Listener<LineEvent>): Topic {
  let calls = new Set<string>();
  const update = (next: Set<string>): void => {
    const onCall = next.size > 0;
    const changed = onCall !== calls.size > 0;
    calls = next;
    if (changed) emit({ type: 'deskPhone', extension, onCall });
  };
  return {
    address: addressOf(extension, domain),
    event: 'dialog',
    accept: 'application/dialog-info+xml',
    notified: (body) => update(applyDialogReport(calls, body)),
    lapsed: () => update(new Set()),
  };
}
