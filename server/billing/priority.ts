import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const GRACE_DAYS = 3;

/** Whether a user's subscription is active or in grace at `now`. */
export const hasPriority = (userId: SQLWrapper | string, now: SQLWrapper | Date): SQL<boolean> => sql`exists (
  select from subscriptions
  where user_id = ${userId} and renews_at > ${now}::timestamptz - interval '${sql.raw(String(GRACE_DAYS * 24))} hours'
)`;
