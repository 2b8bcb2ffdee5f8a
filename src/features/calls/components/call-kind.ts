import type { IconName } from '@/components/ui/icon/icon.types';
import type { Accent } from '@/constants/theme';
import type { CallRecord } from '@/contracts/calls';
import { isMissed } from '@/src/domains/history/history.rules';

interface CallKind {
  kind: 'missed' | 'incoming' | 'outgoing';
  icon: IconName;
  accent: Accent;
}

export function kindOf(call: CallRecord): CallKind {
  if (isMissed(call)) return { kind: 'missed', icon: 'close-circle', accent: 'red' };
  if (call.direction === 'in') return { kind: 'incoming', icon: 'arrow-down', accent: 'green' };
  return { kind: 'outgoing', icon: 'arrow-up', accent: 'brand' };
}
