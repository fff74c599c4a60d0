import { routeTable } from './route';

export const operationsRoutes = routeTable({});
