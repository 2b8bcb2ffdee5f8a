import { useEffect, useRef, type Ref } from 'react';

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || !!activeElement?.closest('[inert]');
}

function startOf(area: HTMLElement): HTMLElement {
  const start = area.querySelector<HTMLElement>('[role="heading"]:not([inert] *)') ?? area;
  start.tabIndex = -1;
  return start;
}

/** An area that shows while the focus has no place takes it: back where it was, or else at its heading. */
export function useFocusArea(shown = true): Ref<HTMLElement> {
  const ref = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const area = ref.current;
    if (!shown || !area) return;
    const remember = ({ target }: FocusEvent): void => void (lastFocused.current = target as HTMLElement);
    area.addEventListener('focusin', remember);
    // By the next frame, what this area covers is inert.
    const frame = requestAnimationFrame(() => {
      if (isFocusLost()) lastFocused.current?.focus({ preventScroll: true });
      if (isFocusLost()) startOf(area).focus({ preventScroll: true });
    });
    return () => {
      area.removeEventListener('focusin', remember);
      cancelAnimationFrame(frame);
    };
  }, [shown]);
  return ref;
}
