import { routeTable } from './route';

export const notificationRoutes = routeTable({});
