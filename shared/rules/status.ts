export const statuses = [
  'requested',
  'assigned',
  'en_route',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
] as const;
export type Status = (typeof statuses)[number];

const endedStatuses: readonly Status[] = ['completed', 'cancelled', 'expired'];
export const openStatuses: readonly Status[] = statuses.filter((status) => !endedStatuses.includes(status));

/** A mechanic may hold several jobs, but only one in these statuses. */
export const underWayStatuses: readonly Status[] = ['en_route', 'arrived', 'in_progress'];

const followers: Readonly<Record<Status, readonly Status[]>> = {
  requested: ['assigned', 'cancelled', 'expired'],
  assigned: ['en_route', 'cancelled', 'requested'],
  en_route: ['arrived', 'cancelled', 'requested'],
  // Working is optional: a quick fix goes straight to completed.
  arrived: ['in_progress', 'completed'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  expired: [],
};

export const canFollow = (from: Status, to: Status): boolean => followers[from].includes(to);

export const isOpen = (status: Status): boolean => !endedStatuses.includes(status);

/** Until arrival a request can be cancelled and its pin corrected. */
export const isBeforeArrival = (status: Status): boolean => canFollow(status, 'cancelled');

export const advancingStatuses = ['en_route', 'arrived', 'in_progress', 'completed'] as const;
export type AdvancingStatus = (typeof advancingStatuses)[number];

/** The steps that the job's mechanic can take next, the usual one first. */
export const nextSteps = (from: Status): AdvancingStatus[] =>
  advancingStatuses.filter((to) => canFollow(from, to));
