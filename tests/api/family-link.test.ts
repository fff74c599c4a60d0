import { expect, test } from 'vitest';
import { PUNE, serverForFile, type Person } from '../support';

const server = await serverForFile();

async function share(customer: Person, request: { id: string }) {
  return String((await customer.call('POST /requests/:id/link', { params: request })).path);
}

async function visit(path: string, language = 'en') {
  const response = await fetch(server.url + path, { headers: { 'Accept-Language': language } });
  return { status: response.status, headers: response.headers, page: await response.text() };
}

test('a link shows the job without a sign-in, and with no phone number, plate or reference', async () => {
  const [customer, mechanic] = await Promise.all([
    server.customer({ name: 'Sample Rider' }),
    server.mechanic(),
  ]);
  const request = await customer.ask({
    address: 'FC Road, Pune 411004, ring 98220 12345',
    landmark: 'Call 9822054321',
  });
  await server.assign(request, mechanic);
  const { status, headers, page } = await visit(await share(customer, request));

  expect(status).toBe(200);
  expect(page).toContain('Roadside help for Sample<');
  expect(page).toContain('Test Mechanic (verified)');
  expect(page).toContain('FC Road, Pune 411004');
  for (const secret of [
    customer.phone.slice(3),
    mechanic.phone.slice(3),
    '98220',
    'MH12AB1234',
    request.ref,
    request.id,
  ])
    expect(page).not.toContain(secret);
  expect(page.length).toBeLessThan(8000);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test('the page gives the ETA while the position is fresh, its age once it is not, in the reader’s language', async () => {
  const { customer, mechanic, request } = await server.job('en_route');
  const path = await share(customer, request);
  expect((await visit(path)).page).toContain('Waiting for the mechanic’s position');

  const socket = await mechanic.socket();
  const at = new Date(server.clock.now()).toISOString();
  socket.send({ type: 'position', lat: PUNE.lat + 0.02, lng: PUNE.lng, accuracyM: 5, at });
  await expect.poll(async () => (await visit(path)).page).toMatch(/ETA 6 min.*Rough estimate/);
  expect((await visit(path, 'mr-IN')).page).toContain('मेकॅनिक वाटेत आहेत');

  await server.setClock(server.clock.now() + 8 * 60_000);
  expect((await visit(path)).page).toMatch(/Last expected at.*Position is 8 min old/);
  socket.close();
});

test('what people typed stays text', async () => {
  const customer = await server.customer({ name: '<i>Sample</i>' });
  const request = await customer.ask({ address: '"><script>alert(1)</script> & Sons' });
  const { page } = await visit(await share(customer, request));
  expect(page).toContain('&lt;i&gt;Sample&lt;/i&gt;');
  expect(page).toContain('&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; &amp; Sons');
});

test('sharing twice gives one link of 128 bits, which the database does not hold', async () => {
  const { customer, request } = await server.job();
  const paths = await Promise.all([share(customer, request), share(customer, request)]);
  expect(paths[0]).toMatch(/^\/track\/[0-9a-f]{32}$/);
  expect(paths[1]).toBe(paths[0]);
  expect(await customer.call('GET /requests/:id/link', { params: request })).toEqual({ path: paths[0] });
  const stored = JSON.stringify(await server.sql('select * from family_links')).replaceAll('-', '');
  expect(stored).not.toContain(paths[0].slice('/track/'.length));
});

test('a revoked link stays dead when a new one is made, and looks like one that never was', async () => {
  const { customer, request } = await server.job();
  const first = await share(customer, request);
  await customer.call('DELETE /requests/:id/link', { params: request });
  expect(await customer.call('GET /requests/:id/link', { params: request })).toEqual({ path: null });
  const second = await share(customer, request);

  expect((await visit(second)).status).toBe(200);
  const dead = await visit(first);
  expect(dead.status).toBe(404);
  for (const token of ['0'.repeat(32), 'मदत', '%00'])
    expect((await visit(`/track/${token}`)).page).toBe(dead.page);
});

test.each(['completed', 'cancelled'] as const)('the link dies when the job is %s', async (status) => {
  const { customer, mechanic, request } = await server.job(status === 'completed' ? 'arrived' : 'assigned');
  const path = await share(customer, request);
  await (status === 'completed' ? mechanic : customer).call('POST /requests/:id/status', {
    params: request,
    body: { status },
  });
  expect(await visit(path)).toMatchObject({
    status: 404,
    page: expect.stringContaining('This link has ended'),
  });
  expect((await customer.attempt('POST /requests/:id/link', { params: request })).status).toBe(409);
});

test('only the request’s customer can make, read or revoke its link', async () => {
  const { customer, mechanic, request } = await server.job();
  const stranger = await server.customer();
  const path = await share(customer, request);
  for (const method of ['GET', 'POST', 'DELETE']) {
    const statusFor = async (person: Person) =>
      (await person.attempt(`${method} /requests/:id/link`, { params: request })).status;
    expect([await statusFor(stranger), await statusFor(mechanic)]).toEqual([404, 403]);
  }
  expect((await visit(path)).status).toBe(200);
});
