import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/lib/free-port';
import { startPostgres } from '../../scripts/lib/throwaway-postgres';
import { postgres } from '../../scripts/lib/tools';
import { clientOf, newPostgresDatabase, TUESDAY_10 } from '../support';
import { spawnDemo } from '../support/roadside-process';
import { control, openApp } from './support';

test.runIf(postgres.find())(
  'Tracking catches up by itself after its instance is killed and PostgreSQL restarts',
  { timeout: 120_000 },
  async () => {
    const database = await startPostgres({ durable: true });
    onTestFinished(database.stop);
    const flags = [
      '--empty',
      '--clock',
      TUESDAY_10,
      '--database-url',
      await newPostgresDatabase(database.url),
    ];
    const appsInstance = [...flags, '--port', String(await freePort())];
    const [a, b] = await Promise.all([spawnDemo(...appsInstance), spawnDemo(...flags)]);
    const { customer, mechanic, request } = await b.job('en_route');
    const page = await openApp(a, { as: customer, path: `tracking/${request.id}` });
    await control(page, 'Cancel request').waitFor();

    const driver = clientOf(b.url, mechanic.accessToken);
    const advance = (status: string) =>
      expect
        .poll(() => driver.attempt('POST /requests/:id/status', { params: request, body: { status } }))
        .toMatchObject({ status: 200 });

    await a.kill('SIGKILL');
    await advance('arrived');
    await spawnDemo(...appsInstance);
    await control(page, 'Cancel request').waitFor({ state: 'hidden', timeout: 45_000 });

    await database.restart();
    await advance('completed');
    await control(page, '4 out of 5 stars', 'radio').waitFor();
  },
);
