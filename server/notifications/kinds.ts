import { HOUR_MS } from '@shared/rules/india-time';
import type { Outcome } from '@shared/rules/request';

export type NotificationKind =
  | 'assigned'
  | 'en_route'
  | 'arrived'
  | 'in_progress'
  | 'completed'
  | 'cancelled'
  | 'expired'
  | 'handed_back'
  | 'job_assigned'
  | 'job_removed'
  | 'job_cancelled'
  | 'job_pin_moved'
  | 'call_called'
  | 'call_missed'
  | 'call_closed'
  | 'coverage_arrived'
  | 'referral_reward';

export interface NotificationParams {
  ref?: string;
  etaMin?: number | null;
  outcome?: Outcome | null;
  regionName?: string;
}

/** The kinds that must reach a closed app. */
export const keyKinds: readonly NotificationKind[] = [
  'assigned',
  'arrived',
  'expired',
  'job_assigned',
  'job_removed',
  'job_cancelled',
];

/** An older notification is left to the inbox: it raises no alert and no text. */
export const NEWS_MS = HOUR_MS;
