import { routeTable } from './route';

export const accountRoutes = routeTable({
  'DELETE /me': {
    summary: 'Delete the caller’s account, and make their past requests anonymous',
    access: 'signed_in',
    conflicts: ['open_request', 'last_operator'],
  },
});
