import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon/icon';

/** Shows whether a row of a multiple choice is chosen. The row itself is the checkbox. */
export function ChoiceMark({ chosen }: { chosen: boolean }): ReactNode {
  return (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={chosen ? 'brand' : 'muted'}
    />
  );
}
