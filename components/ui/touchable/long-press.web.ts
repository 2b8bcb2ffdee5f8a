type OnLongPress = ((event: { nativeEvent: Event }) => void) | null | undefined;

/**
 * A browser's own long press takes longer than ours. A finger that lifts between the two still makes a click, on
 * whatever is under it by then: the menu that opened, or the row that moved up.
 */
export const withoutTap = (onLongPress: OnLongPress): OnLongPress =>
  onLongPress &&
  ((event) => {
    const { type, target } = event.nativeEvent;
    if (type === 'touchstart') {
      const touching = new AbortController();
      const lift = (end: Event): void => {
        if (end.cancelable) end.preventDefault();
        touching.abort();
      };
      // On the target, which hears of the lift also once it has left the page.
      for (const end of ['touchend', 'touchcancel']) {
        target?.addEventListener(end, lift, { signal: touching.signal });
      }
    }
    onLongPress(event);
  });
