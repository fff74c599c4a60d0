import { expect, test } from 'vitest';
import { MINUTE_MS } from '@shared/rules/india-time';
import { clientOf, newPhone, requestBody, serverForFile, serverForTest, type TestServer } from '../support';
import { formWith, pdfOf } from '../support/reports';

const server = await serverForFile({ config: { rateLimits: true } });

/** Every table in the catalogue, with its rows as text. */
async function dump({ sql }: TestServer): Promise<Record<string, string>> {
  const tables = await sql(`select tablename as name from pg_tables where schemaname = 'public'`);
  const dumped: Record<string, string> = {};
  for (const { name } of tables) {
    const rows = await sql(`select entry::text as text from "${name}" as entry`);
    dumped[name] = rows.map(({ text }) => text).join('\n');
  }
  return dumped;
}

/** The tables that hold any of the traces, as text or as stored bytes. */
async function tablesWith(traces: string[]): Promise<string[]> {
  const forms = traces.flatMap((trace) => [trace, Buffer.from(trace).toString('hex')]);
  const holders = Object.entries(await dump(server)).filter(([, rows]) =>
    forms.some((form) => rows.includes(form)),
  );
  return holders.map(([name]) => name).sort();
}

test('after deletion no table holds the name, phone, plate, address, pin or chat, and tokens and sockets are dead', async () => {
  const [operator, referrer, mechanic] = await Promise.all([
    server.operator(),
    server.signIn(newPhone()),
    server.mechanic(),
  ]);
  const person = await server.signIn('+918765432109', 'Tracename Rider', referrer.profile.referralCode);
  const friend = await server.signIn(newPhone(), 'Test Friend', person.profile.referralCode);
  for (const buyer of [person, friend]) {
    await buyer.call('POST /subscriptions/verify', {
      body: { storeProductId: 'roadside.monthly', receipt: `local:${buyer.phone}` },
    });
  }
  const vehicle = await person.call('POST /vehicles', {
    body: { type: 'bike', make: 'Honda', model: 'Activa', year: 2021, regNo: 'MH14ZZ9876' },
  });
  const place = { lat: 18.531234, lng: 73.847654, address: 'Traceaddress Road', landmark: 'Tracelandmark' };
  const request = await person.call('POST /requests', {
    body: requestBody(vehicle.id, { ...place, description: 'Tracedescription of a flat tyre' }),
    idempotencyKey: 'Tracekey',
  });
  await person.call('POST /requests/:id/link', { params: request });
  await server.assign(request, mechanic);
  await server.setClock(server.clock.now() + MINUTE_MS);
  for (const status of ['en_route', 'arrived', 'completed'] as const) {
    await operator.call('POST /requests/:id/status', {
      params: request,
      body: { status, reason: 'Tracename rang from Traceaddress' },
    });
  }
  const call = await person.call('POST /calls', {
    body: { topic: 'Tracetopic', note: 'Tracenote', requestId: request.id },
  });
  await operator.call('PATCH /operator/calls/:id', {
    params: call,
    body: { status: 'called', note: 'Spoke to Tracename' },
  });
  await person.call('POST /waitlist', { body: { lat: 17.681234, lng: 75.317654 } });
  const pdf = Buffer.concat([await pdfOf(['P0301']), Buffer.from('\n% Tracefile')]);
  const { path } = await person.call('POST /assistant/attachments', { body: formWith(pdf) });
  await person.call('POST /assistant/attachments', { body: formWith(pdf) });
  await person.call('POST /assistant/messages', { body: { text: 'Tracechat', attachmentPaths: [path] } });
  await server.nobody.call('POST /auth/otp/request', { body: { phone: person.phone } });
  const otherDevice = await server.signIn(person.phone);
  const sockets = await Promise.all([person.socket(), otherDevice.socket()]);

  const traces = [
    'Trace',
    '8765432109',
    'MH14ZZ9876',
    '18.5312',
    '73.8476',
    '17.6812',
    person.profile.referralCode,
  ];
  expect(await tablesWith(traces)).toEqual(
    expect.arrayContaining([
      'attachments',
      'call_requests',
      'chat_messages',
      'chat_threads',
      'profiles',
      'service_requests',
      'sessions',
      'status_events',
      'vehicles',
    ]),
  );

  const filled = await dump(server);
  for (const name of ['audit_entries', 'coverage_waits', 'family_links', 'notifications', 'receipts'])
    expect(filled[name], name).not.toBe('');

  await person.call('DELETE /me');
  expect(await tablesWith(traces)).toEqual([]);
  // Only logs keep the id, which now names no one.
  const logs = ['audit_entries', 'notifications', 'status_events'];
  expect(logs).toEqual(expect.arrayContaining(await tablesWith([person.id])));

  await Promise.all(sockets.map(({ closed }) => closed));
  for (const { attempt, refreshToken } of [person, otherDevice]) {
    expect((await attempt('GET /me')).status).toBe(401);
    expect((await attempt('POST /auth/refresh', { body: { refreshToken } })).status).toBe(401);
  }
  expect(await operator.call('GET /requests/:id', { params: request })).toMatchObject({
    status: 'completed',
    customer: null,
    lat: 18.53,
    lng: 73.85,
  });
  expect(JSON.stringify(await mechanic.call('GET /notifications'))).not.toContain('Trace');
  expect((await referrer.call('GET /wallet')).balancePaise).toBe(5000);
  expect((await (await server.signIn(person.phone)).call('GET /requests')).items).toEqual([]);
});

