import { join } from 'node:path';
import type { RoadGraph } from './road-graph';
import { newestVersion, readStreetTable } from './roads-folder';
import { openStreets, type Streets } from './streets';
import { openValhalla } from './valhalla';

/** The imported roads in use. Each part is undefined until there are some, and changes with an import. */
export interface Roads {
  version(): string | undefined;
  streets(): Streets | undefined;
  graph(): RoadGraph | undefined;
  /** Takes up the folder's newest version. If that fails, the one in use stays. */
  refresh(): Promise<void>;
}

export function createRoads(roadsDir: string): Roads {
  let inUse: { version: string; streets: Streets; graph: RoadGraph | undefined } | undefined;
  let refreshing: Promise<void> | undefined;

  async function load(): Promise<void> {
    const version = await newestVersion(roadsDir);
    if (version === inUse?.version) return;
    inUse = version
      ? {
          version,
          streets: openStreets(await readStreetTable(join(roadsDir, version))),
          graph: await openValhalla(join(roadsDir, version)),
        }
      : undefined;
  }

  return {
    version: () => inUse?.version,
    streets: () => inUse?.streets,
    graph: () => inUse?.graph,
    refresh: () => (refreshing ??= load().finally(() => (refreshing = undefined))),
  };
}
