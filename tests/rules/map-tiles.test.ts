import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPoint } from '@shared/map/projection';
import { TILE_PX, tilesInView, type Tile } from '@shared/map/tiles';
import { openPlaceNames, type Place } from '../../server/basemap/place-names';
import { drawTile } from '../../server/basemap/draw-tile';
import { widthOf } from '../../server/basemap/label';
import { palettes } from '../../server/basemap/palette';
import { indexStreets } from '../../server/routing/index-streets';
import { openStreets } from '../../server/routing/streets';
import { gridWays, junction } from '../support/grid-extract';

const streets = openStreets(
  indexStreets(
    gridWays().map(({ path, tags }) => ({
      path,
      name: tags.name!,
      aliases: [],
      streetClass: tags.highway === 'primary' ? 'main' : 'lane',
    })),
  ),
);
const middle = junction(10, 10);
const tileAt = (zoom: number): Tile =>
  tilesInView({ centre: middle, zoom }, { width: 0, height: 0 }, zoom)[0]!;
const draw = (tile: Tile, places: Place[] = []): string =>
  drawTile(tile, 'dark', openPlaceNames(places), streets);
const parse = (svg: string) =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(svg, 'image/svg+xml');
const namesOn = (svg: string) => [
  ...new Set([...parse(svg).getElementsByTagName('text')].map((t) => t.textContent)),
];

test('main roads show from afar, lanes closer, and their names closer still', () => {
  const { main, lane } = palettes.dark.streets;
  expect(draw(tileAt(11))).toContain(main.fill);
  expect(draw(tileAt(11))).not.toContain(lane.fill);
  expect(draw(tileAt(13))).toContain(lane.fill);
  expect(namesOn(draw(tileAt(13)))).toEqual([]);
  expect(namesOn(draw(tileAt(15)))).toContain('Row 10 Road');
  expect(namesOn(draw(tileAt(15)))).not.toContain('Row 9 Road');
  expect(namesOn(draw(tileAt(16))).join()).toMatch(/Row (9|11) Road/);
});

test('a name is text, whatever it holds', () => {
  const svg = draw(tileAt(13), [{ ...middle, rank: 1, name: '</text><script>a&b"\u0000\uffff' }]);
  expect(namesOn(svg)).toEqual(['</text><script>a&b"']);
  expect(parse(svg).getElementsByTagName('script')).toHaveLength(0);
});

test('a name on a tile’s edge is drawn by the tiles on both sides', () => {
  const tile = tileAt(13);
  const place = {
    ...toPoint({ x: tile.x * TILE_PX, y: (tile.y + 0.5) * TILE_PX }, 13),
    name: 'कोथरूड',
    rank: 1,
  };
  expect(namesOn(draw(tile, [place]))).toEqual(['कोथरूड']);
  expect(namesOn(draw({ ...tile, x: tile.x - 1 }, [place]))).toEqual(['कोथरूड']);
});

test('a locality wins its room from a ward', () => {
  const places = [
    { ...middle, name: 'Ward 7', rank: 2 },
    { ...middle, name: 'Deccan', rank: 1 },
  ];
  expect(
    openPlaceNames(places)
      .labelsOn(tileAt(14))
      .map(({ text }) => text),
  ).toEqual(['Deccan']);
});

test('of two towns that compete for room, the one with localities around it is named', () => {
  const places = [
    { ...junction(0, 70), name: 'Neighbouring town', rank: 0 },
    { ...middle, name: 'City', rank: 0 },
    { ...junction(9, 9), name: 'Deccan', rank: 1 },
  ];
  expect(namesOn(draw(tileAt(8), places))).toEqual(['City']);
});

test('no two place names overlap', () => {
  const step = fc.integer({ min: 0, max: 400 }).map((steps) => steps / 20);
  const place = fc
    .tuple(step, step, fc.stringMatching(/^[A-Za-z]{3,20}$/), fc.integer({ min: 0, max: 2 }))
    .map(([row, column, name, rank]) => ({ ...junction(row, column), name, rank }));
  fc.assert(
    fc.property(
      fc.array(place, { maxLength: 80, size: 'max' }),
      fc.constantFrom(12, 13, 14.5),
      (places, zoom) => {
        const labels = openPlaceNames(places).labelsOn(tileAt(zoom));
        return labels.every((a) =>
          labels.every(
            (b) =>
              a === b ||
              Math.abs(a.at.x - b.at.x) >= (widthOf(a) + widthOf(b)) / 2 ||
              Math.abs(a.at.y - b.at.y) >= (a.fontPx + b.fontPx) / 2,
          ),
        );
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});
