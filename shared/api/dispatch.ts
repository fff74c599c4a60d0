import { routeTable } from './route';

export const dispatchRoutes = routeTable({});
