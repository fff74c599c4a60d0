import { afterAll, expect, test } from 'vitest';
import { distanceM } from '@shared/rules/geo';
import { demoCustomer, demoMechanic } from '../../server/demo/accounts';
import { demoConfig } from '../../server/demo/demo-config';
import { startDemo } from '../../server/demo/start-demo';
import { newPostgresDatabase, peopleOf, TUESDAY_10, type Person } from '../support';
import { SOLAPUR, solapurWards } from '../support/boundaries';

const config = demoConfig({ data: 'no-such-folder', databaseUrl: await newPostgresDatabase() });
const demo = await startDemo(
  { ...config, port: 0, rateLimits: false },
  { clock: Date.parse(TUESDAY_10), beatMs: 30 },
);
afterAll(demo.close);
const people = peopleOf(demo.url);

const detail = (customer: Person, params: { id: string }) => customer.call('GET /requests/:id', { params });
const reaches = (status: string, ...request: Parameters<typeof detail>) =>
  expect.poll(async () => (await detail(...request)).status, { timeout: 50_000 }).toBe(status);

/** Another city's job takes many beats, so whoever has not acted by its end has stood down. */
async function aWholeJobElsewhere() {
  const customer = await people.customer();
  await reaches('completed', customer, await customer.ask({ lat: 19.1197, lng: 72.8468 }));
}

test('the sample customer has a vehicle and a little history', async () => {
  const customer = await people.signIn(demoCustomer.phone);
  expect((await customer.call('GET /vehicles')).items).toHaveLength(1);
  const { items } = await customer.call('GET /requests');
  expect(items.map(({ status, createdAt }) => [status, createdAt < TUESDAY_10])).toEqual(
    Array(2).fill(['completed', true]),
  );
});

test('a customer alone sees a whole job, with the mechanic drawing nearer', async () => {
  const customer = await people.customer();
  const socket = await customer.socket();
  const request = await customer.ask();
  await reaches('completed', customer, request);

  const { events } = await detail(customer, request);
  expect(events.map(({ status }) => status).join(' ')).toBe(
    'requested assigned en_route arrived in_progress completed',
  );
  const distances = socket.all('mechanic.position').map((fix) => distanceM(fix, request));
  expect(distances.length).toBeGreaterThan(5);
  expect(distances).toEqual(distances.toSorted((a, b) => b - a));
});

test('a region that is switched on later is served too, for cars as well', async () => {
  await (
    await people.operator()
  ).call('POST /operator/regions', {
    body: { name: 'Solapur', polygon: solapurWards, active: true },
  });
  const customer = await people.customer({ type: 'car' });
  await reaches('completed', customer, await customer.ask(SOLAPUR));
});

test('a mechanic stands down for a person, who is given the job, and carries on when they leave', async () => {
  const person = await people.signIn(demoMechanic(1).phone);
  const socket = await person.socket();
  const customer = await people.customer();
  const request = await customer.ask();
  await aWholeJobElsewhere();
  expect(await detail(customer, request)).toMatchObject({ status: 'assigned', mechanicId: person.id });
  socket.close();
  await reaches('completed', customer, request);
});

test('the operator stands down for a person', async () => {
  const [busy, customer] = await Promise.all([people.customer(), people.customer()]);
  const socket = await (await people.operator()).socket();
  const underWay = await people.assign(await busy.ask(), await people.signIn(demoMechanic(2).phone));
  const request = await customer.ask();
  await reaches('completed', busy, underWay);
  expect((await detail(customer, request)).status).toBe('requested');
  socket.close();
  await reaches('completed', customer, request);
});
