import { createHash } from 'node:crypto';
import type { Point } from '@shared/rules/geo';
import { SECOND_MS } from '@shared/rules/india-time';
import { busTopic, eventsMissed } from '../core/bus';
import type { Core } from '../core/core';
import { audiences, type Hub } from '../realtime/hub';
import { Gazetteer } from './gazetteer';
import { regionLoader, type LoadedRegion } from './load-regions';
import { RegionIndex } from './region-index';
import { seedRegions } from './seed';

/** The regions and localities at one moment. */
export interface Atlas {
  /** The same on every instance that holds the same regions. */
  version: string;
  /** Newest first. */
  regions: readonly LoadedRegion[];
  active: RegionIndex<LoadedRegion>;
  all: RegionIndex<LoadedRegion>;
  gazetteer: Gazetteer;
}

/** Every instance answers from memory. */
export interface Coverage {
  /** The active region that holds a point; the smallest, if several do. */
  regionAt: (point: Point) => { id: string; name: string } | undefined;
  atlas: () => Atlas;
  /** Call after a committed change. Resolves once this instance has it; the others follow within moments. */
  changed: () => Promise<void>;
}

const regionsChanged = busTopic('regions-changed');
/** The bus loses an event whose sender dies just after its commit. */
const RECHECK_MS = 30 * SECOND_MS;

const versionOf = (regions: readonly LoadedRegion[]): string =>
  createHash('sha256')
    .update(JSON.stringify(regions.map(({ drawingId, name, active }) => [drawingId, name, active])))
    .digest('hex');

const atlasOf = (regions: readonly LoadedRegion[]): Atlas => ({
  version: versionOf(regions),
  regions,
  active: new RegionIndex(regions.filter(({ active }) => active)),
  all: new RegionIndex(regions),
  gazetteer: new Gazetteer(regions.map(({ wardEntries }) => wardEntries)),
});

export async function openCoverage(needs: Core & { hub: Hub }): Promise<Coverage> {
  const { bus, chores, hub } = needs;
  const load = regionLoader(needs);
  await seedRegions(needs);
  let atlas = atlasOf(await load([]));
  let latest = Promise.resolve();

  async function takeUpChanges(): Promise<void> {
    const regions = await load(atlas.regions);
    if (versionOf(regions) === atlas.version) return;
    atlas = atlasOf(regions);
    // Each instance tells its own sockets, so that no app asks before the answer has changed.
    for (const peer of hub.peersOf(audiences.everyone)) peer.send({ type: 'changed', topic: 'regions' });
  }
  const reload = (): Promise<void> => (latest = latest.then(takeUpChanges, takeUpChanges));

  for (const topic of [regionsChanged, eventsMissed])
    bus.subscribe(topic, () => chores.inBackground('regions', reload()));
  chores.every('regions', RECHECK_MS, reload);

  return {
    regionAt: (point) => atlas.active.at(point),
    atlas: () => atlas,
    changed() {
      bus.publish(regionsChanged, null);
      return latest;
    },
  };
}
