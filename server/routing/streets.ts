import Flatbush from 'flatbush';
import { boxAround, type Box } from '@shared/rules/box';
import { distanceM, type Point } from '@shared/rules/geo';
import { progressAlong } from '@shared/rules/path';
import {
  searchKey,
  streetClasses,
  unpackPath,
  type NamedStreet,
  type Street,
  type StreetClass,
  type StreetTable,
} from './street-table';

export interface Streets {
  /** The nearest street that has a name. */
  nearest(point: Point, withinM: number): { name: string; distanceM: number } | undefined;
  /** Names that start with what was typed come before those that only hold its words; then the nearest. */
  search(typed: string, near: Point | undefined, limit: number): NamedStreet[];
  within(box: Box, classes: readonly StreetClass[]): Street[];
}

export function openStreets(table: StreetTable): Streets {
  const layers = table.layers.map((layer) => ({ ...layer, tree: Flatbush.from(layer.tree) }));

  const find = (box: Box, classes: readonly StreetClass[], namedOnly: boolean): Street[] =>
    layers
      .filter(({ streetClass }) => classes.includes(streetClass))
      .flatMap(({ streetClass, tree, names, paths }) =>
        tree
          .search(box.west, box.south, box.east, box.north, (row) => !namedOnly || names[row])
          .map((row) => ({ streetClass, name: names[row] ?? '', path: unpackPath(paths[row] ?? '') })),
      );

  return {
    within: (box, classes) => find(box, classes, false),

    nearest: (point, withinM) =>
      find(boxAround([point], withinM), streetClasses, true)
        .map(({ name, path }) => ({ name, distanceM: progressAlong(path, point).offPathM }))
        .filter((street) => street.distanceM <= withinM)
        .sort((a, b) => a.distanceM - b.distanceM)[0],

    search(typed, near, limit) {
      const wanted = searchKey(typed);
      const words = typed.split(/\s+/).map(searchKey);
      if (!wanted) return [];
      return table.places
        .filter(({ keys }) => keys.some((key) => words.every((word) => key.includes(word))))
        .map(({ name, point, keys }) => ({
          street: { name, point },
          rank: keys.some((key) => key.startsWith(wanted)) ? 0 : 1,
          awayM: near ? distanceM(near, point) : 0,
        }))
        .sort((a, b) => a.rank - b.rank || a.awayM - b.awayM)
        .slice(0, limit)
        .map(({ street }) => street);
    },
  };
}
