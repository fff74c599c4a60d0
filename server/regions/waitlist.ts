import { and, avg, between, countDistinct, desc, eq, notInArray } from 'drizzle-orm';
import type { DemandSpot } from '@shared/api/coverage';
import type { Page, PageQuery } from '@shared/api/fields';
import { phrases } from '@shared/phrase';
import { distanceM, type Point } from '@shared/rules/geo';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { conflict, found } from '../core/errors';
import type { Area } from '../coverage/area';
import type { Coverage } from '../coverage/coverage';
import { waits } from './tables';

const texts = phrases({
  covered: {
    en: 'This place is covered now, so you can ask for help here.',
    mr: 'येथे आता सेवा उपलब्ध आहे, त्यामुळे तुम्ही मदत मागवू शकता.',
    hi: 'यहाँ अब सेवा उपलब्ध है, इसलिए आप मदद माँग सकते हैं।',
  },
});

const STEPS_PER_DEGREE = 100;
const SQUARES_PER_DEGREE = 4;
const TOWN_REACH_M = 20_000;
const WAITS_PER_USER = 10;

/** The corners of the grid's square around a point, nearest first. */
function cornersAround(point: Point): Point[] {
  const around = (degrees: number): number[] =>
    [Math.floor, Math.ceil].map((round) => round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);
  return around(point.lat)
    .flatMap((lat) => around(point.lng).map((lng) => ({ lat, lng })))
    .sort((a, b) => distanceM(point, a) - distanceM(point, b));
}

/** Stores a coarse point near the pin, and keeps each customer's latest few. */
export async function addWait(
  { db, coverage }: Core & { coverage: Coverage },
  userId: string,
  pin: Point,
): Promise<Point & { id: string }> {
  const { active, gazetteer } = coverage.atlas();
  if (active.at(pin)) throw conflict('already_covered', texts.covered);
  const corners = cornersAround(pin);
  const { lat, lng } = found(corners.find((corner) => !active.at(corner)) ?? corners[0]);
  const town = gazetteer.nearest({ lat, lng }, TOWN_REACH_M, ['town'])?.name ?? null;
  const square = town ? null : [lat, lng].map((degrees) => Math.floor(degrees * SQUARES_PER_DEGREE)).join();
  const besideDrawingId = active.at({ lat, lng })?.drawingId ?? null;
  const [wait] = await db
    .insert(waits)
    .values({ userId, lat, lng, town, square, besideDrawingId })
    .onConflictDoUpdate({ target: [waits.userId, waits.lat, waits.lng], set: { besideDrawingId } })
    .returning({ id: waits.id, lat: waits.lat, lng: waits.lng });
  const own = eq(waits.userId, userId);
  const latest = db
    .select({ id: waits.id })
    .from(waits)
    .where(own)
    .orderBy(desc(waits.seq))
    .limit(WAITS_PER_USER);
  await db.delete(waits).where(and(own, notInArray(waits.id, latest)));
  return found(wait);
}

export async function removeWait({ db }: Core, userId: string, id: string): Promise<void> {
  const isOwn = and(eq(waits.id, id), eq(waits.userId, userId));
  found((await db.delete(waits).where(isOwn).returning({ id: waits.id }))[0]);
}

export async function countWaitingIn({ db }: Core, area: Area): Promise<number> {
  const { west, south, east, north } = area.box;
  const rows = await db
    .select({ userId: waits.userId, lat: waits.lat, lng: waits.lng })
    .from(waits)
    .where(and(between(waits.lat, south, north), between(waits.lng, west, east)));
  return new Set(rows.filter((row) => area.contains(row)).map(({ userId }) => userId)).size;
}

export async function readDemand({ db }: Core, query: PageQuery): Promise<Page<DemandSpot>> {
  const people = countDistinct(waits.userId);
  const spots = await db
    .select({
      name: waits.town,
      people,
      lat: avg(waits.lat).mapWith(Number),
      lng: avg(waits.lng).mapWith(Number),
    })
    .from(waits)
    .groupBy(waits.town, waits.square)
    .orderBy(desc(people), waits.town, waits.square)
    .offset(offsetOf(query))
    .limit(query.limit + 1);
  return pageByOffset(spots, query);
}
