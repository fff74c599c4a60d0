import { z } from 'zod';
import { instant } from './fields';
import { routeTable } from './route';

const service = z.object({
  now: instant,
  open: z.boolean(),
  opensAt: instant.describe('The next opening'),
  closesAt: instant.describe('The next closing'),
  supportPhone: z.string(),
  demo: z
    .object({ clockMoved: z.boolean() })
    .nullable()
    .describe('Set in the demo, where the code is 123456 and the clock may have been moved to an open hour'),
});
export type Service = z.output<typeof service>;

export const serviceRoutes = routeTable({
  'GET /health': {
    summary: '200 only when the database answers',
    access: 'public',
    reply: z.object({ ok: z.literal(true) }),
  },
  'GET /service': { summary: 'The server’s time and the service hours', access: 'public', reply: service },
});
