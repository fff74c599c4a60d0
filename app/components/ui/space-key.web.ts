import type { KeyboardEvent } from 'react';

/** React Native for Web gives the Space key only to buttons, but radios, switches and tabs need it too. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
