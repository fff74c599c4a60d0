import type { ServiceRequest } from '@shared/api/requests';
import type { Outcome } from '@shared/rules/request';
import type { AdvancingStatus } from '@shared/rules/status';
import { create } from 'zustand';
import { serverNow } from '../clock';

export interface Move {
  /** `requested` declines the job. */
  step: AdvancingStatus | 'requested' | 'acknowledged';
  outcome?: Outcome;
  reason?: string;
}

export interface Tap extends Move {
  requestId: string;
  ref: string;
  at: string;
}

/** A tap that the server would not take. `message` is the server's own, for the `other` cause. */
export interface Refusal {
  requestId: string;
  ref: string;
  cause: 'cancelled' | 'taken' | 'other';
  message: string;
}

export interface Taps {
  /** Oldest first. */
  waiting: Tap[];
  refusals: Refusal[];
}

export const NO_TAPS: Taps = { waiting: [], refusals: [] };

export const useTaps = create<Taps>(() => NO_TAPS);

/** Takes effect on screen at once, and reaches the server whenever it can. */
export function tapJob({ id: requestId, ref, assignedAt }: ServiceRequest, move: Move): void {
  // The app's idea of the time can be a second slow, and the server refuses a tap older than the assignment.
  const at = new Date(Math.max(serverNow(), assignedAt ? Date.parse(assignedAt) : 0)).toISOString();
  useTaps.setState(({ waiting }) => {
    const isRepeat = waiting.some((tap) => tap.requestId === requestId && tap.step === move.step);
    return { waiting: isRepeat ? waiting : [...waiting, { ...move, requestId, ref, at }] };
  });
}

export const dismissRefusal = (requestId: string): void =>
  useTaps.setState(({ refusals }) => ({ refusals: refusals.filter((held) => held.requestId !== requestId) }));
