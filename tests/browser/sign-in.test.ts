import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { serverForFile, serverForTest } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, shown, tap } from './support';

const server = await serverForFile({ parts: { demo: { clockMoved: true } } });

async function askForCode(page: Page, phone: string): Promise<void> {
  await fill(page, 'Mobile number', phone);
  await tap(page, 'Send code');
}

test('acceptance 1: a new user signs in, and Home shows an empty state and a referral code', async () => {
  const page = await openApp(server);
  await see(page, 'This is a demo');
  await expectAccessible(page, 'sign-in');
  await askForCode(page, '+91-81234-56789');
  await see(page, 'We sent it to +91 81234 56789.');
  expect(page.url()).not.toContain('81234');
  await expectAccessible(page, 'code');
  await fill(page, '6-digit code', '१२३ ४५६');

  await fill(page, 'Your name', 'Sample Rider');
  await fill(page, /^Referral code/, 'NOSUCH23');
  await tap(page, 'Continue');
  await page.getByRole('alert').waitFor();
  expect(await control(page, /^Referral code/, 'textbox').getAttribute('aria-invalid')).toBe('true');
  await expectAccessible(page, 'profile-setup');
  await fill(page, /^Referral code/, '');
  await tap(page, 'Continue');

  await see(page, 'Hello, Sample');
  await see(page, 'No vehicles yet');
  await see(page, 'Demo: the clock was moved');
  const { profile } = await server.signIn('+918123456789');
  await see(page, profile.referralCode);
  await expectAccessible(page, 'home-new');

  await page.reload();
  await see(page, 'Hello, Sample');
});

test('a wrong number and a wrong code are each named beside their field, and a returning user goes to Home', async () => {
  const { profile } = await server.customer();
  const page = await openApp(server);
  await askForCode(page, '81234567');
  await see(page, 'A mobile number has 10 digits. This has 8.');
  await askForCode(page, profile.phone);

  await fill(page, '6-digit code', '012345');
  await page.getByRole('alert').waitFor();
  const code = control(page, '6-digit code', 'textbox');
  expect([await code.inputValue(), await code.getAttribute('aria-invalid')]).toEqual(['012345', 'true']);

  await page.goBack();
  expect(await control(page, 'Mobile number', 'textbox').inputValue()).toBe(profile.phone);
  await tap(page, 'Send code');
  await fill(page, '6-digit code', '123456');
  await control(page, /^Get Help/).waitFor();
});

test('too many attempts show the wait, which counts down and ends', async () => {
  const limited = await serverForTest({ config: { rateLimits: true } });
  const page = await openApp(limited, { prepare: (blank) => blank.clock.install() });
  const ask = () => limited.nobody.attempt('POST /auth/otp/request', { body: { phone: '8123400429' } });
  await expect.poll(async () => (await ask()).status, { interval: 1 }).toBe(429);

  await askForCode(page, '8123400429');
  await page.getByRole('alert').waitFor();
  expect(await control(page, /^Try again in \d/).isDisabled()).toBe(true);
  await expectAccessible(page, 'sign-in-wait');

  await page.clock.fastForward('24:00:00');
  await control(page, 'Send code').waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('a call that hangs times out after 15 s, and the retry keeps the number', async () => {
  const page = await openApp(server);
  // The browser's own timer ends a request, so the test notes the limit and then shortens it.
  await page.evaluate(`{
    const send = XMLHttpRequest.prototype.send;
    XMLHttpRequest.prototype.send = function (body) {
      if (body && !window.limit) [window.limit, this.timeout] = [this.timeout, 100];
      send.call(this, body);
    };
  }`);
  await page.route('**/auth/otp/request', () => {}, { times: 1 });
  await askForCode(page, '8123400015');
  await see(page, 'That took too long');
  expect(await page.evaluate('window.limit')).toBe(15_000);
  await tap(page, 'Try again');
  await see(page, 'We sent it to +91 81234 00015.');
});

test('the language follows the phone, can be switched before sign-in, and is remembered', async () => {
  const page = await openApp(server, { locale: 'hi-IN' });
  await tap(page, 'कोड भेजें');
  await see(page, 'अपना 10 अंकों का मोबाइल नंबर');
  await control(page, 'मराठी', 'radio').press('Space');
  await see(page, 'तुमचा 10 अंकी मोबाइल नंबर');
  await page.reload();
  await fill(page, 'मोबाइल नंबर', '8123400016');
  expect(await page.getAttribute('html', 'lang')).toBe('mr');
  await expectAccessible(page, 'sign-in-marathi');

  await tap(page, 'कोड पाठवा');
  await fill(page, '6 अंकी कोड', '000000');
  expect(await page.getByRole('alert').innerText()).toMatch(/^[^a-z]+$/i);
});

test('emergency help needs no sign-in and no network', async () => {
  const page = await openApp(server);
  await control(page, 'Send code').waitFor();
  await page.context().setOffline(true);
  await tap(page, 'Emergency help');
  await see(page, '112');
  await expectAccessible(page, 'emergency');
  await page.keyboard.press('Escape');
  await gone(page, '112');
});

test('Settings changes the name and the language, and signs out', async () => {
  const customer = await server.customer();
  const page = await openApp(server, { as: customer });
  await tap(page, 'Account', 'tab');
  await control(page, 'Wallet').waitFor();
  await expectAccessible(page, 'account');
  await tap(page, 'Settings');
  await tap(page, /Change name/);
  await fill(page, 'Your name', '  नमुना   <b>ग्राहक</b> ');
  await tap(page, 'Save');
  await see(page, 'नमुना <b>ग्राहक</b>');
  await expectAccessible(page, 'settings');

  await tap(page, 'हिन्दी', 'radio');
  await expect
    .poll(() => customer.call('GET /me'))
    .toMatchObject({ name: 'नमुना <b>ग्राहक</b>', language: 'hi' });
  await tap(page, 'साइन आउट');
  await tap(page, 'हाँ, साइन आउट करें');
  await control(page, 'कोड भेजें').waitFor();
  await page.goto(`${server.url}/app/settings`);
  await control(page, 'कोड भेजें').waitFor();
  expect(await shown(page, 'नमुना').count()).toBe(0);
});
