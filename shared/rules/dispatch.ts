/** What needs an operator's attention, the most urgent first. */
export const alertKinds = ['expiring', 'silent', 'overdue', 'unacknowledged', 'waiting_long'] as const;
export type AlertKind = (typeof alertKinds)[number];

/** Why a mechanic cannot be sent. */
export const obstacles = ['unverified', 'vehicle_type', 'other_region'] as const;
export type Obstacle = (typeof obstacles)[number];

/** One plan covers this many requests, from the head of the queue. */
export const PLAN_LIMIT = 100;

/** A plan gives no mechanic more than this many open jobs. */
export const FULL_HANDS = 6;
