import { describe, expect, test } from 'vitest';
import type { Point } from '@shared/rules/geo';
import { closeRing, MAX_BOUNDARY_BYTES, pointOf, type Corner } from '@shared/rules/region';
import { localitiesByCity } from '../../server/coverage/bundled/localities';
import { importRegion } from '../../server/regions/import-region';
import { PUNE, requestBody, serverForFile, serverForTest } from '../support';
import { kmlOf, polygon, rectangle, SOLAPUR, solapurWards, squareAround } from '../support/boundaries';

const server = await serverForFile();
const operator = await server.operator();
const lookUp = (query: Point) => operator.call('GET /geo/address', { query });
const add = (name: string, shape: any, active = true) =>
  operator.call('POST /operator/regions', { body: { name, polygon: shape, active } });
const patch = ({ id }: { id: string }, body: any) =>
  operator.call('PATCH /operator/regions/:id', { params: { id }, body });
const stored = () => server.sql('select * from regions order by seq');

describe('the bundled regions', () => {
  test('are three cities on and two off, each holding all its localities', async () => {
    const { items } = await operator.call('GET /operator/regions');
    expect(items.map(({ name, active, approximate }) => [name, active, approximate])).toEqual([
      ['Pune', true, true],
      ['Pimpri-Chinchwad', true, true],
      ['Mumbai', true, true],
      ['Nashik', false, true],
      ['Nagpur', false, true],
    ]);
    const { all } = server.services.coverage.atlas();
    for (const [city, rows] of Object.entries(localitiesByCity)) {
      for (const [name, lat, lng] of rows) expect(all.at({ lat, lng })?.name, name).toBe(city);
    }
  });

  test('are all off in a live database', async () => {
    const live = await serverForTest({ config: { mode: 'live' } });
    expect(await live.sql('select distinct active from regions')).toEqual([{ active: false }]);
  });

  test.each(['GET /regions', 'GET /operator/regions'] as const)(
    'are found by name as typed: %s',
    async (route) => {
      const names = async (search: string) =>
        (await operator.call(route, { query: { search } })).items.map(({ name }) => name);
      expect(await names(' pimpri chinch')).toEqual(['Pimpri-Chinchwad']);
      expect(await names('NA')).toEqual(['Nashik', 'Nagpur']);
      expect(await names('Goa')).toEqual([]);
    },
  );

  test('are listed in pages, or nearest first', async () => {
    const names = async (query: object) =>
      (await operator.call('GET /regions', { query })).items.map(({ name }) => name);
    const { nextCursor } = await operator.call('GET /regions', { query: { limit: 3 } });
    expect(await names({ cursor: nextCursor })).toEqual(['Nashik', 'Nagpur']);
    expect(await names({ lat: 20, lng: 73.8, active: 'true', limit: 1 })).toEqual(['Mumbai']);
  });
});

describe('addresses', () => {
  test.each<[string, number, number]>([
    ['Kothrud, Pune', 18.507, 73.809],
    ['Hinjewadi, Pune', 18.591, 73.739],
    ['Colaba, Mumbai', 18.91, 72.818],
    ['Near Hinjewadi Phase 3, Pune', 18.57, 73.675],
    ['16.70000, 74.24000, Kolhapur', 16.7, 74.24],
    ['16.78000, 74.24000, Near Kolhapur', 16.78, 74.24],
    ['19.50000, 76.30000', 19.5, 76.3],
    ['51.50000, -0.12000', 51.5, -0.12],
  ])('%s', async (address, lat, lng) => {
    expect((await lookUp({ lat, lng })).address).toBe(address);
  });

  test('outside coverage, give the distance to the nearest active region', async () => {
    expect(await lookUp(PUNE)).toMatchObject({ regionName: 'Pune', nearest: null });
    // 0.09° south of a corner of Pune's outline.
    const { regionId, nearest } = await lookUp({ lat: 18.328, lng: 73.86 });
    expect([regionId, nearest?.name]).toEqual([null, 'Pune']);
    expect(nearest?.distanceM).toBeCloseTo(10_000, -2);
    expect((await lookUp({ lat: 19.99, lng: 73.79 })).nearest?.name).toBe('Mumbai');
  });

  test.each([
    { lat: 0, lng: 0 },
    { lat: 91, lng: 73 },
    { lat: '', lng: 73 },
    { lat: 'x', lng: 73 },
    { lat: 18 },
  ])('%j is invalid, not uncovered', async (query) =>
    expect((await operator.attempt('GET /geo/address', { query })).status).toBe(400),
  );

  test.each([
    [' koth ', 'Kothrud'],
    ['Shivaji Nagar, Pune', 'Shivajinagar'],
    ['कोथरूड', 'Kothrud'],
    ['hinjawadi', 'Hinjewadi'],
    ['Vadgaon Sheri', 'Wadgaon Sheri'],
    ['saudagar', 'Pimple Saudagar'],
    ['bombay', 'Mumbai'],
    ['andheri east', 'Andheri'],
    ['Hinjawadi phase 1', 'Hinjewadi'],
    ['near swargate bus stand, Pune', 'Swargate'],
    ['Dadar (W)', 'Dadar'],
    ['Shivaji Nagar, Nagpur', 'Nagpur'],
    ['near the bus stand', undefined],
    ['%_\\', undefined],
  ])('searching %j finds %s', async (q, name) => {
    expect((await operator.call('GET /geo/search', { query: { q } })).items[0]?.name).toBe(name);
  });
});

