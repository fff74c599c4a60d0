import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { fromSteps } from '@shared/map/path-steps';
import { tilesInView, tileUrl } from '@shared/map/tiles';
import { fallbackEtaMin, type Point } from '@shared/rules/geo';
import { iso, MINUTE_MS } from '@shared/rules/india-time';
import { importRoads } from '../../server/routing/import-roads';
import { ENOUGH_TRIPS } from '../../server/routing/pace';
import type { RoadGraph } from '../../server/routing/road-graph';
import { serverForFile } from '../support';
import { extractOf, gridWays, junction } from '../support/grid-extract';

const scratch = await mkdtemp(join(tmpdir(), 'roads-'));
const server = await serverForFile({ config: { roadsFolder: join(scratch, 'roads') } });
const { roads, travel, chores } = server.services;
const asker = await server.customer();
afterAll(() => rm(scratch, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

const [start, goal, island] = [junction(1, 1), junction(14, 9.5), junction(40, 0)];
const between = (from: Point, to: Point) => ({
  query: { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng },
});
const eta = (from = start, to = goal) => asker.call('GET /eta', between(from, to));
const fallback = (from = start, to = goal) => ({ etaMin: fallbackEtaMin(from, to), source: 'fallback' });
const replaceGraph = (parts: Partial<RoadGraph>) => {
  const graph = { ...roads.graph()!, ...parts };
  vi.spyOn(roads, 'graph').mockReturnValue(graph);
};
const [tile] = tilesInView({ centre: junction(10, 10), zoom: 15 }, { width: 0, height: 0 }, 15);
const fetchTile = (version: string) => fetch(server.url + tileUrl(tile!, 'light', version));

test('without roads, the ETA is the fallback and there is no path', async () => {
  expect(await eta()).toEqual({ etaMin: 9, source: 'fallback' });
  expect(await asker.call('GET /route', between(start, goal))).toEqual({ ...fallback(), path: [] });
});

test.each([
  [{ fromLat: '' }, 'fromLat'],
  [{ toLng: 'east' }, 'toLng'],
  [{ toLat: 91 }, 'toLat'],
  [{ toLat: 0, toLng: 0 }, 'toLat'],
  [{ fromLng: undefined }, 'fromLng'],
])('%j is refused, naming the field', async (change, field) => {
  const reply = await asker.attempt('GET /eta', { query: { ...between(start, goal).query, ...change } });
  expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
});

test('an ETA needs a sign-in', async () => {
  expect((await server.nobody.attempt('GET /eta', between(start, goal))).status).toBe(401);
});

test.each([{ zoom: 3 }, { zoom: 12.3 }, { x: -1 }, { y: 1e9 }, { theme: '<b>' }])(
  'a tile with %j is refused',
  async (change) => {
    const reply = await server.nobody.attempt('GET /map/tile', {
      query: { ...tile, theme: 'dark', ...change },
    });
    expect(reply.status).toBe(400);
  },
);

test('a running server takes up imported roads, and its map gains their streets', async () => {
  const before = await server.nobody.call('GET /map');
  expect(before.streets).toBe(false);
  expect(await (await fetchTile(before.version)).text()).not.toContain('Row 10 Road');

  const cutOff = { path: [island, junction(40, 5)], tags: { highway: 'primary' } };
  await writeFile(join(scratch, 'grid.osm.pbf'), extractOf([...gridWays(), cutOff]));
  await importRoads(join(scratch, 'grid.osm.pbf'), server.config.roadsFolder, () => {});
  await chores.runAll();

  const after = await server.nobody.call('GET /map');
  const fresh = await fetchTile(after.version);
  expect(after.streets).toBe(true);
  expect(await fresh.text()).toContain('Row 10 Road');
  expect(fresh.headers.get('cache-control')).toContain('immutable');
  expect(fresh.headers.get('content-encoding')).toBe('gzip');
  expect((await fetchTile(before.version)).headers.get('cache-control')).not.toContain('immutable');
});

describe('with roads', () => {
  test('the route follows the streets at a city’s speed', async () => {
    const { path, ...estimate } = await asker.call('GET /route', between(start, goal));
    const points = fromSteps(path);
    expect(estimate).toEqual(await eta());
    expect(estimate.source).toBe('road');
    // 4.7 km of streets, at 12 to 27 km/h.
    expect(estimate.etaMin).toBeGreaterThan(10);
    expect(estimate.etaMin).toBeLessThan(23);
    expect([points[0], points.at(-1)]).toEqual(
      [start, goal].map(({ lat, lng }) => ({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) })),
    );
    expect(points.slice(1).every((to, at) => to.lat === points[at]!.lat || to.lng === points[at]!.lng)).toBe(
      true,
    );
  });

  test.each([
    ['a point off the graph', junction(-4, 1)],
    ['a street that joins no other', island],
    ['the far side of the world', { lat: -33, lng: -70 }],
  ])('%s gives the fallback, alone and in a matrix', async (_, from) => {
    expect(await eta(from)).toEqual(fallback(from));
    expect(await travel.matrix([from, start], [goal])).toMatchObject([[fallback(from)], [await eta()]]);
  });

  test('traffic keeps to the left, so a right turn takes longer', async () => {
    const secondsTo = async (to: Point) => (await travel.journey(junction(6.5, 7), to)).seconds;
    expect(await secondsTo(junction(7, 7.5))).toBeGreaterThan((await secondsTo(junction(7, 6.5))) + 1);
  });

  test('a router that fails gives the fallback', async () => {
    const fail = () => Promise.reject(new Error('A tile is unreadable'));
    replaceGraph({ route: fail, matrix: fail });
    expect(await eta()).toEqual(fallback());
    expect(await travel.matrix([start], [goal])).toMatchObject([[fallback()]]);
  });

  test('a router that takes over a second gives the fallback', async () => {
    let answer = (_: undefined) => {};
    replaceGraph({ route: () => new Promise((resolve) => (answer = resolve)) });
    expect(await eta()).toEqual(fallback());
    answer(undefined);
  });

  test('waiting matrices do not hold up a route', async () => {
    let answer = (_: never[]) => {};
    const stuck = new Promise<never[]>((resolve) => (answer = resolve));
    replaceGraph({ matrix: () => stuck });
    const matrices = Array.from({ length: 8 }, () => travel.matrix([start], [goal]));
    expect((await eta()).source).toBe('road');
    answer([]);
    await Promise.all(matrices);
  });

  test('a matrix larger than one block keeps its rows and columns in order', async () => {
    const line = Array.from({ length: 27 }, (_, index) => junction(index * 0.7, 5));
    const [rows, columns] = [await travel.matrix(line, [start]), await travel.matrix([start], line)];
    expect(rows[26]).toMatchObject([await eta(line[26], start)]);
    expect(columns[0]![26]).toMatchObject(await eta(start, line[26]));
  });

  test('a damaged new version leaves the roads in use alone', async () => {
    const damaged = join(server.config.roadsFolder, 'v-99999-damaged');
    await writeFile(damaged, '');
    await expect(roads.refresh()).rejects.toThrow();
    await rm(damaged);
    expect((await eta()).source).toBe('road');
  });
});

describe('learning', () => {
  async function setOff() {
    const [customer, mechanic] = await Promise.all([server.customer(), server.mechanic()]);
    const params = await server.assign(await customer.ask(goal), mechanic);
    const advance = (status: 'en_route' | 'arrived' | 'requested') =>
      mechanic.call('POST /requests/:id/status', { params, body: { status } });
    const logged = () => server.sql('select * from trips where request_id = $1', params.id);
    await advance('en_route');
    const socket = await mechanic.socket();
    socket.send({ type: 'position', ...start, accuracyM: 5, at: iso(server.clock.now()) });
    await expect.poll(logged).toHaveLength(1);
    socket.close();
    return { advance, logged, mechanic };
  }

  test('a job records its predicted and actual time', async () => {
    const { advance, logged } = await setOff();
    await server.setClock(server.clock.now() + 25 * MINUTE_MS);
    await advance('arrived');
    await chores.runAll();
    const [trip] = await logged();
    expect(Math.ceil(trip.predicted_seconds / 60)).toBe((await eta()).etaMin);
    expect(Math.floor(trip.actual_seconds / 60)).toBe(25);
  });

  test('a job that is handed back teaches nothing', async () => {
    const { advance, logged } = await setOff();
    await advance('requested');
    await expect.poll(logged).toEqual([]);
  });

  test('nor does one whose mechanic loses their verification', async () => {
    const { logged, mechanic: params } = await setOff();
    await (
      await server.operator()
    ).call('PATCH /operator/mechanics/:id', { params, body: { verified: false } });
    await expect.poll(logged).toEqual([]);
  });

  test('enough slow trips lengthen road ETAs in their region, and leave the fallback alone', async () => {
    const [regionId, journey, now] = [
      await server.puneId(),
      await travel.journey(start, goal),
      server.clock.now(),
    ];
    const drive = async (count: number, slowness: number, at: number) => {
      for (let trip = 0; trip < count; trip++) {
        const requestId = crypto.randomUUID();
        await travel.trips.begin({ requestId, regionId, journey, at });
        await travel.trips.finish(requestId, at + journey.seconds * slowness * 1000);
      }
      await chores.runAll();
    };

    await drive(ENOUGH_TRIPS - 2, 2, now);
    expect((await eta()).etaMin).toBe(journey.etaMin);
    await drive(2, 2, now);
    expect(Math.abs((await eta()).etaMin - journey.seconds / 30)).toBeLessThan(1.1);
    expect(await travel.matrix([start], [goal], regionId)).toMatchObject([[await eta()]]);
    expect((await travel.journey(start, goal, crypto.randomUUID())).etaMin).toBe(journey.etaMin);
    expect(await eta(island)).toEqual(fallback(island));

    await drive(100, 0.7, now + MINUTE_MS);
    expect((await eta()).etaMin).toBeLessThan(journey.etaMin);
    expect(await server.sql('select count(*)::int from trips')).toEqual([{ count: 100 }]);
  });
});
