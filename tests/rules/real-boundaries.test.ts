import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { Point } from '@shared/rules/geo';
import { pointOf } from '@shared/rules/region';
import { Area } from '../../server/coverage/area';
import { parseShapes } from '../../server/coverage/boundary/parse-file';
import { readStreets } from '../../server/routing/read-extract';
import { read, realBoundary, realDataDir } from '../support/boundaries';

const PUNE = 'pune-electoral-wards_2022.geojson';
const PIMPRI = 'pcmc-electoral-wards.geojson';

const wardsOf = (file: string): Area[] =>
  parseShapes(realBoundary(file)).map(({ polygons }) => new Area(polygons));

describe.runIf(realDataDir)('the files that cities publish', () => {
  test.each([
    [PUNE, 58, 509, 58],
    [PIMPRI, 66, 177, 0],
    ['BMC_Wards.kml', 24, 460, 0],
  ])('%s imports, and keeps every corner of every ward', (file, shapes, areaKm2, names) => {
    const boundary = read(realBoundary(file));
    expect([boundary.shapeCount, Math.round(boundary.areaKm2), boundary.wards.length]).toEqual([
      shapes,
      areaKm2,
      names,
    ]);
    expect(JSON.stringify(boundary.outline).length).toBeLessThan(6000);
    const area = new Area(boundary.exact);
    const corners = parseShapes(realBoundary(file)).flatMap(({ polygons }) => polygons.flat(2));
    expect(corners.filter((corner) => !area.contains(pointOf(corner)))).toEqual([]);
  });

  test('no road point inside a Pimpri-Chinchwad ward is refused', async () => {
    const streets = await readStreets(join(realDataDir ?? '', 'roads/pimpri-chinchwad-2026-01.osm.pbf'));
    const wards = wardsOf(PIMPRI);
    const inWards = [...streets]
      .flatMap(({ path }) => path)
      .filter((point) => wards.some((ward) => ward.contains(point)));
    const city = new Area(read(realBoundary(PIMPRI)).exact);
    expect(inWards.length).toBeGreaterThan(20_000);
    expect(inWards.filter((point) => !city.contains(point))).toEqual([]);
  });

  test('Pune’s real holes stay out, to their edges', () => {
    const { exact, wards: names } = read(realBoundary(PUNE));
    const [city, wards] = [new Area(exact), wardsOf(PUNE)];
    const holes = exact.flatMap((rings) => rings.slice(1));
    expect(holes.length).toBeGreaterThanOrEqual(4);
    expect(city.contains({ lat: 18.505, lng: 73.89 }), 'Camp').toBe(false);
    const aroundCamp: Point[] = [];
    for (let lat = 18.48; lat < 18.535; lat += 0.0005)
      for (let lng = 73.865; lng < 73.925; lng += 0.0005) aroundCamp.push({ lat, lng });
    const wronglyIn = aroundCamp.filter(
      (point) =>
        city.contains(point) &&
        !wards.some((ward) => ward.contains(point)) &&
        wards.every((ward) => ward.distanceM(point) > 15),
    );
    expect(wronglyIn).toEqual([]);
    expect(names.map(({ name }) => name)).toContain('Lohegaon - Vimannagar');
  });
});
