import type { Outcome } from '@shared/rules/request';

export type NotificationKind =
  | 'assigned'
  | 'en_route'
  | 'arrived'
  | 'in_progress'
  | 'completed'
  | 'cancelled'
  | 'cancelled_by_team'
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
  'cancelled_by_team',
  'job_assigned',
  'job_removed',
  'job_cancelled',
];
