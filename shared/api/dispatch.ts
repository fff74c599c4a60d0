import { z } from 'zod';
import { alertKinds, obstacles, PLAN_LIMIT } from '../rules/dispatch';
import { etaSources } from '../rules/geo';
import { checkPhone } from '../rules/phone';
import { categories, checkReason, outcomes } from '../rules/request';
import { statuses } from '../rules/status';
import { id, instant, optionalText, page, pageQuery, point, ruled } from './fields';
import { newRequest, position, requestDetail, serviceRequest } from './requests';
import { routeTable } from './route';
import { vehicleDetails, vehicleRoutes } from './vehicles';

const access = ['operator'] as const;
const inRegion = z.object({ regionId: id.optional() });
const listQuery = pageQuery.extend(inRegion.shape);

const boardRequest = serviceRequest.extend({ alerts: z.array(z.enum(alertKinds)) });
export type BoardRequest = z.output<typeof boardRequest>;

const summary = z.object({
  waiting: z.int(),
  active: z.int(),
  alerts: z.int().describe('Open requests with at least one alert'),
  expired: z.int().describe('Today'),
  onDuty: z.int(),
  regions: z
    .array(z.object({ id, name: z.string(), waiting: z.int(), active: z.int() }))
    .describe('Those that are switched on or have open requests, whatever the filter'),
});
export type BoardSummary = z.output<typeof summary>;

const candidate = z.object({
  mechanicId: id,
  name: z.string(),
  etaMin: z.int().nullable().describe('Work in hand plus travel; null without a position'),
  etaSource: z.enum(etaSources).nullable(),
  busyMin: z.int().describe('The part of `etaMin` that is work in hand'),
  jobs: z.int(),
  onDuty: z.boolean(),
  hadIt: z.boolean().describe('They declined this request, or it was taken from them'),
  suggested: z.boolean().describe('The best one on duty who has not had it'),
  position: position.nullable().describe('Only while on duty or en route'),
});
export type Candidate = z.output<typeof candidate>;

const excluded = z.object({ mechanicId: id, name: z.string(), obstacles: z.array(z.enum(obstacles)) });
export type Excluded = z.output<typeof excluded>;

const proposal = z.object({
  request: serviceRequest,
  mechanic: candidate.omit({ suggested: true, hadIt: true }),
});
export type Proposal = z.output<typeof proposal>;

const plan = z.object({
  proposals: z.array(proposal).describe('In queue order'),
  unplanned: z.int().describe('Waiting requests that the plan leaves in the queue'),
});
export type QueuePlan = z.output<typeof plan>;

const planResult = z.object({
  assigned: z.int(),
  refused: z.array(z.object({ requestId: id, code: z.string(), message: z.string() })),
});
export type PlanResult = z.output<typeof planResult>;

const liveMap = z.object({
  requests: z.array(
    point.extend({ id, ref: z.string(), status: z.enum(statuses), category: z.enum(categories) }),
  ),
  mechanics: z.array(position.extend({ mechanicId: id, name: z.string() })),
  partial: z.boolean().describe('More than 5,000 requests or mechanics match, and the rest are left out'),
});
export type LiveMap = z.output<typeof liveMap>;

const spread = z.object({ count: z.int(), medianMin: z.number().nullable(), p90Min: z.number().nullable() });
export type Spread = z.output<typeof spread>;

const figures = z.object({
  since: instant,
  requests: z.int(),
  toAssign: spread.describe('From the request to its first assignment'),
  toArrive: spread.describe('From the request to arrival'),
  etaError: spread.describe('How far arrival was, either way, from the ETA given on setting off'),
  endings: z.record(z.enum([...outcomes, 'cancelled', 'expired', 'open']), z.int()),
  hours: z.array(z.object({ startsAt: instant, requests: z.int() })).describe('Each opening hour'),
});
export type Figures = z.output<typeof figures>;

const callerVehicle = vehicleDetails.extend({ id });

const caller = z.object({
  id,
  name: z.string(),
  phone: z.string(),
  vehicles: z.array(callerVehicle),
  openRequestId: id.nullable(),
});
export type Caller = z.output<typeof caller>;

const list = { access, query: listQuery, reply: page(boardRequest) };

export const dispatchRoutes = routeTable({
  'GET /operator/queue': { summary: 'Unassigned requests: priority first, then oldest', ...list },
  'GET /operator/active': { summary: 'Jobs that a mechanic holds: those with alerts first', ...list },
  'GET /operator/alerts': { summary: 'Open requests that need attention, in queue order', ...list },
  'GET /operator/expired': { summary: 'Today’s expired requests, to ring their customers', ...list },
  'GET /operator/summary': { summary: 'The console’s counts', access, query: inRegion, reply: summary },
  'GET /operator/map': {
    summary: 'Open requests, and mechanics on duty or en route',
    access,
    query: inRegion,
    reply: liveMap,
  },
  'GET /operator/figures': { summary: 'Today’s figures', access, query: inRegion, reply: figures },
  'GET /operator/requests/:id/candidates': {
    summary: 'Eligible mechanics: those on duty first, each by when they could arrive',
    access,
    query: pageQuery,
    reply: page(candidate).extend({
      excluded: z.array(excluded).describe('Up to 20 who cannot be sent, the nearest misses first'),
    }),
  },
  'POST /operator/requests/:id/assign': {
    summary: 'Send a mechanic; to reassign, `replaces` names the present one',
    access,
    body: z.object({ mechanicId: id, replaces: id.nullish(), reason: optionalText(checkReason) }),
    reply: requestDetail,
    conflicts: ['not_eligible', 'already_assigned', 'bad_transition'],
  },
  'POST /operator/requests/:id/assign-best': {
    summary: 'Send the on-duty mechanic who can arrive first',
    access,
    reply: requestDetail,
    conflicts: ['nobody_on_duty', 'not_eligible', 'already_assigned', 'bad_transition'],
  },
  'GET /operator/queue/plan': {
    summary: 'Propose a mechanic for each waiting request; it changes nothing',
    access,
    query: inRegion,
    reply: plan,
  },
  'POST /operator/queue/plan': {
    summary: 'Confirm proposals; each stands or is refused by itself, and repeating one changes nothing',
    access,
    body: z.object({ assignments: z.array(z.object({ requestId: id, mechanicId: id })).max(PLAN_LIMIT) }),
    reply: planResult,
  },
  'POST /operator/callers/find': {
    summary: 'Find a customer who rings in; a POST, to keep the number out of addresses and logs',
    access,
    body: z.object({ phone: ruled(checkPhone) }),
    reply: caller,
  },
  'POST /operator/callers/:id/vehicles': {
    summary: 'Save a vehicle for a caller; a plate that they have already gives that vehicle, unchanged',
    access,
    body: vehicleRoutes['POST /vehicles'].body,
    reply: callerVehicle,
    creates: true,
  },
  'POST /operator/requests': {
    summary: 'Open a request for a registered customer who rings in',
    access,
    body: newRequest.safeExtend({ customerId: id, reason: optionalText(checkReason) }),
    reply: requestDetail,
    creates: true,
    idempotent: true,
    conflicts: ['closed', 'not_covered', 'open_request'],
  },
});
