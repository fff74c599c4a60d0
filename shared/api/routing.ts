import { routeTable } from './route';

export const routingRoutes = routeTable({});
