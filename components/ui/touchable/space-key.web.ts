import type { KeyboardEvent } from 'react';

/** React Native for Web lets Space press only a button, not a switch, radio, checkbox or tab. */
export const spaceKey = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.matches('button')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
