import type { Profile } from '@shared/api/profiles';
import type { Pin, ServiceRequest, StatusChange } from '@shared/api/requests';
import { expiryAfterHandBack } from '@shared/rules/hours';
import { iso } from '@shared/rules/india-time';
import { canFollow, isBeforeArrival, isOpen, type Status } from '@shared/rules/status';
import { forbidden } from '../core/errors';
import type { StoredRequest } from './reader';
import { alreadyAssigned, alreadyRated, badTransition, notEligible, oldTap, reasonNeeded } from './refusals';

type Editable =
  'mechanicId' | 'etaMin' | 'outcome' | 'rating' | 'expiresAt' | 'assignedAt' | 'acknowledgedAt' | keyof Pin;

/** What one change does to a request. The rules below give undefined when there is nothing to do. */
export interface Edit {
  fields: Partial<Pick<ServiceRequest, Editable>>;
  /** Who the new `mechanicId` is. */
  mechanic?: ServiceRequest['mechanic'];
  /** A new status, which is written to the timeline. */
  step?: { status: Status; at: number; reason?: string | null };
}

const isOverdue = ({ expiresAt }: ServiceRequest, now: number): boolean =>
  expiresAt !== null && Date.parse(expiresAt) <= now;

export const handBack = (now: number, reason: string | null, at = now): Edit => ({
  fields: {
    mechanicId: null,
    etaMin: null,
    assignedAt: null,
    acknowledgedAt: null,
    expiresAt: iso(expiryAfterHandBack(now)),
  },
  step: { status: 'requested', at, reason },
});

export const expiry = (request: ServiceRequest, now: number): Edit | undefined =>
  isOverdue(request, now)
    ? { fields: { expiresAt: null }, step: { status: 'expired', at: Date.parse(request.expiresAt ?? '') } }
    : undefined;

export function statusChange(
  request: StoredRequest,
  actor: Profile,
  change: StatusChange,
  now: number,
): Edit | undefined {
  const { status, reason, outcome } = change;
  if (status === request.status) return undefined;
  if (actor.role !== 'operator' && actor.role !== (status === 'cancelled' ? 'customer' : 'mechanic'))
    throw forbidden();
  if (status === 'assigned' || status === 'expired' || !canFollow(request.status, status))
    throw badTransition(request.status);

  const at = change.at ? Math.min(Date.parse(change.at), now) : now;
  if (change.at && request.assignedAt && Date.parse(change.at) < Date.parse(request.assignedAt))
    throw oldTap();
  if (status === 'requested') return handBack(now, reason, at);
  const step = { status, at, reason };
  if (status === 'cancelled') return { fields: { etaMin: null, expiresAt: null }, step };

  if (actor.role === 'operator' && !reason) throw reasonNeeded();
  const acknowledgedAt = request.acknowledgedAt ?? iso(at);
  return {
    fields: { etaMin: null, acknowledgedAt, outcome: status === 'completed' ? (outcome ?? 'fixed') : null },
    step,
  };
}

export interface Assignment {
  mechanicId: string;
  /** The present mechanic, to reassign. */
  replaces?: string | null;
  reason?: string | null;
  etaMin: number | null;
}

/** `eligible` is the chosen mechanic, if they may be sent. */
export function assignment(
  request: ServiceRequest,
  { mechanicId, replaces, reason, etaMin }: Assignment,
  eligible: Edit['mechanic'],
  now: number,
): Edit | undefined {
  const { status, mechanic } = request;
  if (isOverdue(request, now)) throw badTransition('expired');
  if (!isBeforeArrival(status)) throw badTransition(status);
  if (mechanic?.id === mechanicId) return undefined;
  if (mechanic && mechanic.id !== replaces) throw alreadyAssigned(mechanic.name);
  if (!eligible) throw notEligible();
  return {
    mechanic: eligible,
    fields: { mechanicId, etaMin, assignedAt: iso(now), acknowledgedAt: null, expiresAt: null },
    step: { status: 'assigned', at: now, reason },
  };
}

export function pinCorrection(request: ServiceRequest, pin: Pin): Edit | undefined {
  if (!isBeforeArrival(request.status)) throw badTransition(request.status);
  const isSame = (Object.keys(pin) as (keyof Pin)[]).every((field) => pin[field] === request[field]);
  return isSame ? undefined : { fields: pin };
}

export function acknowledgement({ status, acknowledgedAt }: ServiceRequest, now: number): Edit | undefined {
  if (!isOpen(status)) throw badTransition(status);
  return acknowledgedAt ? undefined : { fields: { acknowledgedAt: iso(now) } };
}

export function rating(request: ServiceRequest, stars: number): Edit | undefined {
  if (request.status !== 'completed') throw badTransition(request.status);
  if (request.rating === stars) return undefined;
  if (request.rating !== null) throw alreadyRated();
  return { fields: { rating: stars } };
}
