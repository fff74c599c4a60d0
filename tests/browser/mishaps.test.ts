import { expect, test } from 'vitest';
import { PUNE, serverForFile } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, tap } from './support';

const server = await serverForFile();
const operator = await server.operator();

type Customer = Awaited<ReturnType<typeof server.customer>>;
const requestsOf = async (customer: Customer) => (await customer.call('GET /requests')).items;

async function atProblemStep(at?: typeof PUNE) {
  const customer = await server.customer();
  const page = await openApp(server, { as: customer, path: 'get-help', at });
  await tap(page, /MH12AB1234/, 'radio');
  await tap(page, /^Flat tyre/, 'radio');
  return { customer, page };
}

test('a double tap on Continue does not submit', async () => {
  const { customer, page } = await atProblemStep(PUNE);
  // Both taps come from the page, so that a slow machine cannot part them.
  const wasBlocked = await control(page, 'Continue').evaluate(async (button) => {
    button.click();
    await Promise.resolve();
    const submit = button.ownerDocument.querySelector('[aria-label="Submit request"]');
    submit.click();
    return submit.disabled;
  });
  expect(wasBlocked).toBe(true);
  await see(page, 'Covered: Pune');
  expect(await requestsOf(customer)).toEqual([]);
});

test('naming only a city asks before a mechanic is sent to its middle, also after a reload', async () => {
  const { customer, page } = await atProblemStep();
  await tap(page, 'Continue');
  await tap(page, 'Pune');
  await see(page, 'The pin is only at the middle of the city');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toMatch(/isTownCentre\W+true/);
  await page.reload();
  await tap(page, 'Submit request');
  await see(page, 'Is the vehicle at the pin?');
  await expectAccessible(page, 'town-centre');
  await tap(page, 'Move the pin');
  expect(await requestsOf(customer)).toEqual([]);

  await page.getByLabel('Search a place or paste coordinates').fill('near kothrud depot');
  await tap(page, /^Kothrud/);
  await tap(page, 'Submit request');
  await expect
    .poll(() => requestsOf(customer))
    .toMatchObject([{ address: expect.stringContaining('Kothrud') }]);
});

test('a typed address outlasts a reload and a move of the pin', async () => {
  const { page } = await atProblemStep(PUNE);
  await tap(page, 'Continue');
  await see(page, 'Covered: Pune');
  await fill(page, 'Address', 'Shop 4, by the temple');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('by the temple');
  await page.reload();
  await page.getByLabel('Search a place or paste coordinates').fill('kothrud');
  await tap(page, /^Kothrud/);
  await control(page, /^Use “Kothrud/).waitFor();
  expect(await control(page, 'Address', 'textbox').inputValue()).toBe('Shop 4, by the temple');
});

test('an address that could not be looked up comes with the connection', async () => {
  const { page } = await atProblemStep();
  await tap(page, 'Continue');
  await page.context().setOffline(true);
  await page.getByLabel('Search a place or paste coordinates').fill(`${PUNE.lat}, ${PUNE.lng}`);
  await tap(page, /^Go to these coordinates/);
  await see(page, 'We could not look up this place');
  await page.context().setOffline(false);
  await see(page, 'Covered: Pune');
});

test('the question about cancelling closes, saying why, when the mechanic arrives', async () => {
  const { customer, mechanic, request } = await server.job('en_route');
  const page = await openApp(server, { as: customer, path: `tracking/${request.id}` });
  await tap(page, 'Cancel request');
  await page.getByRole('dialog').waitFor();
  await mechanic.call('POST /requests/:id/status', { params: request, body: { status: 'arrived' } });
  await see(page, 'Not cancelled: the mechanic has arrived.');
  expect(await page.getByRole('dialog').count()).toBe(0);
});

test('it closes too when the request ends', async () => {
  const { customer, request } = await server.job();
  const page = await openApp(server, { as: customer, path: `tracking/${request.id}` });
  await tap(page, 'Cancel request');
  await page.getByRole('dialog').waitFor();
  await operator.call('POST /requests/:id/status', { params: request, body: { status: 'cancelled' } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see(page, 'This request was cancelled');
});

test('a reload asks before it loses what was typed', async () => {
  const page = await openApp(server, { as: await server.customer(), path: 'vehicle-form' });
  await control(page, 'Make', 'textbox').click();
  await page.keyboard.type('Honda');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  expect(await control(page, 'Make', 'textbox').inputValue()).toBe('Honda');
});

test('a later request retires the news that nobody is coming', async () => {
  const customer = await server.customer();
  for (const canceller of [operator, customer])
    await canceller.call('POST /requests/:id/status', {
      params: await customer.ask(),
      body: { status: 'cancelled' },
    });
  const page = await openApp(server, { as: customer, path: 'inbox' });
  await see(page, 'Request cancelled by our team');
  await tap(page, /Home/, 'tab');
  await control(page, /^Get Help/).waitFor();
  await page.waitForLoadState('networkidle');
  expect(await control(page, 'What to do now').count()).toBe(0);
});

test('a cancellation by an operator stays on Home, and leads to other help', async () => {
  const customer = await server.customer({ name: 'Smt. Sample Rider' });
  const params = await customer.ask();
  await operator.call('POST /requests/:id/status', { params, body: { status: 'cancelled' } });
  const page = await openApp(server, { as: customer });
  await see(page, 'Hello, Sample');
  await control(page, 'What to do now').waitFor();
  await expectAccessible(page, 'home-stranded');
  await tap(page, 'What to do now');
  await control(page, /1033/).first().waitFor();
  await expect.poll(() => customer.call('GET /notification-count')).toEqual({ unread: 0 });
});

test('a cancelled job stays on Jobs until the mechanic has seen it', async () => {
  const { customer, mechanic, request } = await server.job('en_route');
  await customer.call('POST /requests/:id/status', { params: request, body: { status: 'cancelled' } });
  const page = await openApp(server, { as: mechanic });
  await page.getByRole('main').getByText(`Job #${request.ref} was cancelled. Do not go there.`).waitFor();
  await expectAccessible(page, 'jobs-cancelled');
  await tap(page, 'Got it');
  await gone(page, 'Got it');
  await expect.poll(async () => (await mechanic.call('GET /notifications')).items[0]?.read).toBe(true);
});

test('a mechanic who signs out with no signal goes off duty once there is one', async () => {
  const mechanic = await server.mechanic();
  await mechanic.call('POST /duty', { body: { onDuty: true } });
  const isOnDuty = async () =>
    (await operator.call('GET /operator/mechanics/:id', { params: mechanic })).onDuty;
  const page = await openApp(server, { as: mechanic, path: 'settings' });
  await control(page, /^Sign out/).waitFor();
  await page.context().setOffline(true);
  await tap(page, /^Sign out/);
  await tap(page, 'Yes, sign out');
  await control(page, /number/i, 'textbox').waitFor();
  expect(await isOnDuty()).toBe(true);

  await page.context().setOffline(false);
  await expect.poll(isOnDuty).toBe(false);
  await expect
    .poll(() => page.evaluate('JSON.stringify(sessionStorage)'))
    .not.toContain(mechanic.refreshToken);
});
