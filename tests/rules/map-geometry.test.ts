import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fromSteps, toSteps } from '@shared/map/path-steps';
import { fitCamera, fromScreen, isWithin, toScreen, zoomedBy } from '@shared/map/projection';
import { pathData } from '@shared/map/tile-svg';
import { nearestTileZoom, onTile, TILE_PX, tilesInView } from '@shared/map/tiles';
import { distanceM } from '@shared/rules/geo';

const seeded = { seed: 3, numRuns: 200 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(16, 21), lng: between(73, 79) });
const size = fc.record({ width: between(280, 1400), height: between(180, 900) });
const camera = fc.record({ centre: point, zoom: between(5, 17) });

describe('the projection', () => {
  test('a fitted view shows every point, clear of its edges', () => {
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), size, (points, view) => {
        const fitted = fitCamera(points, view);
        return points.every((each) => isWithin(toScreen(each, fitted, view), view, -40));
      }),
      seeded,
    );
  });

  test('one point is fitted at street zoom', () => {
    expect(fitCamera([{ lat: 18.52, lng: 73.85 }], { width: 328, height: 260 }).zoom).toBe(15);
  });

  test('zooming keeps the place under the pointer still', () => {
    fc.assert(
      fc.property(camera, size, between(-1, 1), (before, view, change) => {
        const place = fromScreen({ x: view.width / 2 + 90, y: view.height / 2 - 50 }, before, view);
        const after = toScreen(place, zoomedBy(before, change, { x: 90, y: -50 }), view);
        expect(after.x).toBeCloseTo(view.width / 2 + 90, 3);
        expect(after.y).toBeCloseTo(view.height / 2 - 50, 3);
      }),
      seeded,
    );
  });

  test('the tiles of a view cover its corners', () => {
    fc.assert(
      fc.property(camera, size, (looking, view) => {
        const tiles = tilesInView(looking, view, nearestTileZoom(looking.zoom));
        return [1, view.width - 1].every((x) =>
          [1, view.height - 1].every((y) => {
            const corner = fromScreen({ x, y }, looking, view);
            return tiles.some((tile) => isWithin(onTile(corner, tile), { width: TILE_PX, height: TILE_PX }));
          }),
        );
      }),
      seeded,
    );
  });
});

describe('path data', () => {
  const pixels = (...pairs: [number, number][]) => pairs.map(([x, y]) => ({ x, y }));

  test('a line beside the tile is left out, and one across it is kept', () => {
    expect(pathData(pixels([-90, 0], [-50, 400]))).toBe('');
    expect(pathData(pixels([-90, 10], [900, 10]))).toBe('M-90 10l990 0');
  });

  test('a ring around the whole tile keeps its corners, so the tile is still filled', () => {
    const ring = pixels([-99, -99], [200, -120], [999, -99], [999, 999], [-99, 999], [-99, -99]);
    expect(pathData(ring)).toBe('M-99 -99l1098 0l0 1098l-1098 0l0 -1098');
  });
});

test('a route survives the wire to within a metre, however long', () => {
  fc.assert(
    fc.property(fc.array(point, { maxLength: 300 }), (path) => {
      const back = fromSteps(toSteps(path));
      return back.length === path.length && back.every((each, index) => distanceM(each, path[index]!) < 1);
    }),
    seeded,
  );
});
