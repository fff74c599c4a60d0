import { accept, type FieldRule } from './checked';
import { compact, textRule } from './typed-text';

export const roles = ['customer', 'mechanic', 'operator'] as const;
export type Role = (typeof roles)[number];

export const checkName = textRule({ max: 80 });

/** Only the server can tell whether a code exists, so every spelling passes. */
export const checkReferralCode: FieldRule<string> = (typed) =>
  accept(compact(typed).replace(/[^A-Z0-9]/g, '?'));
