import { sql } from 'drizzle-orm';
import type { Core } from '../core/core';
import type { Coverage } from '../coverage/coverage';
import { insertDrafts, type Notifier } from '../notifications/notifier';
import { waits } from './tables';

/**
 * Notifies those whose place is now covered, once for each region. Deleting a wait and storing its
 * notification commit together, so any instance may run this at any time.
 */
export async function tellWaiting({
  db,
  coverage,
  notifier,
}: Core & { coverage: Coverage; notifier: Notifier }): Promise<void> {
  const { active } = coverage.atlas();
  const { lat, lng, besideDrawingId, userId } = waits;
  const places = await db.selectDistinct({ lat, lng, besideDrawingId }).from(waits);
  const reached = places.filter((place) => {
    const region = active.at(place);
    return region && region.drawingId !== place.besideDrawingId;
  });
  if (reached.length === 0) return;

  const drafts = await db.transaction(async (tx) => {
    const claimed = await tx
      .delete(waits)
      .where(
        sql`exists (
          select from json_to_recordset(${JSON.stringify(reached)}::text::json)
            as reached (lat float8, lng float8, "besideDrawingId" uuid)
          where reached.lat = ${lat} and reached.lng = ${lng}
            and reached."besideDrawingId" is not distinct from ${besideDrawingId})`,
      )
      .returning({ userId, lat, lng });
    const notices = new Map(
      claimed.map((wait) => {
        const regionName = active.at(wait)?.name;
        return [`${wait.userId} ${regionName}`, { userId: wait.userId, params: { regionName } }];
      }),
    );
    const made = [...notices.values()].map((notice) =>
      notifier.draft({ ...notice, kind: 'coverage_arrived' }),
    );
    await tx.execute(insertDrafts(JSON.stringify(made)));
    return made;
  });
  notifier.announce(drafts);
}
