import { routeTable } from './route';

export const billingRoutes = routeTable({});
