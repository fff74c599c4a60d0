import { routeTable } from './route';

export const accountRoutes = routeTable({});
