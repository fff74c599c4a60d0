import { routeTable } from './route';

export const coverageRoutes = routeTable({});
