import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newPhone, serverForFile } from '../support';
import { leakPhoto, pdfOf, REPORT_LINES } from '../support/reports';
import { control, expectAccessible, fill, openApp, see, shown, tap } from './support';

const server = await serverForFile();

async function attach(page: Page, button: string, name: string, mimeType: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

test('acceptance 11: a photo shows in the thread, and a reply follows', async () => {
  const person = await server.signIn(newPhone());
  const page = await openApp(server, { as: person, path: 'assistant' });
  await see(page, 'No conversations yet');
  await expectAccessible(page, 'conversations-empty');
  await tap(page, 'New conversation');
  await see(page, 'Something is leaking');
  await expectAccessible(page, 'chat-empty');

  await attach(
    page,
    'Choose a photo',
    'leak.jpg',
    'image/jpeg',
    await leakPhoto(2400, 1800).jpeg().toBuffer(),
  );
  await control(page, 'Remove attachment').waitFor();
  await fill(page, 'Message', 'what is this leak?');
  await expectAccessible(page, 'chat-attached');
  await tap(page, 'Send');

  await see(page, /What colour is the fluid/);
  await see(page, /^Safety note/);
  const picture = control(page, 'Your photo', 'img');
  await expect.poll(() => picture.evaluate((image: any) => image.naturalWidth)).toBe(1600);
  await expectAccessible(page, 'chat-photo');
  const [stored] = await server.sql('select content from attachments where user_id = $1', person.id);
  expect(await sharp(stored.content).metadata()).toMatchObject({ width: 1600, height: 1200 });

  await tap(page, 'Green or pink');
  await see(page, /most likely coolant/);
  expect(await control(page, 'Get Help').count()).toBe(2);

  await tap(page, 'Back');
  await control(page, /^what is this leak\?/).waitFor();
  await expectAccessible(page, 'conversations');
  await page.context().setOffline(true);
  await tap(page, /^what is this leak\?/);
  await see(page, /most likely coolant/);
});

test('a bad file is explained, and a lost reply loses no text and sends nothing twice', async () => {
  const person = await server.signIn(newPhone());
  const page = await openApp(server, { as: person, path: 'chat' });
  await attach(page, 'Attach a report', 'big.pdf', 'application/pdf', new Uint8Array(10 * 1024 * 1024 + 1));
  await see(page, /over 10 MB/);

  await attach(page, 'Attach a report', 'scan.pdf', 'application/pdf', await pdfOf(REPORT_LINES));
  await see(page, 'scan.pdf');
  await fill(page, 'Message', 'I can smell petrol too');
  await page.route(
    '**/assistant/messages',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502 });
    },
    { times: 1 },
  );
  await tap(page, 'Send');
  await see(page, /not answering/);
  expect(await control(page, 'Message', 'textbox').inputValue()).toBe('I can smell petrol too');

  await tap(page, 'Send');
  await see(page, /Cylinder 1 misfire/);
  await expect.poll(async () => (await shown(page, /is a fire risk/).boundingBox())?.y).toBeGreaterThan(0);
  await expectAccessible(page, 'chat-urgent');
  expect((await person.call('GET /assistant/threads')).items).toHaveLength(1);
  expect(await server.sql('select id from attachments where user_id = $1', person.id)).toHaveLength(1);
});
