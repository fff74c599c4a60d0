import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { newPhone, newPostgresDatabase, TUESDAY_10 } from '../support';
import { SOLAPUR, solapurWards } from '../support/boundaries';
import { gridExtract, junction } from '../support/grid-extract';
import { runRoadside, spawnDemo, tempFolder } from '../support/roadside-process';

test(
  'the demo’s folder is locked while it runs, survives kill -9, and takes the other commands',
  { timeout: 180_000 },
  async () => {
    const data = tempFolder();
    const flags = ['--empty', '--clock', TUESDAY_10, '--data', data];
    const first = await spawnDemo(...flags);
    const customer = await first.customer();
    const request = await customer.ask();
    expect(await runRoadside(['demo', '--port', '0', ...flags])).toEqual({
      code: 1,
      output: expect.stringContaining('Another process is using'),
    });
    await first.kill('SIGKILL');

    const phone = newPhone();
    const [wards, roads] = [join(data, 'wards.geojson'), join(data, 'grid.osm.pbf')];
    writeFileSync(wards, JSON.stringify(solapurWards));
    writeFileSync(roads, gridExtract(6));
    for (const command of [
      ['regions', 'import', wards, '--name', 'Solapur', '--active'],
      [
        'staff',
        'add',
        '--phone',
        phone.slice(3),
        '--name',
        'सुनील',
        '--role',
        'mechanic',
        '--region',
        'solapur',
      ],
      ['roads', 'import', roads],
    ])
      expect(await runRoadside([...command, '--data', data])).toEqual({
        code: 0,
        output: expect.any(String),
      });

    const second = await spawnDemo(...flags);
    const again = await second.signIn(customer.phone);
    expect((await again.call('GET /requests')).items).toMatchObject([{ id: request.id }]);
    expect((await again.call('GET /geo/address', { query: SOLAPUR })).regionName).toBe('Solapur');
    expect((await again.call('GET /geo/address', { query: junction(2, 2) })).address).toMatch(
      /Row 2|Column 2/,
    );
    expect(await (await second.signIn(phone)).call('GET /duty')).toMatchObject({
      regionName: 'Solapur',
      verified: false,
    });
    const { items } = await (await second.operator()).call('GET /operator/audit');
    expect(items.map(({ action }) => action)).toEqual(['staff add', 'regions import']);
  },
);

test('moving the clock expires what falls due; the next start is at an open hour, never behind the data', async () => {
  const flags = ['--database-url', await newPostgresDatabase()];
  const first = await spawnDemo('--empty', '--clock', '2099-01-03T17:00+05:30', ...flags);
  const customer = await first.customer();
  const params = await customer.ask();
  await (await first.operator()).call('POST /demo/clock', { body: { now: '2099-01-03T18:00:00+05:30' } });
  expect((await customer.call('GET /requests/:id', { params })).status).toBe('expired');
  expect(await first.kill('SIGINT')).toBe(0);

  const { now, demo } = await (await spawnDemo(...flags)).nobody.call('GET /service');
  expect(now, 'Monday 10:00 in India').toMatch(/^2099-01-05T04:3/);
  expect(demo).toEqual({ clockMoved: true });
});

test.for([
  [['demo', '--port', 'many'], 'A port is a number'],
  [['demo', '--clock', '2027-01-05T10:00'], 'with its zone'],
  [['staff', 'remove', '--phone', '12345'], '10 digits'],
  [['staff', 'remove', '--phone', '9000000001'], 'Set DATABASE_URL'],
  [['regions', 'import', 'missing.kml', '--name', 'Solapur'], 'There is no file missing.kml'],
] as const)('%j fails, naming the cause without a stack', async ([args, cause]) => {
  const { code, output } = await runRoadside([...args]);
  expect([code, output]).toEqual([1, expect.stringContaining(cause)]);
  expect(output).not.toContain('    at ');
});
