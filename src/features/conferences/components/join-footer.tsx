import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { joinOpensAt } from '@/contracts/conferences';
import { isJoinOpen } from '@/src/domains/conferences/conferences.rules';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { useJoin } from '../hooks/use-join.hook';
import type { ConferenceViewProps } from './conference.types';

export function JoinFooter({ conference, now }: ConferenceViewProps): ReactNode {
  const words = useText().conferences;
  const dates = useDates();
  const { join, canCall } = useJoin(conference);

  const whyNot = (): string | null => {
    if (!conference.saved) return words.joinUnbooked;
    if (!isJoinOpen(conference, now)) return words.joinOpens(dates.dayAndTime(joinOpensAt(conference.saved)));
    return canCall ? null : words.joinOffline;
  };
  const obstacle = whyNot();

  return (
    <>
      {!!obstacle && (
        <AppText variant="caption" tone="muted" centered>
          {obstacle}
        </AppText>
      )}
      <Button accent="green" icon="call" label={words.join} disabled={!!obstacle} onPress={join} />
    </>
  );
}
