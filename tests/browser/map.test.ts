import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locator, Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';
import type { Point } from '@shared/rules/geo';
import { iso } from '@shared/rules/india-time';
import { importRoads } from '../../server/routing/import-roads';
import { serverForFile } from '../support';
import { gridExtract, junction } from '../support/grid-extract';
import { control, expectAccessible, openApp, see, tap } from './support';

const roadsFolder = await mkdtemp(join(tmpdir(), 'roads-'));
await writeFile(join(roadsFolder, 'grid.osm.pbf'), gridExtract());
await importRoads(join(roadsFolder, 'grid.osm.pbf'), roadsFolder, () => {});
const server = await serverForFile({ config: { roadsFolder } });
afterAll(() => rm(roadsFolder, { recursive: true }));

const mapOf = (page: Page) => page.getByRole('application');
const scaleIs = (page: Page, distance: string) => control(page, `Scale: ${distance}`, 'img').waitFor();

async function middleOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const isAt = (element: Locator, x: number, y: number) =>
  expect.poll(() => middleOf(element)).toEqual({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });

async function drag(page: Page, { x, y }: { x: number; y: number }, right: number, down: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: 4 });
  await page.mouse.up();
}

async function openPinStep(options: Parameters<typeof openApp>[1] = {}) {
  const customer = await server.customer();
  const page = await openApp(server, { as: customer, path: 'get-help', at: junction(10, 7.5), ...options });
  await see(page, /Activa/);
  await tap(page, 'Continue');
  await tap(page, /^Flat tyre/, 'radio');
  await tap(page, 'Continue');
  const pin = control(page, 'Where the vehicle is');
  const address = control(page, /^Address/, 'textbox');
  const addressIs = (street: RegExp) => expect.poll(() => address.inputValue()).toMatch(street);
  await addressIs(/Row 10 Road/);
  return { page, pin, addressIs, home: await middleOf(pin) };
}

// At the opening zoom, the grid's streets are 49 pixels apart from north to south.
test('the pin moves by a drag, a tap and the arrow keys, on a map of credited streets', async () => {
  const { page, pin, addressIs, home } = await openPinStep();
  await see(page, '© OpenStreetMap contributors');
  const tile = mapOf(page).locator('img[src*="/map/tile"]').first();
  await expect.poll(() => tile.evaluate((image: any) => image.naturalWidth)).toBe(512);
  await expectAccessible(page, 'map-pin');

  await drag(page, home, 0, -49);
  await addressIs(/Row 11 Road/);
  await isAt(pin, home.x, home.y - 49);

  await page.mouse.click(home.x, (await middleOf(mapOf(page))).y + 49);
  await addressIs(/Row 9 Road/);

  await pin.focus();
  await page.keyboard.press('Shift+ArrowUp');
  await addressIs(/Row 10 Road/);
});

test('the map pans, zooms by wheel, button, key and pinch, and recentres', async () => {
  const { page, pin, addressIs, home } = await openPinStep({ hasTouch: true });
  await drag(page, { x: home.x - 90, y: home.y }, 30, 40);
  await isAt(pin, home.x + 30, home.y + 40);

  await scaleIs(page, '200 m');
  await page.mouse.wheel(0, -200);
  await scaleIs(page, '100 m');
  await tap(page, 'Zoom in');
  await scaleIs(page, '50 m');
  await mapOf(page).press('-');
  await scaleIs(page, '100 m');

  const touch = await page.context().newCDPSession(page);
  const fingers = (type: 'touchStart' | 'touchMove', apart: number) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((side) => ({ x: home.x - 20 + (side * apart) / 2, y: home.y - 40 })),
    });
  await fingers('touchStart', 160);
  for (const apart of [120, 80, 40]) await fingers('touchMove', apart);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await scaleIs(page, '500 m');

  await tap(page, 'Recentre the map');
  await isAt(pin, home.x, home.y);
  await addressIs(/Row 10 Road/);
});

test('the route is fetched once and shortens as the marker glides, and again only off the path', async () => {
  const [customer, mechanic] = await Promise.all([server.customer(), server.mechanic()]);
  const request = await server.assign(await customer.ask(junction(10, 20)), mechanic);
  await mechanic.call('POST /requests/:id/status', { params: request, body: { status: 'en_route' } });
  const socket = await mechanic.socket();
  const report = (point: Point) =>
    socket.send({ type: 'position', ...point, accuracyM: 5, at: iso(server.clock.now()) });
  report(junction(10, 2));

  let routesFetched = 0;
  const page = await openApp(server, {
    as: customer,
    path: `tracking/${request.id}`,
    reducedMotion: 'no-preference',
    prepare: async (fresh) => {
      fresh.on('request', (call) => (routesFetched += Number(call.url().includes('/route?'))));
      await fresh.clock.install();
    },
  });
  const line = mapOf(page).locator('img[src^="data:"]');
  const drawn = () => line.evaluateAll((images: any[]) => images.map(({ src }) => src).join());
  await expect.poll(drawn).not.toBe('');
  await expectAccessible(page, 'map-route');

  const marker = mapOf(page).getByRole('img', { name: /Test Mechanic/ });
  const [before, start] = [await drawn(), await middleOf(marker)];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  report(junction(10, 4));
  await expect.poll(drawn).not.toBe(before);
  await page.clock.runFor(700);
  await expect.poll(async () => (await middleOf(marker)).x).toBeGreaterThan(start.x);
  const midway = await middleOf(marker);
  await page.clock.runFor(20_000);
  await expect.poll(async () => (await middleOf(marker)).x).toBeGreaterThan(midway.x + 5);
  expect(routesFetched).toBe(1);

  await page.clock.resume();
  report(junction(15, 4));
  await expect.poll(() => routesFetched).toBe(2);
  socket.close();
});

test('a corner of an outline moves by a drag and by the keyboard', async () => {
  const page = await openApp(server, { as: await server.operator(), path: 'region-editor' });
  await mapOf(page).click({ position: { x: 100, y: 100 } });
  const corner = control(page, 'Corner 1');
  const placed = await middleOf(corner);
  await drag(page, placed, 40, 30);
  await isAt(corner, placed.x + 40, placed.y + 30);
  await corner.press('ArrowLeft');
  await isAt(corner, placed.x + 30, placed.y + 30);
  expect(await control(page, /^Corner \d/).count()).toBe(1);
});

test('a tile that failed is fetched again, and the pin works meanwhile', async () => {
  const { page, home, addressIs } = await openPinStep({
    prepare: (fresh) => fresh.route('**/map/tile?*', (call) => call.abort()),
  });
  await drag(page, home, 0, -49);
  await addressIs(/Row 11 Road/);
  await page.unrouteAll();
  await page.waitForResponse((reply) => reply.url().includes('/map/tile') && reply.ok());
});
