import { textRule } from './typed-text';

export const categories = ['flat_tyre', 'battery', 'engine', 'other'] as const;
export type Category = (typeof categories)[number];

export const outcomes = ['fixed', 'needs_tow', 'not_fixed', 'customer_absent'] as const;
export type Outcome = (typeof outcomes)[number];

const DESCRIPTION_LIMITS = { min: 10, max: 500 } as const;

export const checkDescription = textRule({ ...DESCRIPTION_LIMITS, multiline: true });
export const checkAddress = textRule({ max: 300 });
export const checkLandmark = textRule({ min: 0, max: 120 });
export const checkReason = textRule({ min: 0, max: 300 });
