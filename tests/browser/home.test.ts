import { expect, test } from 'vitest';
import { newPhone, serverForFile } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, tap } from './support';

const server = await serverForFile();

test('acceptance 2: a bike is added, and appears in Vehicles and in the Get Help picker', async () => {
  const page = await openApp(server, { as: await server.signIn(newPhone()) });
  await tap(page, 'Vehicles');
  await see(page, 'No vehicles yet');
  await expectAccessible(page, 'vehicles-empty');
  await tap(page, 'Add vehicle');
  await fill(page, 'Registration number', 'ABCDEFG');
  await fill(page, 'Make', 'Honda');
  await see(page, 'This looks unusual');
  await fill(page, 'Registration number', 'mh 12 ab 1234');
  await fill(page, 'Model', 'Activa');
  await tap(page, 'Save vehicle');
  await see(page, 'Enter the year in four digits');
  await expectAccessible(page, 'vehicle-form');
  await fill(page, 'Year', '२०२१');
  await page.keyboard.press('Enter');

  await see(page, 'MH12AB1234 · 2021');
  await expectAccessible(page, 'vehicles');
  await tap(page, 'Back');
  await tap(page, /^Get Help/);
  await control(page, /MH12AB1234/, 'radio').waitFor();
});

test('the vehicle form shows the server’s refusal by its field, and Back asks before losing typed text', async () => {
  const customer = await server.customer();
  await customer.call('POST /vehicles', {
    body: { ...customer.vehicle, make: 'Bajaj', regNo: 'MH14XY9876' },
  });
  const page = await openApp(server, { as: customer, path: 'vehicles' });
  await tap(page, /^Bajaj/);
  await fill(page, 'Registration number', 'MH-12-AB-1234');
  await tap(page, 'Save vehicle');
  const plate = control(page, 'Registration number', 'textbox');
  await expect.poll(() => plate.getAttribute('aria-invalid')).toBe('true');

  await page.goBack();
  await tap(page, 'Keep editing');
  expect(await plate.inputValue()).toBe('MH-12-AB-1234');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, /MH14XY9876/);
  await tap(page, 'Delete vehicle');
  await tap(page, 'Delete');
  await see(page, 'MH12AB1234');
  await gone(page, 'MH14XY9876');
});

test('an open request takes the place of Get Help, and keeps its vehicle from being deleted', async () => {
  const customer = await server.customer();
  const request = await customer.ask();
  const page = await openApp(server, { as: customer });
  await see(page, `#${request.ref}`);
  expect(await control(page, /^Get Help/).count()).toBe(0);
  await expectAccessible(page, 'home-request');

  await tap(page, 'Vehicles');
  await tap(page, new RegExp(`${request.vehicle.regNo} · \\d{4}`));
  await tap(page, 'Delete vehicle');
  await tap(page, 'Delete');
  expect(await page.getByRole('alert').innerText()).toMatch(/request/);
  await tap(page, 'Back');
  await tap(page, 'Back');

  await customer.call('POST /requests/:id/status', {
    params: { id: request.id },
    body: { status: 'cancelled' },
  });
  await control(page, /^Get Help/).waitFor();
});

test('a screen whose code could not be fetched says so, and loads on retry', async () => {
  const page = await openApp(server, {
    as: await server.customer(),
    prepare: (blank) => blank.route('**/later-screens-*', (route) => route.abort()),
  });
  await tap(page, 'Vehicles');
  await see(page, 'This did not load');
  await page.unrouteAll();
  await tap(page, 'Try again');
  await control(page, 'Add vehicle').waitFor();
});

test('from 17:30 Home warns of the closing', async () => {
  await server.setClock('2027-01-05T12:10:00Z');
  const page = await openApp(server, { as: await server.customer() });
  await see(page, 'Closing at 6:00 PM');
  expect(await control(page, /^Get Help/).isEnabled()).toBe(true);
});

test('a phone set to London is told India’s hours', async () => {
  await server.setClock('2027-01-09T12:30:00Z');
  const page = await openApp(server, {
    as: await server.customer(),
    timezoneId: 'Europe/London',
    locale: 'en-GB',
  });
  await see(page, 'Opens Monday 9:00 AM');
  expect(await control(page, /^Get Help/).isDisabled()).toBe(true);
});

test('acceptance 4: on Sunday at 11:00 Get Help is disabled, and "Opens Monday 9:00 AM" is shown', async () => {
  await server.setClock('2027-01-10T05:30:00Z');
  const page = await openApp(server, { as: await server.customer() });
  await see(page, 'Opens Monday 9:00 AM');
  expect(await control(page, /^Get Help/).isDisabled()).toBe(true);
  await expectAccessible(page, 'home-closed');
});
