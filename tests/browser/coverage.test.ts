import type { Page, Route } from 'playwright-core';
import { expect, test } from 'vitest';
import { PUNE, serverForFile } from '../support';
import {
  kmlOf,
  polygon,
  rectangle,
  SOLAPUR,
  solapurWards,
  squareAround,
  textOf,
} from '../support/boundaries';
import { control, expectAccessible, fill, gone, openApp, see, tap } from './support';

const server = await serverForFile();
const operator = await server.operator();
const SEARCH = 'Search a place or paste coordinates';

async function toPinStep(page: Page): Promise<void> {
  await see(page, /Activa/);
  await tap(page, 'Continue');
  await tap(page, /^Flat tyre/, 'radio');
  await tap(page, 'Continue');
}

async function openPinStep(visit: Parameters<typeof openApp>[1] = {}) {
  const customer = await server.customer();
  const page = await openApp(server, { as: customer, path: 'get-help', ...visit });
  await toPinStep(page);
  const requests = async () => (await customer.call('GET /requests')).items;
  return { page, customer, requests };
}

async function chooseFile(page: Page, button: string, name: string, file: unknown): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(textOf(file)) });
}

const addressOn = (page: Page) => expect.poll(() => control(page, 'Address', 'textbox').inputValue());
const regionNamed = async (name: string) =>
  (await operator.call('GET /operator/regions')).items.find((region) => region.name === name);

test('acceptance 5: a pin outside every region says so and makes no request', async () => {
  const { page, requests } = await openPinStep({ at: { lat: 51.5, lng: -0.12 } });
  await tap(page, 'Submit request');
  await page.getByRole('alert').filter({ hasText: 'Not yet available here' }).waitFor();
  await see(page, /The nearest covered area is Mumbai, \d+ km away/);
  expect(await requests()).toEqual([]);
  await expectAccessible(page, 'pin-outside');

  await tap(page, 'Pune');
  await see(page, 'Covered: Pune');
  await addressOn(page).toBe('Shivajinagar, Pune');
  await expectAccessible(page, 'pin-covered');
});

test('with location denied, the pin is set by search or coordinates, and a late address never wins', async () => {
  const { page, requests } = await openPinStep();
  await see(page, 'Location is off for this app');
  await expectAccessible(page, 'pin-denied');
  const held: Route[] = [];
  await page.route(/geo\/address\?lat=18\.5074/, (route) => void held.push(route));
  await fill(page, SEARCH, 'koth');
  await control(page, /^Kothrud/).waitFor();
  await expectAccessible(page, 'pin-search');
  await tap(page, /^Kothrud/);
  await expect.poll(() => held.length).toBe(1);

  await fill(page, SEARCH, `18°30'07.2"N 73°56'09.6"E`);
  await tap(page, /^Go to these coordinates/);
  await addressOn(page).toBe('Hadapsar, Pune');
  await Promise.all([page.waitForEvent('requestfinished'), held[0].continue()]);
  await tap(page, 'Submit request');
  await see(page, 'Finding a mechanic');
  expect(await requests()).toMatchObject([{ address: 'Hadapsar, Pune', lng: expect.closeTo(73.936, 4) }]);
});

test('a rough fix asks for a check, and a typed address outlives a failed and a later look-up', async () => {
  const { page } = await openPinStep({
    at: PUNE,
    geolocation: { latitude: PUNE.lat, longitude: PUNE.lng, accuracy: 1400 },
    prepare: (page) => page.route(/geo\/address/, (route) => route.fulfill({ status: 503 }), { times: 1 }),
  });
  await see(page, /Your location may be 1.4 km out/);
  await see(page, 'We could not look up this place');
  await fill(page, 'Address', 'Gate 2, bus depot');
  await control(page, 'Where the vehicle is').press('ArrowUp');
  await see(page, 'Covered: Pune');
  await gone(page, 'Check the pin');
  await addressOn(page).toBe('Gate 2, bus depot');
  await tap(page, 'Use “Shivajinagar, Pune”');
  await addressOn(page).toBe('Shivajinagar, Pune');
});

