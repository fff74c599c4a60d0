import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Vehicle, vehicleRoutes } from '@shared/api/vehicles';
import { phrases } from '@shared/phrase';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { refusing } from '../core/database/violations';
import { conflict, found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Hub } from '../realtime/hub';
import { vehicles } from './tables';

const texts = phrases({
  duplicate: {
    en: 'You already have a vehicle with this number.',
    mr: 'या क्रमांकाचे वाहन तुमच्याकडे आधीच आहे.',
    hi: 'इस नंबर का वाहन आपके पास पहले से है।',
  },
  inUse: {
    en: 'This vehicle has an open request, so it cannot be deleted yet.',
    mr: 'या वाहनाची विनंती सुरू आहे, त्यामुळे ते आत्ता हटवता येणार नाही.',
    hi: 'इस वाहन का अनुरोध चालू है, इसलिए इसे अभी हटाया नहीं जा सकता।',
  },
});

const refuse = refusing({
  one_plate_per_owner: () => conflict('duplicate_plate', texts.duplicate, { field: 'regNo' }),
  open_request_keeps_customer: () => conflict('open_request', texts.inUse),
});

type VehicleRow = typeof vehicles.$inferSelect;

const toVehicle = ({ seq: _, createdAt, ...rest }: VehicleRow): Vehicle => ({
  ...rest,
  createdAt: createdAt.toISOString(),
});

const owned = (id: string, ownerId: string): SQL | undefined =>
  and(eq(vehicles.id, id), eq(vehicles.ownerId, ownerId));

export function vehicleFeature({ db, clock, hub }: Core & { hub: Hub }): Handlers<typeof vehicleRoutes> {
  async function written(write: Promise<VehicleRow[]>): Promise<Vehicle> {
    const vehicle = toVehicle(found((await write.catch(refuse))[0]));
    hub.tell(vehicle.ownerId, { type: 'changed', topic: 'vehicles' });
    return vehicle;
  }

  return {
    async 'GET /vehicles'({ caller, query }) {
      const rows = await db
        .select()
        .from(vehicles)
        .where(and(eq(vehicles.ownerId, caller.id), lt(vehicles.seq, seqBefore(query))))
        .orderBy(desc(vehicles.seq))
        .limit(query.limit + 1);
      return pageBySeq(rows, query, toVehicle);
    },

    'POST /vehicles': ({ caller, body }) =>
      written(
        db
          .insert(vehicles)
          .values({ ...body, ownerId: caller.id, createdAt: new Date(clock.now()) })
          .returning(),
      ),

    // Setting the owner to itself lets an empty patch be valid SQL.
    'PATCH /vehicles/:id': ({ caller, params, body }) =>
      written(
        db
          .update(vehicles)
          .set({ ...body, ownerId: caller.id })
          .where(owned(params.id, caller.id))
          .returning(),
      ),

    async 'DELETE /vehicles/:id'({ caller, params }) {
      await written(db.delete(vehicles).where(owned(params.id, caller.id)).returning());
    },
  };
}
