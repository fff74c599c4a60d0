import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { boxAround } from '@shared/rules/box';
import { distanceM } from '@shared/rules/geo';
import { importRoads } from '../../server/routing/import-roads';
import { RoadsImportError } from '../../server/routing/read-extract';
import { createRoads, type Roads } from '../../server/routing/roads';
import { extractOf, gridExtract, gridWays, junction } from '../support/grid-extract';

const scratch = await mkdtemp(join(tmpdir(), 'roads-'));
afterAll(() => rm(scratch, { recursive: true }));

async function importBytes(bytes: Buffer | string, folder: string, onProgress = (_: string) => {}) {
  const file = join(scratch, 'an extract.osm.pbf');
  await writeFile(file, bytes);
  return importRoads(file, join(scratch, folder), onProgress);
}

async function open(folder: string): Promise<Roads> {
  const roads = createRoads(join(scratch, folder));
  await roads.refresh();
  return roads;
}

describe('an imported grid', () => {
  const steps: string[] = [];
  let roads: Roads;
  beforeAll(async () => {
    const tilak = { highway: 'tertiary', name: 'Tilak Marg', 'name:mr': 'टिळक रस्ता' };
    const ways = [
      ...gridWays(),
      { path: [junction(0, 0), junction(-3, 0)], tags: tilak },
      { path: [junction(-3, 0), junction(-5, 0)], tags: tilak },
      { path: [junction(60, 0), junction(61, 0)], tags: tilak },
      { path: [junction(20, 20), junction(30, 20)], tags: { highway: 'residential' } },
      { path: [junction(0, 20), junction(0, 30)], tags: { highway: 'footway', name: 'Hill Steps' } },
    ];
    await importBytes(extractOf(ways), 'grid', (step) => steps.push(step));
    roads = await open('grid');
  });

  test('reported its progress', () => {
    expect(steps).toEqual(expect.arrayContaining(['Reading streets and their names', 'Setting city speeds']));
  });

  test('names the nearest named street, and none that is far', () => {
    expect(roads.streets()?.nearest(junction(7.1, 3.5), 300)).toEqual({
      name: 'Row 7 Road',
      distanceM: expect.closeTo(22, 0),
    });
    expect(roads.streets()?.nearest(junction(28, 20), 300)).toBeUndefined();
  });

  test.each(['tilak', ' TILAK  rd. ', 'road tilak', 'टिळक'])(
    'finds %j once per neighbourhood, nearest first',
    (typed) => {
      const found = roads.streets()!.search(typed, junction(70, 0), 10);
      expect(found.map(({ name, point }) => [name, point.lat > 18.6])).toEqual([
        ['Tilak Marg', true],
        ['Tilak Marg', false],
      ]);
    },
  );

  test('searches within its limit, and finds nothing for a footpath or mere signs', () => {
    const search = (typed: string) => roads.streets()!.search(typed, undefined, 3);
    expect(search('row')).toHaveLength(3);
    expect(search('row १२ road').map(({ name }) => name)).toEqual(['Row 12 Road']);
    expect([...search('Hill Steps'), ...search(' .*% ')]).toEqual([]);
  });

  test('lists the streets of a class in a box', () => {
    const found = roads.streets()!.within(boxAround([junction(5, 5)], 300), ['main']);
    expect(found.map(({ name }) => name).sort()).toEqual(['Column 5 Lane', 'Row 5 Road']);
  });

  test('a matrix agrees with single routes, and blanks only what cannot be reached', async () => {
    const graph = roads.graph()!;
    const [offGraph, twice] = [junction(-40, -40), junction(2.3, 2.5)];
    const froms = [twice, offGraph, junction(19, 1), twice];
    const tos = [junction(12, 17), offGraph];
    const seconds = await graph.matrix(froms, tos);
    for (const [row, from] of froms.entries()) {
      const single = (await graph.route(from, tos[0]!))?.seconds;
      expect(seconds[row]).toEqual([single && expect.closeTo(single, -1), undefined]);
    }
    expect(seconds.flat().filter(Boolean)).toHaveLength(3);
  });
});

