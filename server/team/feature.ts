import type { teamRoutes } from '@shared/api/team';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';
import { tellOfMechanic } from '../mechanics/duty';
import type { Hub } from '../realtime/hub';
import type { Lifecycle } from '../requests/lifecycle';
import { listMembers, readMember } from './members';
import { addStaff, changeMechanic, removeStaff } from './staff';

export function teamFeature(needs: Core & { lifecycle: Lifecycle; hub: Hub }): Handlers<typeof teamRoutes> {
  const { hub, lifecycle } = needs;

  return {
    'GET /operator/mechanics': ({ query }) => listMembers(needs, query),
    'GET /operator/mechanics/:id': ({ params }) => readMember(needs, params.id),

    async 'POST /operator/mechanics'({ body }) {
      const id = await addStaff(needs, { ...body, role: 'mechanic' });
      tellOfMechanic(hub, id);
      return readMember(needs, id);
    },

    async 'PATCH /operator/mechanics/:id'({ caller, params: { id }, body }) {
      await changeMechanic(needs, id, body);
      if (body.verified === false) await lifecycle.releaseUnverified(caller);
      tellOfMechanic(hub, id);
      return readMember(needs, id);
    },

    async 'DELETE /operator/mechanics/:id'({ params: { id } }) {
      await removeStaff(needs, (await readMember(needs, id)).phone);
      tellOfMechanic(hub, id);
    },
  };
}
