import { accept, type FieldRule } from './checked';
import { compact, textRule } from './typed-text';

export const roles = ['customer', 'mechanic', 'operator'] as const;
export type Role = (typeof roles)[number];

export const checkName = textRule({ max: 80 });

/** Only the server can tell whether a code exists, so every spelling passes. */
export const checkReferralCode: FieldRule<string> = (typed) =>
  accept(compact(typed).replace(/[^A-Z0-9]/g, '?'));

const TITLE = /^(mr|mrs|ms|miss|dr|adv|prof|shri|shree|smt|sau|श्री|श्रीमती|सौ|कु|डॉ)\.?$/i;

/** What to call someone: the first word of their name that is not a title. */
export const givenName = (name: string): string => name.split(' ').find((word) => !TITLE.test(word)) ?? name;
