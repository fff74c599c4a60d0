import { z } from 'zod';
import { etaSources } from '../rules/geo';
import { roles } from '../rules/profile';
import {
  categories,
  checkAddress,
  checkDescription,
  checkLandmark,
  checkReason,
  outcomes,
} from '../rules/request';
import { statuses } from '../rules/status';
import { id, instant, optionalText, page, pageQuery, point, realPoint, ruled } from './fields';
import { routeTable } from './route';
import { vehicleDetails } from './vehicles';

export const serviceRequest = z.object({
  id,
  ref: z.string().describe('Six signs that customer and mechanic compare to check identity'),
  version: z.int().describe('Rises with every change; keep the highest'),
  status: z.enum(statuses),
  customerId: id.nullable(),
  vehicleId: id.nullable(),
  mechanicId: id.nullable(),
  regionId: id,
  category: z.enum(categories),
  description: z.string(),
  ...point.shape,
  address: z.string(),
  landmark: z.string().nullable(),
  priority: z.boolean(),
  etaMin: z.int().nullable(),
  outcome: z.enum(outcomes).nullable(),
  rating: z.int().nullable(),
  createdAt: instant,
  updatedAt: instant,
  expiresAt: instant.nullable().describe('Set while it waits for a mechanic'),
  assignedAt: instant.nullable(),
  acknowledgedAt: instant.nullable(),
  vehicle: vehicleDetails.describe('As it was when the request was made'),
  mechanic: z
    .object({
      id,
      name: z.string(),
      verified: z.boolean(),
      rating: z.number().nullable(),
      ratingCount: z.int(),
      phone: z.string().nullable().describe('Only while the request is open, except for operators'),
    })
    .nullable(),
  customer: z
    .object({ name: z.string(), phone: z.string() })
    .nullable()
    .describe('Only while the request is open, except for operators'),
});
export type ServiceRequest = z.output<typeof serviceRequest>;

const statusEvent = z.object({
  status: z.enum(statuses),
  at: instant,
  reason: z.string().nullish().describe('For operators only'),
  actorName: z.string().nullish().describe('For operators only'),
});
export type StatusEvent = z.output<typeof statusEvent>;

export const position = point.extend({ at: instant });
export type Position = z.output<typeof position>;

export const requestDetail = serviceRequest.extend({
  events: z.array(statusEvent).describe('Oldest first'),
  position: position.nullable().describe('The mechanic’s, only while en route'),
  etaSource: z.enum(etaSources).nullable().describe('Set with `position`'),
  queuePlace: z
    .int()
    .nullable()
    .describe('While waiting: 1 is next in its region. Null beyond 50, and in the reply to a write'),
});
export type RequestDetail = z.output<typeof requestDetail>;

const pin = point
  .extend({ address: ruled(checkAddress), landmark: optionalText(checkLandmark) })
  .check(realPoint((value) => value));
export type Pin = z.output<typeof pin>;

export const newRequest = pin.extend({
  vehicleId: id,
  category: z.enum(categories),
  description: ruled(checkDescription),
});
export type NewRequest = z.output<typeof newRequest>;

const statusChange = z.object({
  status: z.enum(statuses),
  reason: optionalText(checkReason).describe('An operator must give one to advance or close a job'),
  outcome: z.enum(outcomes).nullish(),
  at: instant.nullish().describe('When a tap was made offline'),
});
export type StatusChange = z.output<typeof statusChange>;

export const requestRoutes = routeTable({
  'GET /requests/:id': {
    summary: 'One request, for its customer, its mechanic or an operator',
    access: roles,
    reply: requestDetail,
  },
  'POST /requests': {
    summary: 'Ask for a mechanic',
    access: ['customer'],
    body: newRequest,
    reply: requestDetail,
    creates: true,
    idempotent: true,
    conflicts: ['closed', 'not_covered', 'open_request'],
  },
  'POST /requests/:id/status': {
    summary: 'Advance or cancel a request, or hand it back with `requested`',
    access: roles,
    body: statusChange,
    reply: requestDetail,
    conflicts: ['bad_transition', 'mechanic_busy'],
  },
  'POST /requests/:id/pin': {
    summary: 'Correct the pin, within the region and before arrival',
    access: ['customer', 'operator'],
    body: pin,
    reply: requestDetail,
    conflicts: ['not_covered', 'bad_transition'],
  },
  'POST /requests/:id/acknowledge': {
    summary: 'Tell the operator that the job has been seen',
    access: ['mechanic'],
    reply: requestDetail,
    conflicts: ['bad_transition'],
  },
  'POST /requests/:id/rating': {
    summary: 'Rate a completed job, once',
    access: ['customer'],
    body: z.object({ rating: z.int().min(1).max(5) }),
    reply: requestDetail,
    conflicts: ['bad_transition', 'already_rated'],
  },
  'GET /jobs': {
    summary: 'The mechanic’s open jobs: the one under way, then priority, then oldest',
    access: ['mechanic'],
    query: pageQuery,
    reply: page(serviceRequest),
  },
});
