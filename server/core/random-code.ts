import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L: codes are read aloud and retyped.
const SIGNS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length: number): string =>
  Array.from({ length }, () => SIGNS[randomInt(SIGNS.length)]).join('');
