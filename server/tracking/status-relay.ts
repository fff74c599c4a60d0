import type { Core } from '../core/core';
import { audiences, type Hub } from '../realtime/hub';
import { requestChanged } from '../requests/changes';

const QUEUE_HINT_MS = 250;

/** Tells this instance's sockets of each change to a request. */
export function relayStatuses({ bus, hub }: Core & { hub: Hub }): void {
  let hinting: NodeJS.Timeout | undefined;

  function hintOperators(): void {
    hinting = undefined;
    for (const peer of hub.peersOf(audiences.operators)) peer.send({ type: 'queue.changed' });
  }

  bus.subscribe(
    requestChanged,
    ({ id: requestId, status, etaMin, at, version, customerId, mechanicId, releasedMechanicId }) => {
      const message = { type: 'request.status', requestId, status, etaMin, at, version } as const;
      for (const userId of [customerId, mechanicId])
        if (userId) hub.peersOf(userId).forEach((peer) => peer.send(message));
      if (releasedMechanicId) {
        hub
          .peersOf(releasedMechanicId)
          .forEach((peer) => peer.send({ ...message, status: 'requested', etaMin: null }));
      }
      hinting ??= setTimeout(hintOperators, QUEUE_HINT_MS).unref();
    },
  );
}
