import { eq } from 'drizzle-orm';
import type { teamRoutes } from '@shared/api/team';
import type { Core } from '../core/core';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { mechanics } from '../mechanics/tables';
import { insertProfile } from '../profiles/profiles';
import type { Lifecycle } from '../requests/lifecycle';

const fields = {
  id: mechanics.profileId,
  verified: mechanics.verified,
  regionId: mechanics.regionId,
  vehicleTypes: mechanics.vehicleTypes,
};

export const teamFeature = ({
  db,
  clock,
  lifecycle,
}: Core & { lifecycle: Lifecycle }): Handlers<typeof teamRoutes> => ({
  async 'POST /operator/mechanics'({ body: { phone, name, ...posting } }) {
    const { id } = found(
      await insertProfile(db, { phone, name, role: 'mechanic', createdAt: new Date(clock.now()) }),
    );
    return found(
      (
        await db
          .insert(mechanics)
          .values({ profileId: id, ...posting })
          .returning(fields)
      )[0],
    );
  },
  async 'PATCH /operator/mechanics/:id'({ caller, params, body }) {
    const [mechanic] = await db
      .update(mechanics)
      .set(body)
      .where(eq(mechanics.profileId, params.id))
      .returning(fields);
    if (body.verified === false) await lifecycle.releaseUnverified(caller);
    return found(mechanic);
  },
});
