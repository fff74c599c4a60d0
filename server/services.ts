import { createSessions, type Sessions } from './auth/sessions';
import type { Core } from './core/core';
import { openCoverage, type Coverage } from './coverage/coverage';
import { openSightings, type Sightings } from './mechanics/sightings';
import { createNotifier, type Notifier } from './notifications/notifier';
import { createHub, type Hub } from './realtime/hub';
import { createLifecycle, type Lifecycle } from './requests/lifecycle';
import { createReader, type RequestReader } from './requests/reader';
import { createRoads, type Roads } from './routing/roads';
import { openTravel, type Travel } from './routing/travel';

/** What features lend each other. Each feature names the few that it needs. */
export interface Services extends Core {
  sessions: Sessions;
  hub: Hub;
  notifier: Notifier;
  roads: Roads;
  coverage: Coverage;
  travel: Travel;
  sightings: Sightings;
  reader: RequestReader;
  lifecycle: Lifecycle;
}

/** Each layer may use those above it. `travel` replaces the router. */
export async function openServices(core: Core, replacements: { travel?: Travel }): Promise<Services> {
  const base = {
    ...core,
    sessions: await createSessions(core),
    hub: createHub(core),
    roads: createRoads(core.config.roadsFolder),
  };
  const places = {
    ...base,
    notifier: createNotifier(base),
    coverage: await openCoverage(base),
    travel: replacements.travel ?? (await openTravel(base)),
    sightings: await openSightings(base),
  };
  const reading = { ...places, reader: createReader(places) };
  return { ...reading, lifecycle: createLifecycle(reading) };
}
