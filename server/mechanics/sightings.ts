import { isNotNull, sql } from 'drizzle-orm';
import type { Position } from '@shared/api/requests';
import type { Fix } from '@shared/rules/fix';
import { iso, MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import { busTopic, eventsMissed } from '../core/bus';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import { mechanics, type Heading } from './tables';

const SAVE_EVERY_MS = 5 * SECOND_MS;
const USEFUL_FOR_MS = 15 * MINUTE_MS;

export interface Sighting extends Fix {
  mechanicId: string;
  heading: Heading | null;
}

export const mechanicSeen = busTopic<Sighting>('mechanic-seen');

/** Each mechanic's latest fix. Every instance holds them in memory; they reach the database in batches. */
export interface Sightings {
  latest: (mechanicId: string) => Sighting | undefined;
  /** The latest, if it is young enough to estimate a trip from. */
  recent: (mechanicId: string) => Sighting | undefined;
  record: (sighting: Sighting) => void;
}

export const positionOf = ({ lat, lng, at }: Fix): Position => ({ lat, lng, at: iso(at) });

export async function openSightings({ db, driver, bus, chores, clock, onClose }: Core): Promise<Sightings> {
  const held = new Map<string, Sighting>();
  let unsaved = new Map<string, Sighting>();
  const update = prepare<{ batch: string }, never>(
    driver,
    'save_sightings',
    sql`update mechanics set last_lat = lat, last_lng = lng, last_accuracy_m = "accuracyM",
          last_seen = to_timestamp(at / 1000), last_heading = heading
        from json_to_recordset(${sql.placeholder('batch')}::text::json)
          as seen ("mechanicId" uuid, lat float8, lng float8, "accuracyM" float8, at float8, heading jsonb)
        where profile_id = "mechanicId"`,
  );

  async function save(): Promise<void> {
    const batch = [...unsaved.values()];
    unsaved = new Map();
    if (batch.length > 0) await update({ batch: JSON.stringify(batch) });
  }

  async function load(): Promise<void> {
    for (const row of await db.select().from(mechanics).where(isNotNull(mechanics.lastSeen))) {
      const { profileId: mechanicId, lastLat: lat, lastLng: lng, lastHeading: heading } = row;
      const at = row.lastSeen?.getTime() ?? 0;
      if (lat === null || lng === null || at <= (held.get(mechanicId)?.at ?? 0)) continue;
      held.set(mechanicId, { mechanicId, lat, lng, accuracyM: row.lastAccuracyM ?? 0, at, heading });
    }
  }

  bus.subscribe(mechanicSeen, (sighting) => held.set(sighting.mechanicId, sighting));
  bus.subscribe(eventsMissed, () => chores.inBackground('load positions', load()));
  chores.every('save positions', SAVE_EVERY_MS, save);
  onClose(() => save().catch(() => undefined));
  await load();

  return {
    latest: (mechanicId) => held.get(mechanicId),
    recent(mechanicId) {
      const sighting = held.get(mechanicId);
      return sighting && clock.now() - sighting.at <= USEFUL_FOR_MS ? sighting : undefined;
    },
    record(sighting) {
      unsaved.set(sighting.mechanicId, sighting);
      bus.publish(mechanicSeen, sighting, sighting.mechanicId);
    },
  };
}
