import { z } from 'zod';
import { id, instant, page, pageQuery } from './fields';
import { routeTable } from './route';

const auditEntry = z.object({
  id,
  at: instant,
  actorId: id.nullable().describe('Null for the command line'),
  actorName: z.string().nullable().describe('Null also once the account is deleted'),
  action: z.string().describe('The route, such as `PATCH /operator/mechanics/:id`, or the command'),
  subjectId: z.string().nullable().describe('The record that was made or changed'),
  detail: z.record(z.string(), z.unknown()).describe('The choices made; never free text, phones or places'),
});
export type AuditEntry = z.output<typeof auditEntry>;

export const operationsRoutes = routeTable({
  'GET /operator/audit': {
    summary: 'What operators have changed, newest first',
    access: ['operator'],
    query: pageQuery,
    reply: page(auditEntry),
  },
  'GET /metrics': {
    summary: 'This instance’s Prometheus metrics; needs METRICS_TOKEN as a Bearer token',
    access: 'public',
    download: 'text/plain',
  },
  'GET /openapi.json': { summary: 'This document', access: 'public', download: 'application/json' },
});
