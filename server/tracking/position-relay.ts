import { and, inArray } from 'drizzle-orm';
import { SECOND_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { isOnDutySql } from '../mechanics/duty';
import { mechanicSeen, positionOf, type Sighting } from '../mechanics/sightings';
import { mechanics } from '../mechanics/tables';
import { audiences, type Hub } from '../realtime/hub';

const OPERATORS_EVERY_MS = 3 * SECOND_MS;
/** About 60 KB. A larger fleet takes turns, so that it cannot flood an operator's phone. */
export const MOST_MOVED = 500;

/** Forwards fixes to this instance's sockets: at once to the waiting customer, in batches to operators. */
export function relayPositions({ db, bus, hub, chores, clock }: Core & { hub: Hub }): void {
  const moved = new Map<string, Sighting>();

  bus.subscribe(mechanicSeen, (sighting) => {
    if (hub.peersOf(audiences.operators).size > 0) moved.set(sighting.mechanicId, sighting);
    if (!sighting.heading) return;
    const { requestId, customerId, etaMin, etaSource } = sighting.heading;
    for (const peer of hub.peersOf(customerId)) {
      peer.send({ type: 'mechanic.position', requestId, ...positionOf(sighting), etaMin, etaSource });
    }
  });

  // Operators see only those who are en route or on duty.
  chores.every('show operators who moved', OPERATORS_EVERY_MS, async () => {
    if (moved.size === 0) return;
    const batch = [...moved.values()].slice(0, MOST_MOVED);
    const ids = batch.map(({ mechanicId }) => mechanicId);
    for (const id of ids) moved.delete(id);
    const rows = await db
      .select({ id: mechanics.profileId })
      .from(mechanics)
      .where(and(inArray(mechanics.profileId, ids), isOnDutySql(clock.now())));
    const onDuty = new Set(rows.map(({ id }) => id));
    const items = batch
      .filter(({ mechanicId, heading }) => heading !== null || onDuty.has(mechanicId))
      .map((sighting) => ({ mechanicId: sighting.mechanicId, ...positionOf(sighting) }));
    if (items.length > 0)
      hub.peersOf(audiences.operators).forEach((peer) => peer.send({ type: 'mechanics.moved', items }));
  });
}
