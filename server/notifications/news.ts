import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { openStatuses } from '@shared/rules/status';
import { constants } from '../core/database/columns';

// One that is older than the present assignment speaks of another mechanic's turn.
const isOfThisTurn = sql`r.assigned_at <= notifications.created_at`;
const isReadersJob = sql`r.mechanic_id = notifications.user_id and ${isOfThisTurn}`;
const hasNotAskedAgain = sql`not exists (
  select from service_requests where customer_id = r.customer_id and status in ${constants(openStatuses)})`;

const isStillTrue = sql`case notifications.kind
  when 'assigned' then r.status in ('assigned', 'en_route') and ${isOfThisTurn}
  when 'en_route' then r.status = 'en_route' and ${isOfThisTurn}
  when 'arrived' then r.status = 'arrived'
  when 'in_progress' then r.status = 'in_progress'
  when 'handed_back' then r.status = 'requested'
  when 'expired' then ${hasNotAskedAgain}
  when 'cancelled_by_team' then ${hasNotAskedAgain}
  when 'job_assigned' then r.status = 'assigned' and r.acknowledged_at is null and ${isReadersJob}
  when 'job_pin_moved' then r.status in ('assigned', 'en_route') and ${isReadersJob}
  when 'job_removed' then r.mechanic_id is distinct from notifications.user_id
  else true end`;

/** Whether a row of `notifications` is worth a late alert or a text: under an hour old, and still true. */
export const isNews = (now: SQLWrapper | string): SQL<boolean> => sql`(
  notifications.created_at > ${now}::timestamptz - interval '1 hour'
  and (notifications.request_id is null
    or exists (select from service_requests r where r.id = notifications.request_id and ${isStillTrue})))`;
