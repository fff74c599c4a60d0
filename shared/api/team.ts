import { z } from 'zod';
import { checkPhone } from '../rules/phone';
import { checkName } from '../rules/profile';
import { textRule } from '../rules/typed-text';
import { vehicleTypes } from '../rules/vehicle';
import { id, optionalText, page, pageQuery, ruled } from './fields';
import { routeTable } from './route';

const access = ['operator'] as const;

const posting = z.object({ regionId: id, vehicleTypes: z.array(z.enum(vehicleTypes)).min(1).max(2) });

const teamMember = posting.extend({
  id: id.describe('The profile’s'),
  name: z.string(),
  phone: z.string(),
  verified: z.boolean(),
  regionName: z.string(),
  onDuty: z.boolean(),
  jobs: z.int().describe('Open jobs'),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});
export type TeamMember = z.output<typeof teamMember>;

const mechanicChange = posting.extend({ verified: z.boolean(), name: ruled(checkName) }).partial();
export type MechanicChange = z.output<typeof mechanicChange>;

const teamFilter = z.object({
  regionId: id.optional(),
  only: z.enum(['on_duty', 'unverified']).optional(),
  search: optionalText(textRule({ min: 0, max: 100 })).describe('Part of a name or phone number'),
});
export type TeamFilter = z.output<typeof teamFilter>;

export const teamRoutes = routeTable({
  'GET /operator/mechanics': {
    summary: 'The mechanics',
    access,
    query: pageQuery.extend(teamFilter.shape),
    reply: page(teamMember),
  },
  'GET /operator/mechanics/:id': { summary: 'One mechanic', access, reply: teamMember },
  'POST /operator/mechanics': {
    summary: 'Add a mechanic, unverified; a customer’s account becomes a mechanic’s',
    access,
    body: posting.extend({ phone: ruled(checkPhone), name: ruled(checkName) }),
    reply: teamMember,
    creates: true,
    conflicts: ['already_staff', 'open_request'],
  },
  'PATCH /operator/mechanics/:id': {
    summary:
      'Verify, rename or move a mechanic; withdrawing verification hands back the jobs not yet reached',
    access,
    body: mechanicChange,
    reply: teamMember,
  },
  'DELETE /operator/mechanics/:id': {
    summary: 'Remove a mechanic, whose account becomes a customer’s',
    access,
    conflicts: ['open_request'],
  },
});