test('an open request blocks its customer and its mechanic; afterwards the mechanic leaves no trace', async () => {
  const [customer, mechanic] = await Promise.all([
    server.customer(),
    server.mechanic({ name: 'Tracename Mechanic' }),
  ]);
  const request = await server.assign(await customer.ask(), mechanic);
  for (const person of [customer, mechanic]) {
    expect((await person.attempt('DELETE /me')).body.error.code).toBe('open_request');
  }
  await mechanic.call('POST /requests/:id/status', {
    params: request,
    body: { status: 'requested', reason: 'Tracename is ill' },
  });
  await mechanic.call('DELETE /me');
  expect(await tablesWith(['Trace', mechanic.phone.slice(3)])).toEqual([]);
  expect(JSON.stringify(await customer.call('GET /notifications'))).not.toContain('Trace');
  expect(await customer.call('GET /requests/:id', { params: request })).toMatchObject({
    status: 'requested',
    address: request.address,
  });
});

test('of a deletion and a new request at the same instant, exactly one succeeds', async () => {
  for (let round = 0; round < 5; round++) {
    const customer = await server.customer();
    const replies = await Promise.all([
      customer.attempt('POST /requests', { body: requestBody(customer.vehicle.id) }),
      customer.attempt('DELETE /me'),
    ]);
    const [asked, deleted] = replies.map(({ status }) => status);
    expect(`${asked} ${deleted}`).toMatch(/^(201 409|40\d 204)$/);
  }
});

test('the last operator stays, also when two leave at once', async () => {
  const own = await serverForTest();
  const { id, phone } = await own.signIn(newPhone());
  await own.sql(`update profiles set role = 'operator' where id = $1`, id);
  const operators = [await own.operator(), await own.signIn(phone)];
  const replies = await Promise.all(operators.map(({ attempt }) => attempt('DELETE /me')));
  expect(replies.map(({ status, body }) => body.error?.code ?? status).sort()).toEqual([
    204,
    'last_operator',
  ]);
});

test('a number with no profile can be deleted too, and its codes and limits never held it', async () => {
  const own = await serverForTest({ config: { rateLimits: true }, parts: { fixedCode: undefined } });
  const phone = newPhone();
  const requestCode = () => own.nobody.call('POST /auth/otp/request', { body: { phone } });
  await requestCode();
  const code = /\d{6}/.exec(own.texts[0]!.text)![0];
  const { accessToken } = await own.nobody.call('POST /auth/otp/verify', { body: { phone, code } });
  await requestCode();
  await clientOf(own.url, accessToken).call('DELETE /me');
  const tables = await dump(own);
  expect([tables.sign_in_codes, tables.rate_limits]).not.toContain('');
  expect(JSON.stringify(tables)).not.toContain(phone.slice(3));
});
