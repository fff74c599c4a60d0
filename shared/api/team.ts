import { routeTable } from './route';

export const teamRoutes = routeTable({});
