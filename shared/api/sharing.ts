import { routeTable } from './route';

export const sharingRoutes = routeTable({});