describe('an operator’s regions', () => {
  test('a file of wards becomes a region that is off, and its names become localities', async () => {
    const text = `\ufeff${JSON.stringify(solapurWards)}`;
    const region = await operator.call('POST /operator/regions', {
      body: { name: ' Solapur ', polygon: text },
    });
    expect(region).toMatchObject({ name: 'Solapur', active: false, localities: 2, approximate: false });
    const west = { lat: 17.66, lng: 75.87 };
    expect(await lookUp(west)).toMatchObject({ address: 'Murarji Peth, Solapur', regionId: null });

    await patch(region, { active: true, name: 'Solapur City', polygon: polygon(squareAround(SOLAPUR)) });
    expect(await lookUp(west)).toMatchObject({ address: 'Murarji Peth, Solapur City', regionId: region.id });
    const { items } = await operator.call('GET /geo/search', { query: { q: 'ashok chowk' } });
    expect(items).toMatchObject([{ name: 'Ashok Chowk', area: 'Solapur City', covered: true }]);
  });

  test('every corner and side is covered, a hole is not, and the smallest region wins', async () => {
    const outer = rectangle(76.1, 20.1, 76.3, 20.3);
    const large = await add('Large', polygon(outer, rectangle(76.15, 20.15, 76.17, 20.17)));
    const small = await add('Small', kmlOf({ Small: rectangle(76.24, 20.24, 76.26, 20.26) }));
    const sides: Corner[] = [
      [76.2, 20.1],
      [76.3, 20.2],
      [76.2, 20.3],
      [76.1, 20.2],
    ];
    for (const corner of [...outer, ...sides])
      expect((await lookUp(pointOf(corner))).regionId).toBe(large.id);
    expect((await lookUp({ lat: 20.16, lng: 76.16 })).regionId).toBeNull();
    expect((await lookUp({ lat: 20.25, lng: 76.25 })).regionId).toBe(small.id);
    await patch(small, { active: false });
    expect((await lookUp({ lat: 20.25, lng: 76.25 })).regionId).toBe(large.id);
  });

  test('a detailed boundary is judged exactly, though phones get it simplified', async () => {
    const teeth = Array.from({ length: 12_000 }, (_, index): Corner => {
      const [angle, reach] = [(index * Math.PI) / 6000, index % 2 ? 0.2 : 0.20005];
      return [77.5 + reach * Math.cos(angle), 19.5 + reach * Math.sin(angle)];
    });
    const region = await add('Detailed', polygon(closeRing(teeth)));
    expect(region.polygon.coordinates.flat(2).length).toBeLessThanOrEqual(201);
    for (const tip of teeth.filter((_, index) => index % 1234 === 0)) {
      expect((await lookUp(pointOf(tip))).regionId).toBe(region.id);
    }
  });

  test('switching off or redrawing leaves an open request alone, and refuses new ones', async () => {
    const place = { lat: 20.7, lng: 77 };
    const region = await add('Akola', polygon(squareAround(place)));
    const [first, second, mechanic] = await Promise.all([
      server.customer(),
      server.customer(),
      server.mechanic({ regionId: region.id }),
      server.mechanic({ regionId: region.id, verified: false }),
    ]);
    const request = await first.ask(place);
    const changed = await patch(region, {
      active: false,
      polygon: polygon(squareAround({ lat: 20.9, lng: 77 })),
    });
    expect(changed).toMatchObject({ mechanics: 2, verifiedMechanics: 1, openRequests: 1 });
    expect(await server.assign(request, mechanic)).toMatchObject({ status: 'assigned', regionId: region.id });
    const refused = await second.attempt('POST /requests', { body: requestBody(second.vehicle.id, place) });
    expect([refused.status, refused.body.error.code]).toEqual([409, 'not_covered']);
  });

  test('a preview names what it overlaps, not what it only borders, and changes nothing', async () => {
    const before = await stored();
    const { items } = await operator.call('GET /regions', { query: { ...PUNE, limit: 1 } });
    const { overlaps } = await operator.call('POST /operator/regions/preview', {
      body: { polygon: items[0].polygon },
    });
    expect(overlaps).toMatchObject([{ name: 'Pune', share: 1, likeness: 1 }]);
    const zone = await operator.call('POST /operator/regions/preview', {
      body: { polygon: polygon(squareAround(PUNE, 0.01)) },
    });
    expect(zone.overlaps).toMatchObject([{ name: 'Pune', share: 1, likeness: expect.closeTo(0.01, 2) }]);
    expect([overlaps[0].leftOut, zone.overlaps[0].leftOut]).toEqual([
      [],
      expect.arrayContaining(['Kothrud']),
    ]);
    expect(await stored()).toEqual(before);
  });

  test.each<[number, RegExp, unknown]>([
    [400, /swapped/, polygon(rectangle(17.6, 75.8, 17.7, 75.9))],
    [400, /no area/, { type: 'Point', coordinates: [75.8, 17.6] }],
    [400, /not a GeoJSON or KML/, `\u0000${'x'.repeat(5000)}`],
    [413, /over 10 MB/, JSON.stringify(solapurWards).padEnd(MAX_BOUNDARY_BYTES + 1)],
  ])('a refused boundary (%i %s) changes nothing', async (status, cause, shape) => {
    const before = await stored();
    const body = { name: 'Refused', polygon: shape, active: true };
    for (const route of ['POST /operator/regions', 'PATCH /operator/regions/:id']) {
      const reply = await operator.attempt(route, { params: { id: before[0].id }, body });
      expect(reply).toMatchObject({
        status,
        body: { error: { field: 'polygon', message: expect.stringMatching(cause) } },
      });
    }
    expect(await stored()).toEqual(before);
  });

  test('the command line’s import adds, names overlaps, and replaces only when told to', async () => {
    const text = kmlOf({ Nashik: squareAround({ lat: 20, lng: 73.79 }) });
    const core = server.services;
    expect(await importRegion(core, { name: 'nashik', text, replace: true })).toMatchObject({
      name: 'Nashik',
      replaced: true,
      overlaps: [],
    });
    expect(await importRegion(core, { name: 'Old Nashik', text })).toMatchObject({
      active: false,
      overlaps: ['Nashik'],
    });
    await expect(importRegion(core, { name: 'Nowhere', text, replace: true })).rejects.toThrow(/there are 0/);
  });
});

