import { routeTable } from './route';

export const walletRoutes = routeTable({});
