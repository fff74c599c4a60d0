import { z } from 'zod';
import { checkPhone } from '../rules/phone';
import { checkName } from '../rules/profile';
import { vehicleTypes } from '../rules/vehicle';
import { id, ruled } from './fields';
import { routeTable } from './route';

const posting = z.object({ regionId: id, vehicleTypes: z.array(z.enum(vehicleTypes)).min(1).max(2) });
const mechanic = posting.extend({ id, verified: z.boolean() });

export const teamRoutes = routeTable({
  'POST /operator/mechanics': {
    summary: 'Add a mechanic, unverified',
    access: ['operator'],
    body: posting.extend({ phone: ruled(checkPhone), name: ruled(checkName) }),
    reply: mechanic,
    creates: true,
  },
  'PATCH /operator/mechanics/:id': {
    summary: 'Verify or move a mechanic',
    access: ['operator'],
    body: posting.extend({ verified: z.boolean() }).partial(),
    reply: mechanic,
  },
});
