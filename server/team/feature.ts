import { and, eq, exists } from 'drizzle-orm';
import type { teamRoutes } from '@shared/api/team';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import { mechanics } from '../mechanics/tables';
import { profiles } from '../profiles/tables';
import { audiences, type Hub } from '../realtime/hub';
import type { Lifecycle } from '../requests/lifecycle';
import { listMembers, readMember } from './members';
import { addStaff, distinctTypes, refuseUnknownRegion, removeStaff } from './staff';

export function teamFeature(needs: Core & { lifecycle: Lifecycle; hub: Hub }): Handlers<typeof teamRoutes> {
  const { db, hub, lifecycle } = needs;

  function announce(mechanicId: string): void {
    hub.tell(mechanicId, { type: 'changed', topic: 'duty' });
    hub.tell(audiences.operators, { type: 'changed', topic: 'team' });
  }

  return {
    'GET /operator/mechanics': ({ query }) => listMembers(needs, query),
    'GET /operator/mechanics/:id': ({ params }) => readMember(needs, params.id),

    async 'POST /operator/mechanics'({ body }) {
      const id = await addStaff(needs, { ...body, role: 'mechanic' });
      announce(id);
      return readMember(needs, id);
    },

    async 'PATCH /operator/mechanics/:id'({ caller, params: { id }, body }) {
      // The lock keeps a mechanic who is being removed from ending up a verified customer.
      const onStaff = db
        .select()
        .from(profiles)
        .where(and(eq(profiles.id, id), eq(profiles.role, 'mechanic')))
        .for('share');
      // Setting the id to itself lets an empty patch be valid SQL.
      await db
        .update(mechanics)
        .set({ ...body, vehicleTypes: body.vehicleTypes && distinctTypes(body.vehicleTypes), profileId: id })
        .where(and(eq(mechanics.profileId, id), exists(onStaff)))
        .catch(refuseUnknownRegion);
      if (body.verified === false) await lifecycle.releaseUnverified(caller);
      announce(id);
      return readMember(needs, id);
    },

    async 'DELETE /operator/mechanics/:id'({ params: { id } }) {
      await removeStaff(needs, (await readMember(needs, id)).phone);
      announce(id);
    },
  };
}
