import { expect, test } from 'vitest';
import { newPhone, serverForFile } from '../support';
import { control, expectAccessible, fill, openApp, see, shown, tap } from './support';

const server = await serverForFile({ parts: { demo: { clockMoved: false } } });

test('acceptance 9: a friend subscribes and renews, and the wallet shows +₹50 once', async () => {
  const referrer = await server.signIn(newPhone());
  const friend = await server.signIn(newPhone(), 'Test Friend', referrer.profile.referralCode);
  const wallet = await openApp(server, {
    as: referrer,
    path: 'wallet',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await see(wallet, 'No transactions yet');
  await expectAccessible(wallet, 'wallet-empty');

  const page = await openApp(server, { as: friend, path: 'plans' });
  for (const [outcome, message] of [
    ['Fail', /payment did not go through/],
    ['Cancel', 'Purchase cancelled'],
    ['Succeed', 'Renews on 5 Feb 2027'],
  ] as const) {
    expect(await friend.call('GET /subscription')).toEqual({ subscription: null });
    await tap(page, outcome, 'radio');
    await tap(page, 'Subscribe: Priority Monthly');
    await see(page, message);
  }
  await expectAccessible(page, 'plans');
  await see(wallet, '+₹50');

  await server.setClock('2027-02-06T10:00:00+05:30');
  await page.reload();
  await see(page, 'Payment due');
  await tap(page, 'Renew: Priority Monthly');
  await see(page, 'Renews on 6 Mar 2027');
  await tap(page, 'Restore purchase');
  await see(page, 'Purchase restored');
  await tap(page, 'Back');
  await control(page, /^Priority Monthly.*6 Mar 2027.*Active/).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'home-plan');

  await wallet.reload();
  await see(wallet, 'Referral reward');
  expect(await shown(wallet, '+₹50').count()).toBe(1);
  expect(await referrer.call('GET /wallet')).toMatchObject({
    balancePaise: 5000,
    items: [{ amountPaise: 5000 }],
  });
  await expectAccessible(wallet, 'wallet');

  await tap(wallet, 'Back');
  await tap(wallet, /^Referral code/);
  await see(wallet, 'Friends who joined');
  await expectAccessible(wallet, 'refer');
  await tap(wallet, 'Copy');
  await see(wallet, 'Copied');
  expect(await wallet.evaluate('navigator.clipboard.readText()')).toBe(referrer.profile.referralCode);
});

test('a purchase that cannot reach the server is sent after a restart, with no second payment', async () => {
  const buyer = await server.signIn(newPhone());
  const page = await openApp(server, { as: buyer, path: 'plans' });
  await page.route('**/subscriptions/verify', (route) => route.abort());
  await tap(page, 'Subscribe: Priority Monthly');
  await see(page, /^Paid\./);
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(`${server.url}/app/plans`);
  await see(page, /^Renews on/);
});

test('a purchase whose one call fails is sent again by itself', async () => {
  const page = await openApp(server, { as: await server.signIn(newPhone()), path: 'plans' });
  await page.route('**/subscriptions/verify', (route) => route.abort(), { times: 1 });
  await tap(page, 'Subscribe: Priority Monthly');
  await see(page, /^Renews on/);
});

test('an operator edits a plan', async () => {
  const page = await openApp(server, { as: await server.operator(), path: 'plan-editor' });
  await control(page, 'Add plan').waitFor();
  await tap(page, 'Edit plan: Priority Yearly');
  await fill(page, 'Store product ID', 'roadside.monthly');
  await tap(page, 'Save');
  await see(page, 'Another plan has this product ID.');
  await expectAccessible(page, 'plan-form');
  await fill(page, 'Store product ID', 'roadside.yearly');
  await fill(page, 'Benefits', 'First in the queue\nA yearly check-up');
  await tap(page, 'Save');
  await control(page, 'Save').waitFor({ state: 'detached' });
  await see(page, 'A yearly check-up');
  await expectAccessible(page, 'plan-editor');
});

test('an account is deleted from the web app, after a warning and a question', async () => {
  const person = await server.signIn(newPhone());
  const page = await openApp(server, { as: person, path: 'delete-account' });
  await see(page, 'Store billing goes on');
  await expectAccessible(page, 'delete-account');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await see(page, 'Your account has been deleted');
  expect((await person.attempt('GET /me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate('JSON.stringify([localStorage, sessionStorage])'))
    .not.toContain(person.id);
});
