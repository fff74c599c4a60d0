import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { GRACE_MS } from '@shared/rules/plan';

/** Whether a user's subscription is active or in grace at `now`. */
export const hasPriority = (userId: SQLWrapper | string, now: SQLWrapper | Date): SQL<boolean> => sql`exists (
  select from subscriptions
  where user_id = ${userId} and renews_at > ${now}::timestamptz - interval '${sql.raw(String(GRACE_MS))} milliseconds'
)`;
