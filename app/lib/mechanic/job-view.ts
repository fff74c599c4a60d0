import type { ServiceRequest } from '@shared/api/requests';
import { canFollow } from '@shared/rules/status';
import type { Tap } from './taps';

/** A job as its mechanic knows it: the server's copy, with the taps that have yet to reach it. */
export interface Job extends ServiceRequest {
  waiting: Tap[];
}

export function withTaps(request: ServiceRequest, taps: readonly Tap[]): Job {
  const waiting = taps.filter(({ requestId }) => requestId === request.id);
  return waiting.reduce<Job>(
    (job, { step, outcome = null, at }) => {
      if (step === 'acknowledged') return { ...job, acknowledgedAt: at };
      return canFollow(job.status, step) ? { ...job, status: step, outcome } : job;
    },
    { ...request, waiting },
  );
}
