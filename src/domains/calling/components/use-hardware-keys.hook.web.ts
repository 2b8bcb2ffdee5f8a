import { useEffect, useEffectEvent } from 'react';

function isSpokenFor({ key, target, repeat, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const isWithin = (selector: string): boolean => target instanceof Element && !!target.closest(selector);
  if (repeat || ((ctrlKey || metaKey) && key !== 'v') || isWithin('[aria-modal="true"]')) return true;
  return (
    key !== 'Escape' &&
    isWithin(key === 'Enter' ? 'input, textarea, a, button, [role="tab"]' : 'input, textarea')
  );
}

/** Hears the keys that no field, button or dialog has a use for. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    if (!isSpokenFor(event)) onKey(event.ctrlKey || event.metaKey ? 'Paste' : event.key);
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    // Text fields stop their key events, so this listens on the way down.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
