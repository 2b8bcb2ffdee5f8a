import type { Check, CheckResult } from '@/src/domains/diagnostics/line-test.rules';

export interface CheckCardProps {
  check: Check;
  result: CheckResult | undefined;
  running: boolean;
}
