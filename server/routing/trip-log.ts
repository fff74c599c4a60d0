import { and, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { DAY_MS } from '@shared/rules/india-time';
import type { Db } from '../core/database/driver';
import { dayPartOf, learnPace, type Pace } from './pace';
import { trips } from './tables';

/** On a shorter trip, parking and finding the customer outweigh the driving. */
const SHORTEST_SECONDS = 180;
/** For each region and part of the day, so that the pace follows the seasons and roadworks. */
const TRIPS_KEPT = 100;

interface Departure {
  requestId: string;
  regionId: string;
  journey: { uncorrectedSeconds: number };
  at: number;
}

export interface TripLog {
  /** Keeps a request's first prediction. */
  begin: (departure: Departure) => Promise<void>;
  finish: (requestId: string, at: number) => Promise<void>;
  /** Forgets an unfinished trip. */
  drop: (requestId: string) => Promise<void>;
}

const isUnfinished = isNull(trips.actualSeconds);

export const createTripLog = (db: Db): TripLog => ({
  async begin({ requestId, regionId, journey, at }) {
    const predictedSeconds = Math.round(journey.uncorrectedSeconds);
    if (predictedSeconds < SHORTEST_SECONDS) return;
    await db
      .insert(trips)
      .values({ requestId, regionId, dayPart: dayPartOf(at), startedAt: new Date(at), predictedSeconds })
      .onConflictDoNothing();
  },

  async finish(requestId, at) {
    await db
      .update(trips)
      .set({ actualSeconds: sql`ceil(${at / 1000}::numeric - extract(epoch from ${trips.startedAt}))` })
      .where(and(eq(trips.requestId, requestId), isUnfinished, lt(trips.startedAt, new Date(at))));
  },

  async drop(requestId) {
    await db.delete(trips).where(and(eq(trips.requestId, requestId), isUnfinished));
  },
});

/** Prunes the log, and learns from what is left. */
export async function relearnPace(db: Db, now: number): Promise<Pace> {
  await db.delete(trips).where(and(isUnfinished, lt(trips.startedAt, new Date(now - DAY_MS))));
  await db.execute(sql`
    delete from trips using (
      select request_id, row_number() over (partition by region_id, day_part order by started_at desc) as age
      from trips where actual_seconds is not null
    ) ranked where ranked.request_id = trips.request_id and age > ${TRIPS_KEPT}`);
  const samples = await db
    .select({
      regionId: trips.regionId,
      dayPart: trips.dayPart,
      ratios: sql<number[]>`array_agg(${trips.actualSeconds}::real / ${trips.predictedSeconds})`,
    })
    .from(trips)
    .where(isNotNull(trips.actualSeconds))
    .groupBy(trips.regionId, trips.dayPart);
  return learnPace(samples);
}
