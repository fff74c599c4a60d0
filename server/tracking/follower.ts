import { sql } from 'drizzle-orm';
import { isStale, supersedes, type Fix } from '@shared/rules/fix';
import { SECOND_MS } from '@shared/rules/india-time';
import { eventsMissed } from '../core/bus';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import type { Sightings } from '../mechanics/sightings';
import type { Heading } from '../mechanics/tables';
import type { Hub } from '../realtime/hub';
import { requestChanged } from '../requests/changes';
import type { Travel } from '../routing/travel';
import { headingByProgress, headingOf, type Trip } from './trip';

const CLOCK_SLACK_MS = 5 * SECOND_MS;
const FORGET_EVERY_MS = 600 * SECOND_MS;

/** A mechanic who sends fixes to this instance. */
interface Followed {
  mechanicId: string;
  fix: Fix;
  /** The fix was dated in the future, so its time says nothing of the order. */
  isMisdated: boolean;
  trip?: Trip;
  /** Their jobs have changed since `trip` was read. */
  isOutdated: boolean;
  /** Set while the database or the router is being asked; newer fixes wait their turn in `fix`. */
  catchingUp?: Promise<void>;
}

/** Turns mechanics' fixes into sightings with an ETA. The usual fix touches neither database nor router. */
export function followMechanics(needs: Core & { hub: Hub; sightings: Sightings; travel: Travel }): void {
  const { driver, bus, hub, clock, chores, sightings, travel } = needs;
  const followed = new Map<string, Followed>();
  const findTrip = prepare<{ mechanicId: string }, Trip>(
    driver,
    'find_trip',
    sql`select id as "requestId", customer_id as "customerId", region_id as "regionId", lat, lng
        from service_requests where mechanic_id = ${sql.placeholder('mechanicId')} and status = 'en_route'`,
  );

  /** Null when they are heading nowhere; undefined when that takes a query or a route to tell. */
  function knownHeading({ trip, fix, isOutdated }: Followed): Heading | null | undefined {
    if (isOutdated) return undefined;
    if (!trip) return null;
    return travel.hasRoads() ? headingByProgress(trip, fix, clock.now()) : headingOf(trip, fix);
  }

  async function readTrip(mechanic: Followed): Promise<void> {
    mechanic.isOutdated = false;
    const [trip] = await findTrip(mechanic).catch((error: unknown) => {
      mechanic.isOutdated = true;
      throw error;
    });
    const held = mechanic.trip;
    const isSame =
      trip && held && trip.requestId === held.requestId && trip.lat === held.lat && trip.lng === held.lng;
    if (!isSame) mechanic.trip = trip;
  }

  async function reroute(trip: Trip, fix: Fix): Promise<Heading> {
    const { requestId, regionId, route: earlier } = trip;
    const journey = await travel.journey(fix, trip, regionId);
    trip.route = { ...journey, foundAt: clock.now() };
    if (journey.source === 'fallback') return headingOf(trip, fix);
    if (earlier?.source !== 'road' && !isStale(fix.at, clock.now())) {
      chores.inBackground('begin trip', travel.trips.begin({ requestId, regionId, journey, at: fix.at }));
    }
    return headingOf(trip, fix, journey.seconds);
  }

  async function catchUp(mechanic: Followed): Promise<void> {
    for (;;) {
      while (mechanic.isOutdated) await readTrip(mechanic);
      const { mechanicId, fix, trip } = mechanic;
      const heading = knownHeading(mechanic) ?? (trip ? await reroute(trip, fix) : null);
      if (mechanic.isOutdated) continue;
      sightings.record({ mechanicId, ...fix, heading });
      if (mechanic.fix === fix) return;
    }
  }

  function report(mechanic: Followed): Promise<void> | undefined {
    if (mechanic.catchingUp) return undefined;
    const heading = knownHeading(mechanic);
    if (heading === undefined)
      return (mechanic.catchingUp = catchUp(mechanic).finally(() => (mechanic.catchingUp = undefined)));
    sightings.record({ mechanicId: mechanic.mechanicId, ...mechanic.fix, heading });
    return undefined;
  }

  hub.on('position', ({ profile: { id: mechanicId, role } }, { lat, lng, accuracyM, at }) => {
    if (role !== 'mechanic') return undefined;
    const now = clock.now();
    const datedAt = Date.parse(at);
    const known = followed.get(mechanicId);
    const held = known?.catchingUp ? known.fix : sightings.latest(mechanicId);
    const fix = { lat, lng, accuracyM: accuracyM ?? 0, at: Math.min(datedAt, now) };
    if (held && known?.isMisdated && !isStale(fix.at, now)) fix.at = Math.max(fix.at, held.at);
    // A held fix lies in the future only after the demo's clock has gone back.
    if (!supersedes(fix, held && held.at <= now + CLOCK_SLACK_MS ? held : undefined)) return undefined;
    const mechanic = known ?? { mechanicId, fix, isMisdated: false, isOutdated: true };
    mechanic.fix = fix;
    mechanic.isMisdated = datedAt > now;
    if (!known) followed.set(mechanicId, mechanic);
    return report(mechanic);
  });

  bus.subscribe(requestChanged, ({ id, status, mechanicId, releasedMechanicId }) => {
    for (const changedId of [mechanicId, releasedMechanicId]) {
      const mechanic = changedId ? followed.get(changedId) : undefined;
      if (!mechanic) continue;
      mechanic.isOutdated = true;
      // A corrected pin changes the ETA without waiting for the next fix.
      const isPinMove = status === 'en_route' && mechanic.trip?.requestId === id;
      const reporting =
        isPinMove && mechanic.fix.at === sightings.latest(mechanic.mechanicId)?.at && report(mechanic);
      if (reporting) chores.inBackground('follow a moved pin', reporting);
    }
  });
  bus.subscribe(eventsMissed, () => followed.forEach((mechanic) => (mechanic.isOutdated = true)));
  chores.every('forget mechanics who left', FORGET_EVERY_MS, async () => {
    for (const mechanicId of followed.keys())
      if (hub.peersOf(mechanicId).size === 0) followed.delete(mechanicId);
  });
}
