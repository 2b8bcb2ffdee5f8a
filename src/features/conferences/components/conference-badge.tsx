import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge/badge';
import type { BadgeProps } from '@/components/ui/badge/badge.types';
import { statusAt } from '@/contracts/conferences';
import { isJoinOpen, type ShownConference } from '@/src/domains/conferences/conferences.rules';
import type { Dictionary } from '@/src/i18n/en';
import { useText } from '@/src/i18n/use-text.hook';

type Mark = keyof Dictionary['conferences']['marks'];

const LOOKS: Record<Mark, Omit<BadgeProps, 'label'>> = {
  scheduled: { icon: 'calendar', accent: 'brand' },
  open: { icon: 'time', accent: 'green' },
  live: { icon: 'radio', accent: 'green' },
  ended: { icon: 'checkmark-circle', accent: 'grey' },
  cancelled: { icon: 'close-circle', accent: 'red' },
  saving: { icon: 'cloud-upload', accent: 'amber' },
  cancelling: { icon: 'cloud-upload', accent: 'amber' },
  notSaved: { icon: 'alert-circle', accent: 'red' },
  notCancelled: { icon: 'alert-circle', accent: 'red' },
};

export function markOf(conference: ShownConference, now: number): Mark {
  const { unsent } = conference;
  if (unsent?.write.kind === 'conference') return unsent.status === 'failed' ? 'notSaved' : 'saving';
  if (unsent) return unsent.status === 'failed' ? 'notCancelled' : 'cancelling';
  const status = statusAt(conference, now);
  return status === 'scheduled' && isJoinOpen(conference, now) ? 'open' : status;
}

export function ConferenceBadge({ mark }: { mark: Mark }): ReactNode {
  return <Badge {...LOOKS[mark]} label={useText().conferences.marks[mark]} />;
}