describe('“Tell me when you arrive”', () => {
  const inbox = async (person: { call: typeof operator.call }) =>
    (await person.call('GET /notifications')).items;

  test('keeps a coarse point, counts as demand, and notifies once when a region covers it', async () => {
    const latur = { lat: 18.40123, lng: 76.56789 };
    const [waiting, elsewhere, withdrawn] = await Promise.all([
      server.customer(),
      server.customer(),
      server.customer(),
    ]);
    const socket = await waiting.socket();
    for (const body of [latur, latur, { lat: 18.42, lng: 76.58 }])
      await waiting.call('POST /waitlist', { body });
    await elsewhere.call('POST /waitlist', { body: { lat: 12.97, lng: 77.59 } });
    const params = await withdrawn.call('POST /waitlist', { body: latur });
    expect(params).toMatchObject({ lat: 18.4, lng: 76.57 });
    const demand = async () =>
      (await operator.call('GET /operator/demand')).items.map(({ name, people }) => [name, people]);
    expect((await elsewhere.attempt('DELETE /waitlist/:id', { params })).status).toBe(404);
    expect(await demand()).toEqual([
      ['Latur', 2],
      [null, 1],
    ]);
    await withdrawn.call('DELETE /waitlist/:id', { params });

    const region = await add('Latur', polygon(squareAround(latur)), false);
    expect(await inbox(waiting)).toEqual([]);
    await Promise.all([patch(region, { active: true }), patch(region, { active: true })]);
    expect(await socket.next('notification')).toMatchObject({ title: 'We now serve Latur' });
    await patch(region, { active: false });
    await patch(region, { active: true });
    expect(
      (await Promise.all([waiting, elsewhere, withdrawn].map(inbox))).map(({ length }) => length),
    ).toEqual([1, 0, 0]);
    expect(await demand()).toEqual([[null, 1]]);
    expect((await waiting.attempt('POST /waitlist', { body: latur })).body.error.code).toBe(
      'already_covered',
    );
  });

  test('a pin just outside a region, or in a small hole of it, is not told until that changes', async () => {
    const outer = rectangle(78.101, 20.3, 78.202, 20.4);
    const region = await add('Yavatmal', polygon(outer, rectangle(78.153, 20.353, 78.157, 20.357)));
    const people = await Promise.all([server.customer(), server.customer()]);
    await people[0].call('POST /waitlist', { body: { lat: 20.35, lng: 78.203 } });
    await people[1].call('POST /waitlist', { body: { lat: 20.355, lng: 78.155 } });
    await patch(region, { name: 'Yavatmal City' });
    expect((await Promise.all(people.map(inbox))).flat()).toEqual([]);
    await patch(region, { polygon: polygon(rectangle(78.1, 20.3, 78.3, 20.4)) });
    expect((await Promise.all(people.map(inbox))).map(({ length }) => length)).toEqual([1, 1]);
  });
});

// The embedded database has one process.
if (server.config.database.kind === 'postgres') {
  test('a change reaches another instance and its sockets', async () => {
    const other = await serverForTest({ config: server.config });
    const customer = await other.customer();
    const socket = await customer.socket();
    const place = { lat: 20.75, lng: 78.6 };
    const region = await add('Wardha', polygon(squareAround(place)));
    await socket.next('changed', ({ topic }) => topic === 'regions');
    expect(await customer.ask(place)).toMatchObject({ regionId: region.id });
  });
}
