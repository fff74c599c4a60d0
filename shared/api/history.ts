import { z } from 'zod';
import { roles } from '../rules/profile';
import { statuses } from '../rules/status';
import { textRule } from '../rules/typed-text';
import { id, optionalText, page, pageQuery } from './fields';
import { serviceRequest } from './requests';
import { routeTable } from './route';

const historyFilter = z.object({
  status: z.enum([...statuses, 'open', 'ended']).optional(),
  vehicleId: id.optional(),
  search: optionalText(textRule({ min: 0, max: 100 })).describe(
    'Part of a reference, plate, address or description; for operators, a whole phone, plate or reference',
  ),
});
export type HistoryFilter = z.output<typeof historyFilter>;

const historyCounts = z.object({ open: z.int(), completed: z.int(), cancelled: z.int(), expired: z.int() });
export type HistoryCounts = z.output<typeof historyCounts>;

export const historyRoutes = routeTable({
  'GET /requests': {
    summary: 'A customer’s requests, a mechanic’s jobs, or every request for an operator',
    access: roles,
    query: pageQuery.extend(historyFilter.shape),
    reply: page(serviceRequest),
  },
  'GET /request-counts': {
    summary: 'How many of the caller’s requests have each status',
    access: ['customer', 'mechanic'],
    query: historyFilter.omit({ status: true }),
    reply: historyCounts,
  },
});
