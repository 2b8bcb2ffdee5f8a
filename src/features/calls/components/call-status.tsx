import { useEffect, useState, type ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import type { AppTextProps } from '@/components/ui/app-text/app-text.types';
import type { Tone } from '@/constants/theme';
import { SECOND_MS } from '@/contracts/limits';
import type { Call, FinishedCall } from '@/src/domains/calling/calling.types';
import { formatDuration, secondsBetween } from '@/src/domains/history/history.rules';

import { useCallWords } from '../hooks/use-call-words.hook';

function Timer({ since, until }: { since: number; until: number | null }): ReactNode {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), SECOND_MS - (Math.abs(now - since) % SECOND_MS) + 1);
    return () => clearTimeout(timer);
  }, [now, since]);
  return <Text role="timer">{formatDuration(secondsBetween(since, until ?? now))}</Text>;
}

function toneOf({ state, reconnecting }: Call): Tone {
  if (state === 'failed') return 'red';
  if (state === 'held' || (state === 'active' && reconnecting)) return 'amber';
  return state === 'active' ? 'green' : 'brand';
}

/** The call's state, and its timer from the answer on. */
export function CallStatus({ call, ...text }: AppTextProps & { call: Call | FinishedCall }): ReactNode {
  const { status } = useCallWords(call);
  return (
    <AppText tone={toneOf(call)} numeric {...text}>
      <Text>{status}</Text>
      {call.answeredAt !== null && (
        <>
          {' · '}
          <Timer since={call.answeredAt} until={'endedAt' in call ? call.endedAt : null} />
        </>
      )}
    </AppText>
  );
}
