import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, iso } from '@shared/rules/india-time';
import { periodEnd } from '@shared/rules/plan';
import { newPhone, serverForFile, serverForTest, TUESDAY_10, type Person } from '../support';

const server = await serverForFile();
beforeEach(() => server.setClock(TUESDAY_10));

let payments = 0;
const buy = (person: Person, receipt = `local:${++payments}`, storeProductId = 'roadside.monthly') =>
  person.attempt('POST /subscriptions/verify', { body: { storeProductId, receipt } });
const friendOf = (referrer: Person, phone = newPhone()) =>
  server.signIn(phone, 'Test Friend', referrer.profile.referralCode);

test.each([
  ['2027-01-31T00:30:00+05:30', 'month', '2027-02-28T00:30:00+05:30'],
  ['2027-12-15T23:59:00+05:30', 'month', '2028-01-15T23:59:00+05:30'],
  ['2028-02-29T10:00:00+05:30', 'year', '2029-02-28T10:00:00+05:30'],
] as const)('from %s, a %s ends at %s', (start, period, end) => {
  expect(iso(periodEnd(Date.parse(start), period))).toBe(iso(Date.parse(end)));
});

test('a subscription is active, then in grace with priority, then expired, by the clock alone', async () => {
  const person = await server.customer();
  expect(await person.call('GET /subscription')).toEqual({ subscription: null });
  const renewsAt = Date.parse((await buy(person)).body.renewsAt);
  expect(iso(renewsAt)).toMatch(/^2027-02-05T04:3/);

  const standingAt = async (now: number) => {
    await server.setClock(now);
    const request = await person.ask();
    await person.call('POST /requests/:id/status', { params: request, body: { status: 'cancelled' } });
    return [(await person.call('GET /subscription')).subscription?.status, request.priority];
  };
  expect(await standingAt(renewsAt - HOUR_MS / 2)).toEqual(['active', true]);
  expect(await standingAt(renewsAt)).toEqual(['grace', true]);
  expect(await standingAt(renewsAt + 3 * DAY_MS - HOUR_MS / 2)).toEqual(['grace', true]);
  expect(await standingAt(renewsAt + 3 * DAY_MS)).toEqual(['expired', false]);
});

test('a new receipt renews, a replay extends nothing, and no other account can use it', async () => {
  const [person, other] = await Promise.all([server.signIn(newPhone()), server.signIn(newPhone())]);
  const first = await buy(person, 'local:shared');
  expect((await buy(person, 'local:shared', 'roadside.yearly')).body).toEqual(first.body);
  expect((await buy(other, 'local:shared')).body.error.code).toBe('receipt_used');
  expect((await buy(person)).body).toMatchObject({
    renewsAt: expect.stringMatching(/^2027-03-05/),
    firstPaidAt: first.body.firstPaidAt,
  });

  await person.call('DELETE /me');
  expect((await buy(other, 'local:shared')).status).toBe(409);
  expect((await buy(other, 'forged')).body.error.field).toBe('receipt');
  expect((await buy(other, 'local:new', 'no.such.plan')).body.error.field).toBe('storeProductId');
  expect(await other.call('GET /subscription')).toEqual({ subscription: null });
});

test('twenty activations at once credit ₹50 once, and each payment counts once', async () => {
  const referrer = await server.signIn(newPhone());
  const friend = await friendOf(referrer);
  expect(await referrer.call('GET /referrals')).toEqual({ count: 1, rewardedCount: 0, earnedPaise: 0 });
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, index) => buy(friend, `local:race-${index % 10}`)),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));

  expect(await referrer.call('GET /wallet')).toMatchObject({
    balancePaise: 5000,
    items: [{ amountPaise: 5000, kind: 'referral_reward' }],
  });
  expect(await referrer.call('GET /referrals')).toEqual({ count: 1, rewardedCount: 1, earnedPaise: 5000 });
  expect((await friend.call('GET /subscription')).subscription?.renewsAt).toMatch(/^2027-11-05/);
  expect((await friend.call('GET /wallet')).balancePaise).toBe(0);
});

test('a number that deletes and rejoins earns nothing more, and the referrer keeps the reward', async () => {
  const referrer = await server.signIn(newPhone());
  const friend = await friendOf(referrer);
  await buy(friend);
  await friend.call('DELETE /me');
  expect((await buy(await friendOf(referrer, friend.phone))).status).toBe(200);
  await buy(await friendOf(referrer));
  expect(await referrer.call('GET /wallet', { query: { limit: 1 } })).toMatchObject({
    balancePaise: 10_000,
    items: [{}],
  });
});

test('a friend can subscribe while the referrer deletes their account', async () => {
  const referrer = await server.signIn(newPhone());
  const friends = await Promise.all([1, 2, 3, 4].map(() => friendOf(referrer)));
  const replies = await Promise.all([
    ...friends.map((friend) => buy(friend)),
    referrer.attempt('DELETE /me'),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 204]);
});

test('a referrer and their friends can all delete their accounts at once', async () => {
  const referrer = await server.signIn(newPhone());
  const people = [referrer, ...(await Promise.all([1, 2, 3, 4].map(() => friendOf(referrer))))];
  const replies = await Promise.all(people.map(({ attempt }) => attempt('DELETE /me')));
  expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(204));
});

test('operators add and edit plans', async () => {
  const operator = await server.operator();
  const body = {
    name: ' Fleet ',
    period: 'year' as const,
    benefits: ['Priority', ' '],
    storeProductId: 'roadside.fleet',
  };
  const plan = await operator.call('POST /operator/plans', { body });
  expect(plan).toMatchObject({ name: 'Fleet', benefits: ['Priority'], priority: true });
  const edit = (change: object) =>
    operator.attempt('PATCH /operator/plans/:planId', { params: { planId: plan.id }, body: change });
  expect((await edit({ storeProductId: 'roadside.monthly' })).body.error.code).toBe('duplicate_product');
  await edit({ name: 'Fleet Yearly' });
  expect((await operator.call('GET /plans')).items.at(-1)).toEqual({ ...plan, name: 'Fleet Yearly' });
});

test('with no verifier, nothing is on sale and a local receipt is refused', async () => {
  const live = await serverForTest({ parts: { receiptVerifier: undefined } });
  const person = await live.signIn(newPhone());
  expect((await person.call('GET /plans')).onSale).toBe(false);
  expect((await buy(person)).body.error.code).toBe('not_on_sale');
});

test('customers read the first plans in their language, and an operator’s own words as written', async () => {
  const service = await serverForTest();
  const [person, operator] = [await service.customer(), await service.operator()];
  const inMarathi = async (who: Person, route: string) =>
    (await who.attempt(route, { headers: { 'Accept-Language': 'mr' } })).body;
  await buy(person);
  await operator.call('PATCH /operator/plans/:planId', {
    params: { planId: 'monthly' },
    body: { benefits: ['Ahead of the queue for a mechanic', 'Free air'] },
  });
  expect((await inMarathi(person, 'GET /plans')).items[0]).toMatchObject({
    name: 'प्राधान्य मासिक',
    benefits: ['मेकॅनिकसाठी रांगेत पुढे', 'Free air'],
  });
  expect((await inMarathi(person, 'GET /subscription')).subscription.planName).toBe('प्राधान्य मासिक');
  expect((await inMarathi(operator, 'GET /plans')).items[0].name).toBe('Priority Monthly');
});
