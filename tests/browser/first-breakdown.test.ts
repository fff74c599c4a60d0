import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { newPhone, PUNE, serverForFile } from '../support';
import {
  control,
  doubleText,
  expectAccessible,
  expectRoomy,
  fill,
  gone,
  openApp,
  PHONE_SCREEN,
  picture,
  see,
  shown,
  tap,
} from './support';
import { describeFlatTyre } from './support/dispatch-steps';

const server = await serverForFile();
const ABOVE_KEYBOARD = { width: 360, height: 380 };

/** Its top and its bottom are both on screen, with nothing over them. */
const expectUncovered = (locator: Locator) =>
  expect
    .poll(() =>
      locator.evaluate((element) => {
        const { x, width, top, bottom } = element.getBoundingClientRect();
        return [top + 2, bottom - 2].map((y) =>
          element.contains(document.elementFromPoint(x + width / 2, y)),
        );
      }),
    )
    .toEqual([true, true]);

async function typeInView(page: Page, label: string, text: string, button: string) {
  const field = control(page, label, 'textbox');
  await field.focus();
  await expectUncovered(field);
  await expectUncovered(control(page, button));
  await picture(page, `keyboard-${label}`);
  await field.fill(text);
}

test('a new customer gets from sign-in to a rated job in the room that a keyboard leaves, with no drag', async () => {
  const phone = newPhone();
  const page = await openApp(server, { viewport: ABOVE_KEYBOARD });
  await typeInView(page, 'Mobile number', phone, 'Send code');
  await tap(page, 'Send code');
  await see(page, 'Enter the code');
  await page.goBack();
  expect(await control(page, 'Mobile number', 'textbox').inputValue()).toBe(phone);
  await tap(page, 'Send code');
  await typeInView(page, '6-digit code', '123456', 'Verify');
  await typeInView(page, 'Referral code (optional)', '', 'Continue');
  await typeInView(page, 'Your name', 'Sample Rider', 'Continue');
  await tap(page, 'Continue');

  await tap(page, /^Get Help/);
  const vehicle = { 'Registration number': 'MH12AB1234', Make: 'Honda', Model: 'Activa', Year: '21' };
  for (const [label, text] of Object.entries(vehicle)) await typeInView(page, label, text, 'Save vehicle');
  await tap(page, 'Save vehicle');
  await expectUncovered(shown(page, 'Enter the year in four digits'));
  await fill(page, 'Year', '2021');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save vehicle');

  await tap(page, 'Battery', 'radio');
  await typeInView(page, 'Description', 'Dead', 'Continue');
  await tap(page, 'Continue');
  await expectUncovered(shown(page, 'Check the description.'));
  await fill(page, 'Description', 'The battery is dead');
  await tap(page, 'Continue');

  await see(page, 'Location is off');
  await tap(page, 'Submit request');
  await expectUncovered(shown(page, 'Put the pin on the map.'));
  await picture(page, 'keyboard-no-pin');
  await typeInView(page, 'Search a place or paste coordinates', 'Kothrud', 'Submit request');
  await page
    .getByRole('button', { name: /^Kothrud/ })
    .first()
    .click();
  await see(page, 'Covered: Pune');
  await typeInView(page, 'Address', 'Paud Road, Kothrud', 'Submit request');
  await typeInView(page, 'Landmark (optional)', 'By the temple', 'Submit request');
  await tap(page, 'Submit request');
  await see(page, 'Finding a mechanic');

  await page.setViewportSize(PHONE_SCREEN);
  await page.goBack();
  const [customer, mechanic] = await Promise.all([server.signIn(phone), server.mechanic()]);
  const [request] = (await customer.call('GET /requests', { query: {} })).items;
  const params = await server.assign(request, mechanic);
  const advance = (status: 'en_route' | 'arrived' | 'completed') =>
    mechanic.call('POST /requests/:id/status', { params, body: { status } });
  await advance('en_route');
  const at = new Date(server.clock.now()).toISOString();
  (await mechanic.socket()).send({ type: 'position', lat: request.lat + 0.02, lng: request.lng, at });
  await see(page, 'Your open request');
  await see(page, 'ETA 6 min');
  await picture(page, 'alert-over-home');

  await tap(page, /Track live/);
  await advance('arrived');
  await see(page, 'The mechanic has arrived');
  await picture(page, 'alert-over-tracking');
  await advance('completed');
  await tap(page, '5 out of 5 stars', 'radio');
  await tap(page, 'Send rating');
  await see(page, 'Thank you for your rating');
  expect(await customer.call('GET /requests/:id', { params })).toMatchObject({
    address: 'Paud Road, Kothrud',
    landmark: 'By the temple',
    rating: 5,
  });
});

