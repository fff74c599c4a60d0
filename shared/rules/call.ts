import { isServiceOpen, nextOpening } from './hours';
import { MINUTE_MS } from './india-time';
import { textRule } from './typed-text';

export const callOutcomes = ['called', 'missed', 'closed'] as const;
export type CallOutcome = (typeof callOutcomes)[number];

export const callStatuses = ['pending', ...callOutcomes] as const;
export type CallStatus = (typeof callStatuses)[number];

/** A claim lapses, so that an operator who walks away does not keep a caller waiting. */
export const CLAIM_MS = 10 * MINUTE_MS;

export const checkTopic = textRule({ max: 120 });
export const checkCallNote = textRule({ min: 0, max: 500, multiline: true });

/** Calls are accepted at any hour, and made in service hours. */
export const earliestCallback = (now: number): number => (isServiceOpen(now) ? now : nextOpening(now));
