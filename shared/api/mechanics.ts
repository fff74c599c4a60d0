import { z } from 'zod';
import { vehicleTypes } from '../rules/vehicle';
import { id, instant } from './fields';
import { routeTable } from './route';

const duty = z.object({
  onDuty: z.boolean(),
  dutyEndsAt: instant.nullable(),
  verified: z.boolean(),
  regionId: id,
  regionName: z.string(),
  vehicleTypes: z.array(z.enum(vehicleTypes)),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});
export type Duty = z.output<typeof duty>;

export const mechanicRoutes = routeTable({
  'GET /duty': { summary: 'The mechanic’s own standing', access: ['mechanic'], reply: duty },
  'POST /duty': {
    summary: 'Go on or off duty; duty ends at closing time and on sign-out',
    access: ['mechanic'],
    body: z.object({ onDuty: z.boolean() }),
    reply: duty,
    conflicts: ['closed'],
  },
});
