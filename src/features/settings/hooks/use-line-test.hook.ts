import { useEffect, useState } from 'react';

import { CHECKS, type Check, type LineTestResults } from '@/src/domains/diagnostics/line-test.rules';
import { runLineTest } from '@/src/domains/diagnostics/line-test.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';

interface LineTest {
  results: LineTestResults;
  running: Check | undefined;
  finished: boolean;
  start(): void;
}

export function useLineTest(): LineTest {
  const dispatch = useAppDispatch();
  const [run, setRun] = useState<AbortController | null>(null);
  const [results, setResults] = useState<LineTestResults>({});
  // Leaving the screen hangs up the echo call.
  useEffect(() => () => run?.abort(), [run]);

  const next = CHECKS.find((check) => !results[check]);
  return {
    results,
    running: run ? next : undefined,
    finished: !next,
    start() {
      const controller = new AbortController();
      setRun(controller);
      setResults({});
      void dispatch(
        runLineTest(
          (check, result) => setResults((known) => ({ ...known, [check]: result })),
          controller.signal,
        ),
      );
    },
  };
}
