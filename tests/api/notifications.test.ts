import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import type { TextMessage } from '../../server/core/sms';
import { newPhone, serverForFile, serverForTest, TUESDAY_10, type Person } from '../support';

const sent: TextMessage[] = [];
let isGatewayDown = false;
const sms = {
  send: async (text: TextMessage) =>
    isGatewayDown ? Promise.reject(new Error('down')) : void sent.push(text),
};
const server = await serverForFile({ parts: { sms } });

const inbox = async (person: Person) => (await person.call('GET /notifications')).items;
const missed = async (person: Person) =>
  (await person.call('GET /notifications/missed')).items.map(({ kind }) => kind);
const textsTo = ({ phone }: Person) => sent.filter(({ to }) => to === phone).map(({ template }) => template);
const wait = (ms: number) => server.setClock(server.clock.now() + ms);
const step = (by: Person, params: { id: string }, status: string, outcome?: string) =>
  by.attempt('POST /requests/:id/status', { params, body: { status, outcome } });

beforeEach(() => server.setClock(TUESDAY_10));

describe('the inbox', () => {
  test('says who and how many minutes, in the language asked for', async () => {
    const { customer, mechanic, request } = await server.job();
    const socket = await mechanic.socket();
    await mechanic.call('POST /duty', { body: { onDuty: true } });
    socket.send({ type: 'position', lat: 18.56, lng: 73.85, accuracyM: 8, at: new Date(server.clock.now()) });
    await socket.roundTrip();
    await wait(0);
    const { etaMin } = (await step(mechanic, request, 'en_route')).body;
    expect((await inbox(customer))[0]).toMatchObject({
      title: 'Mechanic on the way',
      body: `Test Mechanic is on the way, about ${etaMin} min from you.`,
      requestId: request.id,
      read: false,
    });
    const marathi = await customer.attempt('GET /notifications', { headers: { 'Accept-Language': 'mr' } });
    expect(marathi.body.items[0].body).toBe(`Test Mechanic निघाले आहेत. सुमारे ${etaMin} मिनिटांत पोहोचतील.`);
  });

  test.each(['needs_tow', 'not_fixed', 'customer_absent'])('never calls %s repaired', async (outcome) => {
    const { customer, mechanic, request } = await server.job('arrived');
    await step(mechanic, request, 'completed', outcome);
    const [{ title, body } = { title: 'completed', body: '' }] = await inbox(customer);
    expect(`${title} ${body}`).not.toMatch(/completed|has fixed|\{/);
  });

  test('drops the name of a deleted mechanic', async () => {
    const { customer, mechanic } = await server.job('completed');
    await mechanic.call('DELETE /me');
    expect((await inbox(customer)).map(({ body }) => body.slice(0, 13))).toEqual(
      Array(5).fill('Your mechanic'),
    );
  });

  test('reading on one device tells the others, and touches nobody else’s inbox', async () => {
    const { customer, mechanic } = await server.job('arrived');
    const otherDevice = await customer.socket();
    const [newest] = await inbox(customer);
    expect((await mechanic.attempt('POST /notifications/:id/read', { params: newest })).status).toBe(404);
    expect(await customer.call('GET /notification-count')).toEqual({ unread: 3 });
    expect(await customer.call('POST /notifications/:id/read', { params: newest! })).toMatchObject({
      read: true,
    });
    await otherDevice.next('changed', ({ topic }) => topic === 'inbox');
    expect(await customer.call('GET /notification-count')).toEqual({ unread: 2 });
    expect(await customer.call('POST /notifications/read-all')).toEqual({ unread: 0 });
    expect(await mechanic.call('GET /notification-count')).toEqual({ unread: 1 });
  });

  test('what no app has shown is caught up for an hour, in order, while it is still true', async () => {
    const { customer, mechanic, request } = await server.job('en_route');
    async function acknowledge(by: Person, { id }: { id: string }) {
      const socket = await by.socket();
      socket.send({ type: 'ack', id });
      await socket.roundTrip();
      await wait(0);
    }
    const [latest] = await inbox(customer);
    await acknowledge(mechanic, latest!);
    expect([await missed(customer), await missed(mechanic)]).toEqual([['assigned', 'en_route'], []]);
    await acknowledge(customer, latest!);
    expect(await missed(customer)).toEqual(['assigned']);
    await step(mechanic, request, 'arrived');
    expect(await missed(customer)).toEqual(['arrived']);
    await wait(HOUR_MS);
    expect(await missed(customer)).toEqual([]);
  });
});

describe('the text fallback', () => {
  test('sends one text after 30 s, in the profile’s language', async () => {
    const { customer, mechanic, request } = await server.job();
    await mechanic.call('PATCH /me', { body: { language: 'hi' } });
    await server.setClock(Date.parse(request.assignedAt!) + 20 * SECOND_MS);
    expect(textsTo(customer)).toEqual([]);
    await wait(11 * SECOND_MS);
    await wait(5 * MINUTE_MS);
    expect([textsTo(customer), textsTo(mechanic)]).toEqual([['assigned.en'], ['job_assigned.hi']]);
    expect(sent.find(({ to }) => to === customer.phone)?.text).toContain(
      `Test Mechanic has your request #${request.ref}`,
    );
  });

  test('sends none once an app has shown it, or to someone who turned texts off', async () => {
    const { customer, mechanic } = await server.job();
    const socket = await customer.socket();
    socket.send({ type: 'ack', id: (await inbox(customer))[0]!.id });
    await socket.roundTrip();
    await mechanic.call('PATCH /me', { body: { textAlerts: false } });
    await wait(0);
    await wait(MINUTE_MS);
    expect([textsTo(customer), textsTo(mechanic)]).toEqual([[], []]);
  });

  test('sends only what is still true', async () => {
    const [arrived, done, cancelled] = [
      await server.job('arrived'),
      await server.job('completed'),
      await server.job(),
    ];
    await step(cancelled.customer, cancelled.request, 'cancelled');
    await wait(MINUTE_MS);
    expect([arrived, done, cancelled].map((job) => [textsTo(job.customer), textsTo(job.mechanic)])).toEqual([
      [['arrived.en'], []],
      [[], []],
      [[], ['job_cancelled.en']],
    ]);
  });

  test('tells of an operator’s cancellation, unless a new request has replaced it', async () => {
    const [left, replaced] = [await server.customer(), await server.customer()];
    const operator = await server.operator();
    for (const customer of [left, replaced]) await step(operator, await customer.ask(), 'cancelled');
    await replaced.ask();
    await wait(MINUTE_MS);
    expect([textsTo(left), textsTo(replaced)]).toEqual([['cancelled_by_team.en'], []]);
  });

  test('tells of an expiry', async () => {
    const customer = await server.customer();
    await server.setClock((await customer.ask()).expiresAt!);
    await wait(MINUTE_MS);
    expect(textsTo(customer)).toEqual(['expired.en']);
  });

  test('retries while the gateway is down, and gives up after an hour', async () => {
    isGatewayDown = true;
    const early = await server.job();
    await wait(HOUR_MS - 2 * MINUTE_MS);
    const late = await server.job();
    await wait(MINUTE_MS);
    isGatewayDown = false;
    await wait(2 * MINUTE_MS);
    expect([textsTo(early.customer), textsTo(late.customer)]).toEqual([[], ['assigned.en']]);
  });

  test('a spent budget drops alerts, and sign-in codes still go out', async () => {
    const texts: TextMessage[] = [];
    const parts = { fixedCode: undefined, sms: { send: async (text: TextMessage) => void texts.push(text) } };
    const small = await serverForTest({
      parts,
      config: { rateLimits: true, dailyTexts: { codes: 5, alerts: 2 } },
    });
    await small.sql(
      `insert into notifications (user_id, kind, params, text_due_at, created_at)
       select id, 'job_cancelled', '{}', $1, $1 from profiles, generate_series(1, 6)`,
      TUESDAY_10,
    );
    await small.setClock(small.clock.now());
    await small.nobody.call('POST /auth/otp/request', { body: { phone: newPhone() } });
    expect(texts.map(({ template }) => template)).toEqual([
      'job_cancelled.en',
      'job_cancelled.en',
      'sign_in_code.en',
    ]);
    expect(await small.sql('select from notifications where text_due_at is not null')).toEqual([]);
  });

  test('texts that the gateway refused cost nothing from the budget', async () => {
    const sms = { isDown: true, taken: 0 };
    const send = async () => (sms.isDown ? Promise.reject(new Error('down')) : void sms.taken++);
    const small = await serverForTest({
      parts: { sms: { send } },
      config: { rateLimits: true, dailyTexts: { codes: 5, alerts: 60 }, logLevel: 'silent' },
    });
    await small.sql(
      `insert into notifications (user_id, kind, params, text_due_at, created_at)
       select id, 'job_cancelled', '{}', $1, $1 from profiles, generate_series(1, 70)`,
      TUESDAY_10,
    );
    await small.setClock(small.clock.now());
    sms.isDown = false;
    await small.setClock(small.clock.now() + 2 * MINUTE_MS);
    expect(sms.taken).toBe(60);
  });
});
