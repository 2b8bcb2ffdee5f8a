import { useToast } from '@/components/ui/toast/toast';
import type { Write } from '@/contracts/writes';
import { enqueue } from '@/src/domains/outbox/outbox.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function useSaveSetting(): (write: Extract<Write, { kind: 'settings' | 'presence' }>) => void {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { notStored } = useText().settings;
  return (write) => void dispatch(enqueue(write)).catch(() => toast({ fill: 'red', message: notStored }));
}
