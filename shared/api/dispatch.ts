import { z } from 'zod';
import { checkReason } from '../rules/request';
import { id, optionalText, page, pageQuery } from './fields';
import { requestDetail, serviceRequest } from './requests';
import { routeTable } from './route';

export const dispatchRoutes = routeTable({
  'GET /operator/queue': {
    summary: 'Unassigned requests: priority first, then oldest',
    access: ['operator'],
    query: pageQuery,
    reply: page(serviceRequest),
  },
  'POST /operator/requests/:id/assign': {
    summary: 'Send a mechanic; to reassign, `replaces` names the present one',
    access: ['operator'],
    body: z.object({ mechanicId: id, replaces: id.nullish(), reason: optionalText(checkReason) }),
    reply: requestDetail,
    conflicts: ['not_eligible', 'already_assigned', 'bad_transition'],
  },
});
