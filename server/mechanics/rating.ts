import { sql } from 'drizzle-orm';

/** To one decimal, or null before the first rating. For queries that join `mechanics` under its own name. */
export const averageRating = sql<
  number | null
>`round(rating_sum::numeric / nullif(rating_count, 0), 1)::float8`;
