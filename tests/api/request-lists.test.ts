import { expect, test } from 'vitest';
import { serverForFile } from '../support';

const server = await serverForFile();
const operator = await server.operator();
const customer = await server.customer({ regNo: 'MH14XY9000' });
const made = [];
for (const address of ['Kothrud', '100% Road', 'कर्वे रस्ता', 'Baner']) {
  if (made.length > 0)
    await customer.call('POST /requests/:id/status', { params: made[0], body: { status: 'cancelled' } });
  made.unshift(await customer.ask({ address }));
}
await (await server.customer()).ask();

const addresses = async (query: object, who = customer) =>
  (await who.call('GET /requests', { query })).items.map(({ address }) => address);

test('pages run newest first, with no row twice or missed', async () => {
  const first = await customer.call('GET /requests', { query: { limit: 3 } });
  const second = await customer.call('GET /requests', { query: { limit: 3, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made.map(({ id }) => id));
  expect(second.nextCursor).toBeNull();
});

test('filters and counts', async () => {
  expect(await addresses({ status: 'open' })).toEqual(['Baner']);
  expect(await addresses({ vehicleId: crypto.randomUUID() })).toEqual([]);
  expect(await customer.call('GET /request-counts')).toEqual({
    open: 1,
    completed: 0,
    cancelled: 3,
    expired: 0,
  });
});

test('a search is text, never a pattern', async () => {
  expect(await addresses({ search: '%' })).toEqual(['100% Road']);
  expect(await addresses({ search: ' KOTHRUD ' })).toEqual(['Kothrud']);
  expect(await addresses({ search: 'कर्वे' })).toEqual(['कर्वे रस्ता']);
  expect(await addresses({ search: `#${made[0].ref.toLowerCase()}` })).toEqual(['Baner']);
  expect(await addresses({ search: 'xy 9000' })).toHaveLength(4);
});

test('an operator finds requests by phone, plate or reference', async () => {
  for (const search of [`0${customer.phone.slice(3)}`, 'mh-14-xy-9000'])
    expect(await addresses({ search }, operator as never)).toHaveLength(4);
  expect(await addresses({ search: made[1].ref }, operator as never)).toEqual(['कर्वे रस्ता']);
});

test('a mechanic’s finished job holds no contact', async () => {
  const { mechanic, customer: helped } = await server.job('completed');
  const { items } = await mechanic.call('GET /requests', { query: { status: 'ended' } });
  expect(items).toHaveLength(1);
  expect(JSON.stringify(items)).not.toContain(helped.phone);
});

test('a waiting customer sees their place in the queue', async () => {
  const late = await server.customer();
  expect((await late.call('GET /requests/:id', { params: await late.ask() })).queuePlace).toBe(3);
});
