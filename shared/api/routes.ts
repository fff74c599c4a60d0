import type { z } from 'zod';
import { accountRoutes } from './account';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { callRoutes } from './calls';
import { coverageRoutes } from './coverage';
import type { demoRoutes } from './demo';
import { dispatchRoutes } from './dispatch';
import { historyRoutes } from './history';
import { mechanicRoutes } from './mechanics';
import { notificationRoutes } from './notifications';
import { operationsRoutes } from './operations';
import { profileRoutes } from './profiles';
import { requestRoutes } from './requests';
import type { ParamsOf } from './route';
import { routingRoutes } from './routing';
import { serviceRoutes } from './service';
import { sharingRoutes } from './sharing';
import { teamRoutes } from './team';
import { vehicleRoutes } from './vehicles';
import { walletRoutes } from './wallet';

/** Every route of a live server. Express tries them in order, so the busiest come first. */
export const routes = {
  ...requestRoutes,
  ...historyRoutes,
  ...serviceRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...vehicleRoutes,
  ...mechanicRoutes,
  ...notificationRoutes,
  ...coverageRoutes,
  ...routingRoutes,
  ...dispatchRoutes,
  ...teamRoutes,
  ...sharingRoutes,
  ...callRoutes,
  ...assistantRoutes,
  ...billingRoutes,
  ...walletRoutes,
  ...accountRoutes,
  ...operationsRoutes,
};

type Routes = typeof routes & typeof demoRoutes;

export type RouteKey = keyof Routes;

type Part<Name extends string, Value> = object extends Value
  ? { [N in Name]?: Value }
  : { [N in Name]: Value };

/** What a client passes to a route: whichever of `params`, `query` and `body` it takes. */
export type RouteInput<Key extends RouteKey> = Part<'params', ParamsOf<Key>> &
  (Routes[Key] extends { query: infer Query } ? Part<'query', z.input<Query>> : unknown) &
  (Routes[Key] extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (Routes[Key] extends { uploadLimit: number } ? { body: FormData } : unknown) &
  (Routes[Key] extends { idempotent: true } ? { idempotencyKey?: string } : unknown);

export type RouteReply<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply }
  ? z.output<Reply>
  : undefined;

type ConflictsOf<Spec> = Spec extends { conflicts: readonly (infer Code)[] } ? Code : never;

export type ConflictCode = ConflictsOf<Routes[RouteKey]> | 'idempotency_mismatch';

export type ErrorCode =
  | ConflictCode
  | 'invalid'
  | 'unauthorised'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'rate_limited'
  | 'unavailable'
  | 'internal';

export interface ErrorReply {
  error: {
    code: ErrorCode;
    /** Fit to show, in the language of the request's Accept-Language header. */
    message: string;
    field?: string;
    /** With `closed`. */
    opensAt?: string;
  };
}