test('the browser’s Back closes a sheet, then steps back through Get Help, and loses no typed text', async () => {
  const page = await openApp(server, { as: await server.customer(), at: PUNE });
  async function goBackTo(text: string) {
    await page.goBack();
    await see(page, text);
    await page.waitForURL(/get-help/);
  }
  await describeFlatTyre(page);
  await tap(page, 'Emergency help');
  await goBackTo('Where are you?');
  await gone(page, 'Call 112');
  await goBackTo('What is wrong?');
  await goBackTo('Which vehicle needs help?');

  await tap(page, 'Add another vehicle');
  await fill(page, 'Make', 'Bajaj');
  await tap(page, 'Close');
  await tap(page, 'Add another vehicle');
  expect(await control(page, 'Make', 'textbox').inputValue()).toBe('Bajaj');
  await tap(page, 'Close');
  await goBackTo('Discard your changes?');
  await tap(page, 'Discard');
  await see(page, 'Ask Assistant');
});

test('a changed landmark is not dropped without a question', async () => {
  const customer = await server.customer();
  const page = await openApp(server, { as: customer, path: `tracking/${(await customer.ask()).id}` });
  await tap(page, /^Correct the pin/);
  await fill(page, 'Landmark (optional)', 'Under the flyover');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  expect(await control(page, 'Landmark (optional)', 'textbox').inputValue()).toBe('Under the flyover');
});

test('when the server fails on a submit, other help is one tap away and the request can be sent again', async () => {
  const page = await openApp(server, { as: await server.customer(), at: PUNE });
  await describeFlatTyre(page);
  const error = { code: 'internal', message: 'Something went wrong on our side.' };
  await page.route(/\/requests$/, (route) => route.fulfill({ status: 500, json: { error } }), { times: 1 });
  await tap(page, 'Submit request');
  await see(page, error.message);
  await expectAccessible(page, 'submit-failing');
  await tap(page, 'Other ways to get help');
  await expectUncovered(control(page, /^Call 112/));
  await see(page, '18.53080, 73.84750');
  await tap(page, 'Close');
  await tap(page, 'Submit request');
  await see(page, 'Finding a mechanic');
});

test('without the icon font buttons are named in words, and the icons come when it does', async () => {
  const page = await openApp(server, {
    as: await server.customer(),
    prepare: (blank) => blank.route('**/*.ttf', (route) => route.abort()),
  });
  const glyphs = shown(page, /[\uE000-\uF8FF]/);
  await see(page, 'Emergency help');
  expect(await glyphs.count()).toBe(0);
  await picture(page, 'home-no-font');
  await page.unrouteAll();
  await glyphs.first().waitFor();
  await gone(page, 'Emergency help');
});

test('at 200% on the smallest phone, an unconfirmed submit leaves its button in view, also offline', async () => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp(server, {
    as: await server.customer(),
    at: PUNE,
    viewport,
    prepare: doubleText,
  });
  await describeFlatTyre(page);
  await page.route(/\/requests$/, (route) => route.fulfill({ status: 502 }));
  await tap(page, 'Submit request');
  await see(page, 'Other ways to get help');
  await expectUncovered(control(page, 'Submit request'));
  await page.route('**/*', (route) => route.abort());
  await page.context().setOffline(true);
  await see(page, 'You are offline');
  await expectUncovered(shown(page, 'Not confirmed yet'));
  await expectRoomy(page, 'submit-offline-large');
});
