import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { MAX_UPLOAD_BYTES } from '@shared/rules/assistant';
import { DAY_MS } from '@shared/rules/india-time';
import { newPhone, serverForFile, serverForTest, TUESDAY_10, type Person } from '../support';
import { completionOf, startModelServer } from '../support/model-server';
import { formWith, leakPhoto, pdfOf, REPORT_LINES } from '../support/reports';

const server = await serverForFile();
const modelServer = await startModelServer();
afterAll(modelServer.close);
const photo = await leakPhoto(800, 600)
  .withExif({ IFD0: { Artist: 'Sample Rider' } })
  .jpeg()
  .toBuffer();

const newcomer = () => server.signIn(newPhone());
const send = (person: Person, body: object, more = {}) =>
  person.attempt('POST /assistant/messages', { body, ...more });
const upload = (person: Person, bytes: Uint8Array, type = 'photo') =>
  person.attempt('POST /assistant/attachments', { query: { type }, body: formWith(bytes, 'holiday.jpg') });

test('a conversation remembers its subject, and dispatches nothing', async () => {
  const person = await newcomer();
  const { path } = (await upload(person, photo)).body;
  const first = (await send(person, { text: 'what is this leak?', attachmentPaths: [path] })).body;
  expect(first.reply.text).toMatch(
    /cannot tell what else it shows.*What colour.*\n\nSafety note.*Get Help\.$/s,
  );
  await send(person, { text: 'send a mechanic now' });
  const second = (await send(person, { threadId: first.threadId, text: 'Green' })).body;
  expect(second.reply.text).toContain('coolant');

  const threads = await person.call('GET /assistant/threads');
  expect(threads.items.map(({ title }) => title)).toEqual(['what is this leak?', 'send a mechanic now']);
  const messages = await person.call('GET /assistant/threads/:id/messages', {
    params: { id: first.threadId },
  });
  expect(messages.items).toEqual([second.reply, second.message, first.reply, first.message]);
  expect(first.message.attachments).toEqual([{ path, type: 'photo', mediaType: 'image/jpeg' }]);
  expect((await person.call('GET /requests')).items).toEqual([]);
});

test('urgent advice comes first, in the user’s language', async () => {
  const { body } = await send(
    await newcomer(),
    { text: 'P0301, ब्रेक लागत नाही' },
    { headers: { 'Accept-Language': 'mr' } },
  );
  expect(body.reply).toMatchObject({
    urgent: true,
    text: expect.stringMatching(/^ब्रेक.*112.*P0301.*सुरक्षा सूचना/s),
  });
});

test('a report is known by its content, and its codes are explained', async () => {
  const person = await newcomer();
  const { body: file } = await upload(person, await pdfOf(REPORT_LINES));
  expect(file).toMatchObject({ type: 'report', mediaType: 'application/pdf' });
  const { body } = await send(person, { attachmentPaths: [file.path] });
  expect(body.reply.text).toMatch(/P0301, P0171, U0100.*Cylinder 1 misfire/s);
});

test('a report may be exactly 10 MB; a larger or unreadable file is refused, saying why', async () => {
  const person = await newcomer();
  const padded = Buffer.alloc(MAX_UPLOAD_BYTES + 1, ' ');
  padded.set(await pdfOf(REPORT_LINES));
  expect((await upload(person, padded.subarray(0, MAX_UPLOAD_BYTES), 'report')).status).toBe(201);
  expect(await upload(person, padded, 'report')).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('10 MB') } },
  });
  expect(await upload(person, Buffer.from('<html>'))).toMatchObject({
    status: 400,
    body: { error: { message: expect.stringContaining('JPEG') } },
  });
});

