import { and, eq, inArray, isNotNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../core/database/driver';
import { serviceRequests as requests, statusEvents as events } from '../requests/tables';

/** About a kilometre: enough for demand figures, and too coarse to find a house. */
const blurred = (degrees: SQLWrapper): SQL => sql`round(${degrees}::numeric, 2)`;

export const involving = (profileId: string): SQL | undefined =>
  or(eq(requests.customerId, profileId), eq(requests.mechanicId, profileId));

/** Takes from past requests all that could name the person, and keeps what the service's figures need. */
export async function anonymiseRequests(tx: Db, profileId: string): Promise<void> {
  // Reasons are free text, and staff write names and places in them.
  const theirs = inArray(
    events.requestId,
    tx.select({ id: requests.id }).from(requests).where(involving(profileId)),
  );
  const byOrAbout = or(eq(events.actorId, profileId), eq(events.releasedMechanicId, profileId));
  for (const concerned of [theirs, byOrAbout]) {
    await tx
      .update(events)
      .set({ reason: null })
      .where(and(isNotNull(events.reason), concerned));
  }

  // Apps keep the highest version of a request, so a copy with the person in it must be outranked.
  await tx
    .update(requests)
    .set({ version: sql`${requests.version} + 1` })
    .where(involving(profileId));
  await tx
    .update(requests)
    .set({
      // Left to their foreign keys, clearing one would re-check the other against a row that is already gone.
      customerId: null,
      vehicleId: null,
      vehicle: sql`${requests.vehicle} || '{"regNo": ""}'`,
      description: '',
      address: '',
      landmark: null,
      lat: blurred(requests.lat),
      lng: blurred(requests.lng),
      idempotencyKey: null,
      bodyFingerprint: null,
    })
    .where(eq(requests.customerId, profileId));
}