test('an operator imports a city and switches it on, and a waiting customer is told and gets help there', async () => {
  const { page: phone, customer, requests } = await openPinStep({ at: SOLAPUR });
  await tap(phone, 'Tell me when you arrive');
  await see(phone, 'We will tell you when we cover this place.');

  const desk = await openApp(server, { as: operator, path: 'demand' });
  await control(desk, /^Solapur\s?People waiting: 1/).waitFor();
  await expectAccessible(desk, 'demand');
  await tap(desk, 'Import a file');
  await chooseFile(desk, 'Choose a file', 'swapped.geojson', polygon(rectangle(17.6, 75.8, 17.7, 75.9)));
  await see(desk, /Latitude and longitude are swapped/);
  await expectAccessible(desk, 'import-refused');
  await chooseFile(desk, 'Choose a file', 'wards.geojson', solapurWards);
  await see(desk, 'Localities: 2');
  await fill(desk, 'Region name', 'Solapur');
  await expectAccessible(desk, 'import-preview');
  await tap(desk, 'Add region');
  await tap(desk, /^Solapur/, 'switch');
  await see(desk, /It has no verified mechanic/);
  await tap(desk, 'Switch on');

  await see(phone, 'Covered: Solapur');
  await see(await openApp(server, { as: customer, path: 'inbox' }), 'We now serve Solapur');
  await tap(phone, 'Submit request');
  await see(phone, 'Finding a mechanic');
  const [request] = await requests();
  await server.assign(
    request,
    await server.mechanic({ name: 'Solapur Mechanic', regionId: request.regionId }),
  );
  await see(phone, 'Solapur Mechanic');
  await see(desk, 'Open requests: 1');
  await expectAccessible(desk, 'regions');
});

test('an import over an existing region offers to replace its outline', async () => {
  const desk = await openApp(server, { as: operator, path: 'region-import' });
  await chooseFile(
    desk,
    'Choose a file',
    'nagpur.kml',
    kmlOf({ Nagpur: squareAround({ lat: 21.14, lng: 79.08 }) }),
  );
  expect(await control(desk, /^Replace the outline of Nagpur/, 'radio').isChecked()).toBe(true);
  await expectAccessible(desk, 'import-replace');
  await tap(desk, 'Replace outline');
  await see(desk, 'Nagpur has its new outline.');
  expect(await regionNamed('Nagpur')).toMatchObject({ approximate: false, areaKm2: expect.closeTo(115, -1) });
});

test('an operator draws a region, mends a bow-tie, then renames and reshapes it', async () => {
  const desk = await openApp(server, {
    as: operator,
    path: 'regions',
    viewport: { width: 1200, height: 800 },
  });
  const tapMap = (x: number, y: number) =>
    control(desk, 'Map of the outline', 'application').click({ position: { x, y } });
  await tap(desk, 'Draw a region');
  await fill(desk, 'Region name', 'Satra');
  await fill(desk, SEARCH, 'satara');
  await tap(desk, /^Satara/);
  for (const [x, y] of [
    [200, 200],
    [500, 200],
    [200, 500],
    [500, 500],
  ])
    await tapMap(x, y);
  await tap(desk, 'Add region');
  await see(desk, /The outline crosses itself/);
  await tap(desk, 'Corner 3');
  await tap(desk, 'Remove corner');
  await tapMap(200, 500);
  await expectAccessible(desk, 'region-draw-wide');
  await tap(desk, 'Add region');
  await control(desk, 'Edit Satra').waitFor();
  await expectAccessible(desk, 'regions-wide');
  const drawn = await regionNamed('Satra');
  expect(drawn?.polygon.coordinates.flat(2)).toHaveLength(5);

  await desk.setViewportSize({ width: 360, height: 740 });
  await tap(desk, 'Edit Satra');
  await fill(desk, 'Region name', 'Satara');
  await tap(desk, 'Edit outline');
  await control(desk, 'Corner 1').press('ArrowUp');
  await expectAccessible(desk, 'region-edit');
  await tap(desk, 'Save');
  await control(desk, 'Edit Satara').waitFor();
  const edited = await regionNamed('Satara');
  expect(edited?.id).toBe(drawn?.id);
  expect(edited?.areaKm2).not.toBe(drawn?.areaKm2);
});
