import { sql } from 'drizzle-orm';
import type { Service, serviceRoutes } from '@shared/api/service';
import { isServiceOpen, nextClosing, nextOpening } from '@shared/rules/hours';
import { iso } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import type { Handlers } from '../core/http/handlers';

export const serviceFeature = ({
  db,
  clock,
  config,
  demo,
}: Core & { demo?: Service['demo'] }): Handlers<typeof serviceRoutes> => ({
  async 'GET /health'() {
    await db.execute(sql`select 1`);
    return { ok: true };
  },

  'GET /service'() {
    const now = clock.now();
    return {
      now: iso(now),
      open: isServiceOpen(now),
      opensAt: iso(nextOpening(now)),
      closesAt: iso(nextClosing(now)),
      supportPhone: config.supportPhone,
      demo: demo ?? null,
    };
  },
});
