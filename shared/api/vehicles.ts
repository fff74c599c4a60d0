import { z } from 'zod';
import { checkMakeOrModel, checkPlate, checkYear, vehicleTypes } from '../rules/vehicle';
import { id, instant, page, pageQuery, ruled } from './fields';
import { routeTable } from './route';

export const vehicleDetails = z.object({
  type: z.enum(vehicleTypes),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  regNo: z.string(),
});
export type VehicleDetails = z.output<typeof vehicleDetails>;

const vehicle = vehicleDetails.extend({ id, ownerId: id, createdAt: instant });
export type Vehicle = z.output<typeof vehicle>;

const vehicleForm = z.object({
  type: z.enum(vehicleTypes),
  make: ruled(checkMakeOrModel),
  model: ruled(checkMakeOrModel),
  year: z.union([z.number().transform(String), z.string()]).pipe(ruled(checkYear)),
  regNo: ruled(checkPlate),
});

export const vehicleRoutes = routeTable({
  'GET /vehicles': {
    summary: 'The caller’s vehicles',
    access: ['customer'],
    query: pageQuery,
    reply: page(vehicle),
  },
  'POST /vehicles': {
    summary: 'Add a vehicle',
    access: ['customer'],
    body: vehicleForm,
    reply: vehicle,
    creates: true,
    conflicts: ['duplicate_plate'],
  },
  'PATCH /vehicles/:id': {
    summary: 'Edit a vehicle; past requests keep their own copy',
    access: ['customer'],
    body: vehicleForm.partial(),
    reply: vehicle,
    conflicts: ['duplicate_plate'],
  },
  'DELETE /vehicles/:id': { summary: 'Delete a vehicle', access: ['customer'], conflicts: ['open_request'] },
});