describe('a new import', () => {
  test('replaces the roads of a running reader, and only the last two are kept', async () => {
    await importBytes(gridExtract(4), 'swap');
    const roads = await open('swap');
    expect(await roads.graph()?.route(junction(0, 0), junction(10, 10))).toBeUndefined();

    await importBytes(gridExtract(5), 'swap');
    const { version } = await importBytes(gridExtract(11), 'swap');
    await roads.refresh();
    expect(roads.version()).toBe(version);
    expect(await roads.graph()?.route(junction(0, 0), junction(10, 10))).toBeDefined();
    expect(await readdir(join(scratch, 'swap'))).toHaveLength(2);
  });

  test('is not seen until it is complete', async () => {
    const roads = await open('slow');
    const looks: Promise<unknown>[] = [];
    await importBytes(gridExtract(4), 'slow', (step) => {
      if (step.startsWith('Reading')) looks.push(roads.refresh().then(roads.version));
    });
    expect(await Promise.all(looks)).toEqual([undefined, undefined]);
  });

  const damaged = gridExtract().map((byte, index) => (index > 150 && index < 170 ? 0xff : byte));
  test.each([
    ['XML', '<?xml version="1.0"?><osm></osm>', /not an OpenStreetMap extract/],
    ['an empty file', '', /not an OpenStreetMap extract/],
    ['half a download', gridExtract().subarray(0, 600), /damaged or cut short/],
    ['a damaged block', damaged as Buffer, /damaged or cut short/],
    [
      'footpaths',
      extractOf([{ path: [junction(0, 0), junction(0, 1)], tags: { highway: 'path' } }]),
      /no drivable roads/,
    ],
  ])('of %s names the cause and changes nothing', async (_, bytes, cause) => {
    const before = await readdir(join(scratch, 'grid'));
    const failure = await importBytes(bytes, 'grid').catch((error: unknown) => error);
    expect(failure).toBeInstanceOf(RoadsImportError);
    expect(String(failure)).toMatch(cause);
    expect(await readdir(join(scratch, 'grid'))).toEqual(before);
  });

  test('of a missing file or a folder says so', async () => {
    await expect(importRoads(join(scratch, 'absent'), scratch, () => {})).rejects.toThrow(
      /Cannot read .*ENOENT/,
    );
    await expect(importRoads(scratch, scratch, () => {})).rejects.toThrow(/Cannot read .*EISDIR/);
  });

  test('without Valhalla still gives streets', async ({ onTestFinished }) => {
    vi.doMock('@valhallajs/valhallajs', () => Promise.reject(new Error('Unsupported platform')));
    onTestFinished(() => vi.doUnmock('@valhallajs/valhallajs'));
    expect(await importBytes(gridExtract(4), 'bare')).toMatchObject({ streets: 8, routable: false });
    const roads = await open('bare');
    expect(roads.graph()).toBeUndefined();
    expect(roads.streets()?.nearest(junction(1, 1.5), 50)?.name).toBe('Row 1 Road');
  });
});

describe.runIf(process.env.REAL_DATA_DIR)('the Pimpri-Chinchwad extract', () => {
  let roads: Roads;
  beforeAll(async () => {
    const file = join(process.env.REAL_DATA_DIR!, 'roads/pimpri-chinchwad-2026-01.osm.pbf');
    await importRoads(file, join(scratch, 'real'), () => {});
    roads = await open('real');
  });
  const lanes = () => roads.streets()!.within({ west: 73, south: 18, east: 74, north: 19 }, ['lane']);
  const roadPoints = (every: number) => lanes().flatMap(({ path }, index) => (index % every ? [] : path[0]!));

  test('routes nearly everywhere, at a city’s speed', async () => {
    const points = roadPoints(100);
    const routes = await Promise.all(
      points.map((from, index) => roads.graph()!.route(from, points.at(index - 23)!)),
    );
    const speeds = routes
      .flatMap((route) => route ?? [])
      .map(
        ({ path, seconds }) =>
          (path.reduce((sum, to, at) => sum + distanceM(path[at - 1] ?? to, to), 0) / seconds) * 3.6,
      )
      .sort((a, b) => a - b);
    expect(speeds.length / points.length).toBeGreaterThan(0.9);
    expect(speeds[speeds.length >> 1]).toBeGreaterThan(16);
    expect(speeds[speeds.length >> 1]).toBeLessThan(21);
  });

  test('does not snap central Pune, 6 km off, onto the graph', async () => {
    expect(await roads.graph()!.route({ lat: 18.5204, lng: 73.8567 }, roadPoints(1000)[1]!)).toBeUndefined();
  });

  test('has a named street within 300 m of nine road points in ten', () => {
    const points = roadPoints(20);
    expect(
      points.filter((point) => roads.streets()!.nearest(point, 300)).length / points.length,
    ).toBeGreaterThan(0.9);
  });
});