test('files and conversations are their owner’s alone, and photos lose their EXIF data', async () => {
  const [owner, stranger] = await Promise.all([newcomer(), newcomer()]);
  const { path } = (await upload(owner, photo)).body;
  const { threadId } = (await send(owner, { text: 'hello' })).body;
  const own = await owner.attempt(`GET ${path}`);
  expect(await sharp(own.body).metadata()).toSatisfy(({ width, exif }) => width === 800 && !exif);

  const refused = await Promise.all([
    stranger.attempt(`GET ${path}`),
    stranger.attempt('GET /assistant/threads/:id/messages', { params: { id: threadId } }),
    send(stranger, { text: 'hello', threadId }),
    send(stranger, { text: 'hello', attachmentPaths: [path] }),
    send(stranger, { text: 'hello', attachmentPaths: ['not a path\0'] }),
    (await server.operator()).attempt(`GET ${path}`),
    server.nobody.attempt(`GET ${path}`),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 403, 401]);
});

test('a repeated message is answered once', async () => {
  const person = await newcomer();
  const replies = await Promise.all(
    [1, 2, 3].map(() => send(person, { text: 'P0420' }, { idempotencyKey: 'one' })),
  );
  expect(new Set(replies.map(({ body }) => body.reply.id)).size).toBe(1);
  expect((await send(person, { text: 'P0421' }, { idempotencyKey: 'one' })).status).toBe(409);
  expect((await person.call('GET /assistant/threads')).items).toHaveLength(1);
});

test('forty messages at once let exactly thirty through, until midnight in India', async () => {
  await server.setClock('2027-01-05T23:50:00+05:30');
  const person = await newcomer();
  expect((await send(person, { text: ' \u200b' })).status).toBe(400);
  const keys = Array.from({ length: 40 }, (_, index) => `key-${index}`);
  const replies = await Promise.all(
    keys.map((idempotencyKey) => send(person, { text: 'P0301' }, { idempotencyKey })),
  );
  const refused = replies.filter(({ status }) => status !== 201);
  expect(refused.map(({ status }) => status)).toEqual(Array(10).fill(429));
  expect(Number(refused[0]!.headers.get('retry-after'))).toSatisfy(
    (seconds) => seconds > 500 && seconds <= 600,
  );
  expect(refused[0]!.body.error.message).toContain('112');

  const accepted = keys[replies.findIndex(({ status }) => status === 201)];
  expect((await send(person, { text: 'P0301' }, { idempotencyKey: accepted })).status).toBe(201);
  await server.setClock('2027-01-06T00:00:00+05:30');
  expect((await send(person, { text: 'P0301' })).status).toBe(201);
});

test('an upload that is never sent is gone after a day', async () => {
  await server.setClock(TUESDAY_10);
  const person = await newcomer();
  const [sent, unsent] = await Promise.all([upload(person, photo), upload(person, photo)]);
  await send(person, { attachmentPaths: [sent.body.path] });
  await server.setClock(server.clock.now() + DAY_MS + 1);
  expect((await person.attempt(`GET ${sent.body.path}`)).status).toBe(200);
  expect((await person.attempt(`GET ${unsent.body.path}`)).status).toBe(404);
});

test('a self-hosted model answers with the photo and the facts; the guide covers its failures and emergencies', async () => {
  const withModel = await serverForTest({ config: { assistant: { url: modelServer.url } } });
  const person = await withModel.signIn(newPhone());
  const { path } = (await upload(person, photo)).body;
  modelServer.answer = completionOf('The model’s view.');
  const { threadId, reply } = (await send(person, { text: 'P0420', attachmentPaths: [path] })).body;
  expect(reply.text).toMatch(/^The model’s view\.\n\nSafety note/);
  const stored = (await person.attempt(`GET ${path}`)).body.toString('base64');
  expect(JSON.stringify(modelServer.calls[0]!.body)).toSatisfy(
    (sent: string) => sent.includes(stored) && sent.includes('Catalytic'),
  );

  expect((await send(person, { threadId, text: 'it is on fire' })).body.reply.text).toMatch(
    /^If there is fire/,
  );
  expect(modelServer.calls).toHaveLength(1);

  modelServer.answer = (response) => response.writeHead(500).end();
  expect((await send(person, { threadId, text: 'P0301' })).body.reply.text).toMatch(
    /^P0301: Cylinder 1 misfire/,
  );
  expect(modelServer.calls[1]!.body.messages.map(({ role }: any) => role).join()).toBe(
    'system,user,assistant,user,assistant,user',
  );
});
