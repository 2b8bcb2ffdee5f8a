import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge/badge';
import type { CallQuality } from '@/contracts/calls';
import { gradeOf } from '@/src/domains/history/history.rules';
import { useText } from '@/src/i18n/use-text.hook';

const ACCENTS = { good: 'green', fair: 'amber', poor: 'red' } as const;

export function QualityBadge({ quality }: { quality: CallQuality }): ReactNode {
  const words = useText().calls.grades;
  const grade = gradeOf(quality);
  return <Badge icon="cellular" label={words[grade]} accent={ACCENTS[grade]} />;
}
