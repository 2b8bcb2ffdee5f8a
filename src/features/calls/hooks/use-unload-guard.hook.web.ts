import { useEffect } from 'react';

/** Back, a reload or closing the tab would cut the call off, so the browser is told to ask first. */
export function useUnloadGuard(onCall: boolean): void {
  useEffect(() => {
    if (!onCall) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [onCall]);
}
