import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { closeRing, pointOf, type Corner, type Ring } from '@shared/rules/region';
import { Area } from '../../server/coverage/area';
import { readBoundary } from '../../server/coverage/boundary/read-boundary';
import {
  collection,
  kmlOf,
  polygon,
  read,
  rectangle,
  SOLAPUR,
  solapurWards,
  textOf,
  ward,
} from '../support/boundaries';

const covers = (file: unknown, lng: number, lat: number): boolean =>
  new Area(read(file).exact).contains({ lat, lng });

const square = rectangle(75.85, 17.61, 75.95, 17.71);
const circle = (corners: number): Ring =>
  closeRing(
    Array.from({ length: corners }, (_, index): Corner => {
      const angle = (2 * Math.PI * index) / corners;
      return [75.9 + 0.1 * Math.cos(angle), 17.66 + 0.1 * Math.sin(angle)];
    }),
  );

describe('the same area, as different tools save it', () => {
  test.each<[string, unknown]>([
    ['a geometry', polygon(square)],
    ['a feature', ward(square)],
    ['a multipolygon', { type: 'MultiPolygon', coordinates: [[square]] }],
    [
      'a geometry collection',
      { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [1, 2] }, polygon(square)] },
    ],
    [
      'with a crs member and an empty feature',
      { ...collection(ward(square), { type: 'Feature', geometry: null }), crs: { type: 'name' } },
    ],
    ['with heights', polygon(square.map((corner) => [...corner, 457]))],
    ['with numbers as text', { type: 'Polygon', coordinates: [square.map((corner) => corner.map(String))] }],
    ['wound clockwise', polygon(square.toReversed())],
    ['unclosed', polygon(square.slice(0, -1))],
    ['with repeated corners', polygon(square.flatMap((corner) => [corner, corner]))],
    ['listed twice', collection(ward(square), ward(square.toReversed()))],
    [
      'with a byte-order mark and Windows line ends',
      `\ufeff${JSON.stringify(ward(square), null, 1).replaceAll('\n', '\r\n')}`,
    ],
    ['one feature to a line', `${textOf(ward(square))}\n${textOf(ward(square))}\n`],
    ['KML', kmlOf({ Solapur: square })],
    ['KML with a byte-order mark, unclosed', `\ufeff${kmlOf({ Solapur: square.slice(0, -1) })}`],
    [
      'KML with a prefix on every element',
      kmlOf({ Solapur: square })
        .replace(/(<\/?)(?=\w)/g, '$1kml:')
        .replace('xmlns', 'xmlns:kml'),
    ],
    [
      'KML with an undeclared gx prefix',
      kmlOf({ Solapur: square }).replace('<Polygon>', '<Polygon><gx:drawOrder>1</gx:drawOrder>'),
    ],
    ['KML with spaces after its commas', kmlOf({ Solapur: square }, ', ')],
    [
      'KML with ArcGIS’s undeclared prefix',
      kmlOf({ Solapur: square }).replace('<Document>', '<Document xsi:schemaLocation="x">'),
    ],
  ])('%s', (_, file) => {
    const { exact, areaKm2, simplified } = read(file);
    expect(exact.flat()).toHaveLength(1);
    expect(new Set(exact.flat(2).map(String))).toEqual(new Set(square.map(String)));
    expect(areaKm2).toBeCloseTo(117.8, 0);
    expect(simplified).toBe(false);
  });
});

