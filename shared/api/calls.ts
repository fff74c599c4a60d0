import { routeTable } from './route';

export const callRoutes = routeTable({});
