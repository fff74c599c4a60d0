import { z } from 'zod';
import { callOutcomes, callStatuses, checkCallNote, checkTopic } from '../rules/call';
import { categories } from '../rules/request';
import { statuses } from '../rules/status';
import { id, instant, optionalText, page, pageQuery, ruled } from './fields';
import { routeTable } from './route';

const call = z.object({
  id,
  userId: id,
  phone: z.string().describe('Always the verified sign-in number'),
  topic: z.string(),
  note: z.string().nullable(),
  status: z.enum(callStatuses),
  priority: z.boolean(),
  requestId: id.nullable().describe('The request that the call is about'),
  withdrawn: z.boolean().describe('Closed by the customer'),
  createdAt: instant,
  expectedFrom: instant.nullable().describe('While pending: now in service hours, else the next opening'),
  claimedAt: instant.nullable().describe('When an operator took it up'),
  handledAt: instant.nullable(),
});
export type Call = z.output<typeof call>;

const queuedCall = call.extend({
  name: z.string(),
  operator: z.object({ id, name: z.string() }).nullable().describe('Who last claimed it, or who handled it'),
  operatorNote: z.string().nullable().describe('Never shown to the customer'),
  openRequest: z
    .object({
      id,
      ref: z.string(),
      status: z.enum(statuses),
      category: z.enum(categories),
      address: z.string(),
    })
    .nullable(),
});
export type QueuedCall = z.output<typeof queuedCall>;

const newCall = z.object({
  topic: ruled(checkTopic),
  note: optionalText(checkCallNote),
  requestId: id.nullish().transform((given) => given ?? null),
});
export type NewCall = z.output<typeof newCall>;

const callResult = z.object({ status: z.enum(callOutcomes), note: optionalText(checkCallNote) });

export const customerCallRoutes = routeTable({
  'GET /calls': {
    summary: 'The caller’s call requests',
    access: ['customer'],
    query: pageQuery,
    reply: page(call),
  },
  'GET /calls/:id': { summary: 'One call request', access: ['customer'], reply: call },
  'POST /calls': {
    summary: 'Ask support to ring back, at any hour',
    access: ['customer'],
    body: newCall,
    reply: call,
    creates: true,
    idempotent: true,
    conflicts: ['call_pending'],
  },
  'POST /calls/:id/withdraw': {
    summary: 'Withdraw a pending call request',
    access: ['customer'],
    reply: call,
    conflicts: ['bad_transition'],
  },
});

export const callQueueRoutes = routeTable({
  'GET /operator/calls': {
    summary: 'Pending calls, priority first and then oldest; or handled ones, newest first',
    access: ['operator'],
    query: pageQuery.extend({ status: z.enum(['pending', 'handled']).default('pending') }),
    reply: page(queuedCall),
  },
  'POST /operator/calls/:id/claim': {
    summary: 'Take up a call, which keeps other operators off it for ten minutes',
    access: ['operator'],
    reply: queuedCall,
    conflicts: ['already_claimed', 'bad_transition'],
  },
  'DELETE /operator/calls/:id/claim': {
    summary: 'Leave a claimed call to the others',
    access: ['operator'],
    reply: queuedCall,
  },
  'PATCH /operator/calls/:id': {
    summary: 'Record how a call ended, with a private note; the customer is notified',
    access: ['operator'],
    body: callResult,
    reply: queuedCall,
    conflicts: ['already_claimed', 'bad_transition'],
  },
});

export const callRoutes = { ...customerCallRoutes, ...callQueueRoutes };
