import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinates, readCoordinates } from '@shared/rules/coordinates';

test.each([
  '18.5204, 73.8567',
  ' (18.5204,73.8567) ',
  '18.5204 73.8567',
  '18.5204\n73.8567',
  '18,5204, 73,8567',
  '१८.५२०४, ७३.८५६७',
  '\u200e18.5204,\u00a073.8567\u200e',
  '18.5204° N, 73.8567° E',
  'N18.5204 E73.8567',
  'Lat: 18.5204, Long: 73.8567',
  'I am at 18.5204, 73.8567 near gate 2',
  '73.8567, 18.5204',
  `18°31'13.4"N 73°51'24.1"E`,
  '18º 31′ 13.4″ N, 73º 51′ 24.1″ E',
  '18°31’13.4”N 73°51’24.1”E',
  `N 18° 31.224' E 73° 51.402'`,
  'geo:18.5204,73.8567?z=17',
  'https://maps.google.com/?q=18.5204%2C73.8567',
  'https://www.google.com/maps/@18.5204,73.8567,17z',
  'https://www.google.com/maps/place/Shaniwar+Wada/@18.51,73.84,15z/data=!3m1!8m2!3d18.5204!4d73.8567',
  'https://www.google.com/maps/search/18.5204,+73.8567?entry=tts',
  'https://maps.apple.com/?ll=18.5204,73.8567&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=18.5204&mlon=73.8567#map=15/18.51/73.84',
  'https://www.openstreetmap.org/#map=17/18.5204/73.8567',
])('%j is central Pune', (pasted) => {
  const value = { lat: expect.closeTo(18.5204, 4), lng: expect.closeTo(73.8567, 4) };
  expect(readCoordinates(pasted)).toEqual({ ok: true, value });
});

test('south and west are negative', () => {
  expect(readCoordinates('33.87° S, 70.65° W')).toEqual({ ok: true, value: { lat: -33.87, lng: -70.65 } });
});

test.each(['Kothrud', 'Sector 21, Lane 5', '18.5204', '411038', '1.5 2.5 3.5', ''])(
  '%j is other text',
  (typed) => {
    expect(readCoordinates(typed)).toBeUndefined();
  },
);

test.each([
  ['0.0, 0.0', /not a real place/],
  ['118.5204, 273.8567', /not a real place/],
  ['https://maps.app.goo.gl/AbCd1234', /link holds no coordinates/],
])('%j is refused, saying why', (pasted, cause) => {
  expect(readCoordinates(pasted)).toMatchObject({ ok: false, problem: { en: expect.stringMatching(cause) } });
});

test('coordinates that the app writes for a place in India are read back', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(7, 37), between(68, 97), (lat, lng) => {
      const value = { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
      expect(readCoordinates(formatCoordinates({ lat, lng }))).toEqual({ ok: true, value });
    }),
    { seed: 11 },
  );
});
