import { z } from 'zod';
import { routeTable } from './route';

const familyLink = z.object({
  path: z.string().nullable().describe('The page’s address on this server; null while nothing is shared'),
});

export const sharingRoutes = routeTable({
  'GET /requests/:id/link': {
    summary: 'The request’s tracking link',
    access: ['customer'],
    reply: familyLink,
  },
  'POST /requests/:id/link': {
    summary: 'Make a tracking link for family, or get the one that exists',
    access: ['customer'],
    reply: familyLink,
    conflicts: ['bad_transition'],
  },
  'DELETE /requests/:id/link': { summary: 'Revoke the tracking link for good', access: ['customer'] },
  'GET /track/:token': {
    summary: 'The page behind a tracking link; 404 once it is revoked or the job has ended',
    access: 'public',
    download: 'text/html',
  },
});