describe('a refusal names its cause', () => {
  // prettier-ignore
  const bowTie = [[75.85, 17.61], [75.95, 17.71], [75.95, 17.61], [75.85, 17.71]];
  // prettier-ignore
  const smallTwist = [[75.85, 17.61], [75.95, 17.61], [75.95, 17.71], [75.85, 17.7], [75.845, 17.71], [75.845, 17.695], [75.85, 17.705]];
  const scribble = fc.sample(fc.tuple(fc.integer({ min: 0, max: 1e5 }), fc.integer({ min: 0, max: 1e5 })), {
    seed: 3,
    numRuns: 50_000,
  });

  test.each<[string, unknown, RegExp]>([
    ['swapped axes', polygon(square.map(([lng, lat]) => [lat, lng])), /swapped/],
    ['swapped axes in the north-east', polygon(rectangle(26.1, 91.7, 26.2, 91.8)), /swapped/],
    [
      'one swapped ward among good ones',
      collection(ward(square), ward(rectangle(17.6, 75.8, 17.7, 75.9))),
      /swapped/,
    ],
    ['UTM metres', polygon(rectangle(378_000, 2_048_000, 388_000, 2_058_000)), /projected/],
    ['London', polygon(rectangle(-0.2, 51.4, 0, 51.6)), /outside India/],
    ['Kathmandu', polygon(rectangle(85.27, 27.66, 85.37, 27.75)), /outside India/],
    ['Dhaka', polygon(rectangle(90.35, 23.7, 90.45, 23.85)), /outside India/],
    ['Colombo', polygon(rectangle(79.83, 6.87, 79.89, 6.98)), /outside India/],
    ['a stray corner at 0,0', polygon([...square.slice(0, 3), [0, 0]]), /outside India, at latitude 0.00/],
    ['a bow-tie', polygon(bowTie), /crosses itself/],
    ['a drawn outline with a small twist', polygon(smallTwist), /crosses itself/],
    [
      'a scribble of 50,000 corners',
      polygon(scribble.map(([x, y]) => [75 + x / 1e5, 17 + y / 1e5])),
      /crosses itself/,
    ],
    [
      'only points and lines',
      collection({ type: 'Feature', geometry: { type: 'LineString', coordinates: square } }),
      /no area/,
    ],
    ['corners on one line', polygon(rectangle(75.85, 17.61, 75.95, 17.61)), /no area/],
    ['an empty file', ' \n', /no area/],
    ['other JSON', { name: 'Solapur' }, /no area/],
    ['a missing level of brackets', { type: 'Polygon', coordinates: square }, /coordinates are malformed/],
    [
      'a null coordinate',
      { type: 'Polygon', coordinates: [[...square, [null, 17]]] },
      /coordinates are malformed/,
    ],
    ['GeoJSON cut short', textOf(solapurWards).slice(0, 200), /GeoJSON file is damaged/],
    ['KML cut short', kmlOf({ Solapur: square }).slice(0, 220), /KML file is damaged/],
    ['a KMZ', 'PK\u0003\u0004doc.kml', /Unzip/],
    ['TopoJSON', { type: 'Topology', objects: {}, arcs: [square] }, /not a GeoJSON or KML/],
    [
      'Esri’s JSON',
      { features: [{ attributes: {}, geometry: { rings: [square] } }] },
      /not a GeoJSON or KML/,
    ],
    ['a spreadsheet', 'lat,lng\n17.6,75.9', /not a GeoJSON or KML/],
    ['a saved web page', '<!DOCTYPE html><html><body><br></body></html>', /not a GeoJSON or KML/],
  ])('%s', (_, file, cause) => {
    expect(readBoundary(textOf(file))).toMatchObject({
      ok: false,
      problem: { en: expect.stringMatching(cause) },
    });
  });

  test.each<[string, number, number]>([
    ['Amritsar', 74.87, 31.63],
    ['Srinagar', 74.8, 34.08],
    ['Siliguri', 88.43, 26.72],
    ['Agartala', 91.28, 23.83],
    ['Kolkata', 88.36, 22.57],
    ['Kanyakumari', 77.54, 8.09],
    ['Port Blair', 92.73, 11.62],
  ])('%s, near a border or a coast, is in India', (_, lng, lat) => {
    expect(covers(polygon(rectangle(lng - 0.03, lat - 0.03, lng + 0.03, lat + 0.03)), lng, lat)).toBe(true);
  });
});

