import Flatbush from 'flatbush';
import { boxAround, type Box } from '@shared/rules/box';
import { distanceM } from '@shared/rules/geo';
import type { ExtractStreet } from './read-extract';
import { packPath, searchKey, streetClasses, type StreetTable } from './street-table';

/** Stretches of one name that lie closer than this are one search result. */
const NEIGHBOURHOOD_M = 3000;

function treeOf(boxes: readonly Box[]): ArrayBufferLike {
  const tree = new Flatbush(boxes.length, 16, Float32Array);
  for (const { west, south, east, north } of boxes) tree.add(west, south, east, north);
  tree.finish();
  return tree.data;
}

export function indexStreets(streets: Iterable<ExtractStreet>): StreetTable {
  const layers = streetClasses.map((streetClass) => ({
    streetClass,
    boxes: [] as Box[],
    names: [] as string[],
    paths: [] as string[],
  }));
  const placesByKey = new Map<string, StreetTable['places']>();

  for (const { streetClass, name, aliases, path } of streets) {
    const layer = layers[streetClasses.indexOf(streetClass)];
    layer?.boxes.push(boxAround(path));
    layer?.names.push(name);
    layer?.paths.push(packPath(path));

    const key = searchKey(name);
    const point = path[path.length >> 1];
    if (!key || !point) continue;
    const namesakes = placesByKey.get(key) ?? [];
    placesByKey.set(key, namesakes);
    const keys = [key, ...aliases.map(searchKey)];
    const known = namesakes.find((place) => distanceM(place.point, point) < NEIGHBOURHOOD_M);
    if (known) known.keys = [...new Set([...known.keys, ...keys])];
    else namesakes.push({ name, point, keys });
  }

  return {
    layers: layers
      .filter(({ boxes }) => boxes.length > 0)
      .map(({ boxes, ...layer }) => ({ ...layer, tree: treeOf(boxes) })),
    places: [...placesByKey.values()].flat(),
  };
}
