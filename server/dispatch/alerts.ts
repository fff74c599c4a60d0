import { sql, type SQL } from 'drizzle-orm';
import { alertKinds, type AlertKind } from '@shared/rules/dispatch';
import { iso, MINUTE_MS } from '@shared/rules/india-time';

const EXPIRING_MIN = 15;
const SILENT_MIN = 2;
const UNACKNOWLEDGED_MIN = 2;
const WAITING_MIN = { priority: 5, standard: 10 };
/** A job is well past its ETA after half as long again, plus these minutes. */
const OVERDUE_SLACK_MIN = 5;
const ASSUMED_ETA_MIN = 40;

const lastStepAt = sql`(select max(at) from status_events where request_id = r.id)`;

/** The alerts of the request `r`, as an array. They follow from its state and the clock, so none is stored. */
export function alertsSql(now: number): SQL {
  const ago = (minutes: number): SQL => sql`${iso(now - minutes * MINUTE_MS)}::timestamptz`;
  const conditions: Record<AlertKind, SQL> = {
    expiring: sql`r.status = 'requested' and r.expires_at <= ${ago(-EXPIRING_MIN)}`,
    silent: sql`r.status = 'en_route'
      and greatest(${lastStepAt}, (select last_seen from mechanics where profile_id = r.mechanic_id)) <= ${ago(SILENT_MIN)}`,
    overdue: sql`r.status in ('assigned', 'en_route')
      and ${lastStepAt} + coalesce(r.eta_min, ${ASSUMED_ETA_MIN}) * interval '90 seconds' <= ${ago(OVERDUE_SLACK_MIN)}`,
    unacknowledged: sql`r.status = 'assigned' and r.acknowledged_at is null and r.assigned_at <= ${ago(UNACKNOWLEDGED_MIN)}`,
    waiting_long: sql`r.status = 'requested'
      and r.created_at <= case when r.priority then ${ago(WAITING_MIN.priority)} else ${ago(WAITING_MIN.standard)} end`,
  };
  const cases = alertKinds.map((kind) => sql`case when ${conditions[kind]} then ${kind}::text end`);
  return sql`array_remove(array[${sql.join(cases, sql`, `)}], null)`;
}
