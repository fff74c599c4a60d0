import { buildGraph } from './build-graph';
import { indexStreets } from './index-streets';
import { readStreets, RoadsImportError } from './read-extract';
import { publishDraft, remove, startDraft, writeStreetTable } from './roads-folder';
import { loadValhalla } from './valhalla';

export interface ImportedRoads {
  version: string;
  streets: number;
  /** False where Valhalla is not installed: maps and addresses gain streets, and ETAs keep the fallback. */
  routable: boolean;
}

/** Builds a new version of the roads beside the one in use. A failure leaves the folder as it was. */
export async function importRoads(
  file: string,
  roadsDir: string,
  onProgress: (step: string) => void,
): Promise<ImportedRoads> {
  onProgress('Reading streets and their names');
  const table = indexStreets(await readStreets(file));
  const streets = table.layers.reduce((sum, layer) => sum + layer.paths.length, 0);
  if (streets === 0) throw new RoadsImportError(`${file} holds no drivable roads.`);

  const routable = (await loadValhalla()) !== undefined;
  const draft = await startDraft(roadsDir);
  try {
    await writeStreetTable(draft, table);
    if (routable) await buildGraph(file, draft, onProgress);
    else
      onProgress('Valhalla is not installed here, so there is no road graph and ETAs stay rough estimates');
    return { version: await publishDraft(roadsDir, draft), streets, routable };
  } finally {
    await remove(draft);
  }
}
