import { reasonOf, type FailureReason } from '@/contracts/failures';
import { useText } from '@/src/i18n/use-text.hook';

/** Puts an error into the screen's own words for its reason, or into general ones. */
export function useFailureWords(known: Partial<Record<FailureReason, string>>): (error: unknown) => string {
  const { unexpected } = useText().common.alerts;
  return (error) => known[reasonOf(error)] ?? unexpected;
}
