import { routeTable } from './route';

export const assistantRoutes = routeTable({});
