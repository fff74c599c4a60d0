import { sql, type SQL } from 'drizzle-orm';
import type { Figures } from '@shared/api/dispatch';
import { nextClosing, nextOpening } from '@shared/rules/hours';
import { HOUR_MS, iso, startOfDay } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { rowsOf } from '../core/database/statement';
import { found } from '../core/errors';
import { inRegion } from '../coverage/tables';
import { madeToday } from './board';

const noEndings: Figures['endings'] = {
  fixed: 0,
  needs_tow: 0,
  not_fixed: 0,
  customer_absent: 0,
  cancelled: 0,
  expired: 0,
  open: 0,
};

function spreadOf(duration: SQL): SQL {
  const minutes = sql`abs(extract(epoch from ${duration}))::float8 / 60`;
  const at = (share: number): SQL =>
    sql`round((percentile_cont(${share}::float8) within group (order by ${minutes}))::numeric, 1)`;
  return sql`json_build_object('count', count(${minutes}), 'medianMin', ${at(0.5)}, 'p90Min', ${at(0.9)})`;
}

/** The figures of the requests made today. */
export async function todaysFigures({ driver, clock }: Core, regionId: string | undefined): Promise<Figures> {
  const now = clock.now();
  const since = startOfDay(now);
  const [opens, closes] = [nextOpening(since), nextClosing(since)];
  const [row] = await rowsOf<Omit<Figures, 'since' | 'hours'> & { perHour: Record<string, number> | null }>(
    driver,
    sql`with today as (
          select r.created_at, steps.*,
            coalesce(outcome, case when status in ('cancelled', 'expired') then status else 'open' end) as ending
          from service_requests r, lateral (
            select min(at) filter (where status = 'assigned') as assigned, min(at) filter (where status = 'arrived') as arrived,
              (array_agg(at + e.eta_min * interval '1 minute' order by version desc) filter (where status = 'en_route'))[1] as promised
            from status_events e where request_id = r.id
          ) steps where ${madeToday(now)} and ${inRegion(regionId)}
        )
        select count(*)::int as requests, ${spreadOf(sql`assigned - created_at`)} as "toAssign",
          ${spreadOf(sql`arrived - created_at`)} as "toArrive", ${spreadOf(sql`arrived - promised`)} as "etaError",
          (select json_object_agg(ending, count) from (select ending, count(*) from today group by 1) counts) as endings,
          (select json_object_agg(nth, count) from (
            select floor(extract(epoch from created_at - ${iso(opens)}::timestamptz) / 3600)::int as nth, count(*) from today group by 1
          ) counts) as "perHour"
        from today`,
  );
  const { perHour, endings, ...spreads } = found(row);
  const hours = Array.from({ length: (closes - opens) / HOUR_MS }, (_, nth) => ({
    startsAt: iso(opens + nth * HOUR_MS),
    requests: perHour?.[nth] ?? 0,
  }));
  return { ...spreads, since: iso(since), endings: { ...noEndings, ...endings }, hours };
}