describe('wards', () => {
  test('merge into one part, with the crack between them closed and the outer edge kept', () => {
    expect(read(solapurWards).exact.flat()).toHaveLength(1);
    expect(covers(solapurWards, SOLAPUR.lng, SOLAPUR.lat)).toBe(true);
    expect(covers(solapurWards, 75.95001, SOLAPUR.lat)).toBe(false);
  });

  test('a sliver fills and a real hole stays out, though its edge is in', () => {
    const holed = polygon(
      square,
      rectangle(75.86, 17.62, 75.8605, 17.6205),
      rectangle(75.9, 17.65, 75.91, 17.66),
    );
    expect(covers(holed, 75.8602, 17.6202)).toBe(true);
    expect(covers(holed, 75.905, 17.655)).toBe(false);
    expect(covers(holed, 75.905, 17.65)).toBe(true);
  });

  test('a part listed as a hole is covered, and a hole listed first is not', () => {
    expect(covers(polygon(square, rectangle(76, 17.61, 76.1, 17.71)), 76.05, 17.66)).toBe(true);
    const holeFirst = polygon(rectangle(75.9, 17.65, 75.91, 17.66), square);
    expect([covers(holeFirst, 75.86, 17.62), covers(holeFirst, 75.905, 17.655)]).toEqual([true, false]);
  });

  test('give their names, without numbering or capitals, from whichever property holds them', () => {
    const names = (...properties: object[]): string[] =>
      read(collection(...properties.map((each) => ward(square, each)))).wards.map(({ name }) => name);
    expect(read(solapurWards).wards.map(({ name }) => name)).toEqual(['Murarji Peth', 'Ashok Chowk']);
    expect(names({ name: 'Admin Ward 01 Aundh' }, { name: '२ विमाननगर' })).toEqual(['Aundh', 'विमाननगर']);
    expect(names({ name: 'Ward 39' }, { name: '34, Zone E' }, { name: 'K/E' })).toEqual([]);
    expect(names({ NameOfTheCorporator: 'Sample One' }, { NameOfTheCorporator: 'Sample Two' })).toEqual([]);
  });
});

test('phones get a light outline that keeps the shape, and the exact one keeps its corners', () => {
  const { exact, outline, simplified } = read(polygon(circle(3000)));
  expect(simplified).toBe(true);
  expect(exact.flat(2).length).toBeGreaterThan(2900);
  expect(outline.flat(2).length).toBeLessThanOrEqual(201);
  const light = new Area(outline);
  expect(Math.max(...exact.flat(2).map((corner) => light.distanceM(pointOf(corner))))).toBeLessThan(20);
});

test('every corner and edge of any outline is covered, and a metre beyond its corners is not', () => {
  const reach = fc.double({ min: 0.005, max: 0.2, noNaN: true });
  const turn = fc.double({ min: 0, max: 1, noNaN: true });
  const star = fc.array(reach, { minLength: 3, maxLength: 40 });
  fc.assert(
    fc.property(star, turn, turn, (reaches, start, share) => {
      const at = (index: number, beyond = 0): Corner => {
        const angle = 2 * Math.PI * (start + index / reaches.length);
        const length = (reaches[index % reaches.length] ?? 0) + beyond;
        return [SOLAPUR.lng + length * Math.cos(angle), SOLAPUR.lat + length * Math.sin(angle)];
      };
      const area = new Area(read(polygon(reaches.map((_, index) => at(index)))).exact);
      reaches.forEach((_, index) => {
        const [from, to] = [pointOf(at(index)), pointOf(at(index + 1))];
        const onEdge = {
          lat: from.lat + share * (to.lat - from.lat),
          lng: from.lng + share * (to.lng - from.lng),
        };
        expect(area.contains(from) && area.contains(onEdge)).toBe(true);
      });
      expect(area.contains(area.innerPoint())).toBe(true);
      expect(area.contains(pointOf(at(reaches.indexOf(Math.max(...reaches)), 1e-5)))).toBe(false);
    }),
    { seed: 7, numRuns: 300 },
  );
});
