import { describe, expect, test } from 'vitest';
import { socketCloses } from '@shared/rules/socket-closes';
import { newPhone, OPERATOR_PHONE, PUNE, requestBody } from '../support';
import { runRoadside, spawnDemo, tempFolder } from '../support/roadside-process';
import { GATEWAY_TOKEN, liveService } from './support/live-service';

describe('roadside serve refuses to start', () => {
  test('and lists everything that is missing', async () => {
    const { code, output } = await runRoadside(['serve']);
    expect(code).toBe(1);
    for (const missing of ['DATABASE_URL', 'ROADSIDE_SECRET', 'SMS_GATEWAY_URL', 'SUPPORT_PHONE', 'TLS'])
      expect(output).toContain(`${missing} is not set`);
  });

  test('on a demo’s database, as the demo does on a live one', async () => {
    const [live, demo] = await Promise.all([liveService(), liveService()]);
    const demoOn = (url: string) => [
      'demo',
      '--empty',
      '--port',
      '0',
      '--data',
      tempFolder(),
      '--database-url',
      url,
    ];
    await runRoadside(
      ['staff', 'add', '--phone', OPERATOR_PHONE, '--name', 'A', '--role', 'operator'],
      live.env,
    );
    await (await spawnDemo('--empty', '--database-url', demo.env.DATABASE_URL)).kill();

    const refusals = await Promise.all([
      runRoadside(demoOn(live.env.DATABASE_URL)),
      runRoadside(['serve'], demo.env),
    ]);
    expect(refusals).toEqual([
      { code: 1, output: expect.stringContaining('This is a live database') },
      { code: 1, output: expect.stringContaining('This is a demo database') },
    ]);
  });
});

test('a live service has no fixed code, seeded account, local receipt or demo route', async () => {
  const service = await liveService();
  const { nobody, signIn } = await service.startInstance();
  const fixedCode = { body: { phone: OPERATOR_PHONE, code: '123456' } };
  expect((await nobody.attempt('POST /auth/otp/verify', fixedCode)).status).toBe(400);

  const person = await signIn(OPERATOR_PHONE);
  expect(person.profile).toBeNull();
  expect((await person.call('GET /service')).demo).toBeNull();
  expect((await person.attempt('POST /demo/clock', { body: { now: service.now() } })).status).toBe(404);
  const receipt = { body: { storeProductId: 'any.product', receipt: 'local:1' } };
  expect((await person.attempt('POST /subscriptions/verify', receipt)).body.error.code).toBe('not_on_sale');

  service.gateway.status = 500;
  expect((await nobody.attempt('POST /auth/otp/request', { body: { phone: newPhone() } })).status).toBe(503);
});

test('two instances that start together carry a whole job over HTTPS and WSS, and log nothing private', async () => {
  const service = await liveService();
  const [a, b] = await Promise.all([service.startInstance(), service.startInstance()]);
  const [operatorPhone, mechanicPhone, customerPhone] = [newPhone(), newPhone(), newPhone()];
  const staff = (...args: string[]) => runRoadside(['staff', ...args, '--phone', operatorPhone], service.env);
  expect((await staff('add', '--name', 'Test Operator', '--role', 'operator')).code).toBe(0);

  const [operator, customer] = await Promise.all([b.signIn(operatorPhone), a.signIn(customerPhone)]);
  const pune = (await operator.call('GET /operator/regions')).items.find(({ name }) => name === 'Pune')!;
  await operator.call('PATCH /operator/regions/:id', { params: pune, body: { active: true } });
  await expect
    .poll(async () => (await customer.call('GET /geo/address', { query: PUNE })).regionId)
    .toBe(pune.id);
  const { id: mechanicId } = await operator.call('POST /operator/mechanics', {
    body: { phone: mechanicPhone, name: 'Test Mechanic', regionId: pune.id, vehicleTypes: ['bike'] },
  });
  await operator.call('PATCH /operator/mechanics/:id', {
    params: { id: mechanicId },
    body: { verified: true },
  });
  const mechanic = await b.signIn(mechanicPhone);
  const [watching, driving, dispatching] = await Promise.all([
    customer.socket(),
    mechanic.socket(),
    operator.socket(),
  ]);

  const vehicle = await customer.call('POST /vehicles', {
    body: { type: 'bike', make: 'Honda', model: 'Activa', year: 2021, regNo: 'MH12AB1234' },
  });
  const params = await customer.call('POST /requests', { body: requestBody(vehicle.id) });
  await dispatching.next('queue.changed');
  await operator.call('POST /operator/requests/:id/assign', { params, body: { mechanicId } });
  for (const status of ['en_route', 'arrived', 'completed'] as const) {
    await mechanic.call('POST /requests/:id/status', { params, body: { status } });
    await watching.next('request.status', (message) => message.status === status);
    if (status !== 'en_route') continue;
    driving.send({ type: 'position', lat: 18.5123, lng: 73.8321, accuracyM: 5, at: service.now() });
    expect(await watching.next('mechanic.position')).toMatchObject({ lat: 18.5123, etaMin: 7 });
  }
  await expect.poll(() => watching.all('notification')).toHaveLength(4);

  // Revocations cross too: a sign-out on the other instance, and a role taken away at the command line.
  await b.nobody.call('POST /auth/sign-out', { body: customer });
  expect(await watching.closed).toBe(socketCloses.unauthorised);
  expect((await customer.attempt('GET /me')).status).toBe(401);
  await runRoadside(
    ['staff', 'add', '--phone', newPhone(), '--name', 'B', '--role', 'operator'],
    service.env,
  );
  expect((await staff('remove')).code).toBe(0);
  await dispatching.next('ready');
  expect((await operator.attempt('GET /operator/queue')).status).toBe(403);

  expect(await Promise.all([a.kill('SIGTERM'), b.kill('SIGTERM')])).toEqual([0, 0]);
  expect(await driving.closed).toBe(socketCloses.restarting);
  const log = a.text() + b.text();
  const lines = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: 'POST /requests', status: 201, requestId: expect.any(String) }),
  );
  const phones = [operatorPhone, mechanicPhone, customerPhone];
  const secrets = [customer.accessToken, customer.refreshToken, GATEWAY_TOKEN, service.env.ROADSIDE_SECRET];
  for (const secret of [...secrets, ...phones.map((phone) => phone.slice(3)), '18.5', '73.8'])
    expect(log).not.toContain(secret);
  for (const phone of phones) expect(log).not.toMatch(new RegExp(`\\b${service.codeOf(phone)}\\b`));
});
