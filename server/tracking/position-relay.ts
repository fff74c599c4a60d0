import { and, gt, inArray } from 'drizzle-orm';
import { SECOND_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { mechanicSeen, positionOf, type Sighting } from '../mechanics/sightings';
import { mechanics } from '../mechanics/tables';
import { audiences, type Hub } from '../realtime/hub';

const OPERATORS_EVERY_MS = 3 * SECOND_MS;

/** Forwards fixes to this instance's sockets: at once to the waiting customer, in batches to operators. */
export function relayPositions({ db, bus, hub, chores, clock }: Core & { hub: Hub }): void {
  let moved = new Map<string, Sighting>();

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
    const batch = moved;
    moved = new Map();
    const rows = await db
      .select({ id: mechanics.profileId })
      .from(mechanics)
      .where(
        and(inArray(mechanics.profileId, [...batch.keys()]), gt(mechanics.dutyEndsAt, new Date(clock.now()))),
      );
    const onDuty = new Set(rows.map(({ id }) => id));
    const items = [...batch.values()]
      .filter(({ mechanicId, heading }) => heading !== null || onDuty.has(mechanicId))
      .map((sighting) => ({ mechanicId: sighting.mechanicId, ...positionOf(sighting) }));
    if (items.length > 0)
      hub.peersOf(audiences.operators).forEach((peer) => peer.send({ type: 'mechanics.moved', items }));
  });
}
