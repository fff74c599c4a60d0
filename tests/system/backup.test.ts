import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { locate, postgres } from '../../scripts/lib/tools';
import { clientOf, newPhone, newPostgresDatabase, requestBody, TUESDAY_10 } from '../support';
import { formWith, leakPhoto } from '../support/reports';
import { spawnDemo, tempFolder } from '../support/roadside-process';

const run = (program: string, ...args: string[]) => execFileSync(join(locate(postgres), program), args);
const serverOn = (url: string) => spawnDemo('--empty', '--clock', TUESDAY_10, '--database-url', url);

test('a backup restored into an empty database gives the same History, wallet and attachments', async () => {
  const [source, target] = await Promise.all([newPostgresDatabase(), newPostgresDatabase()]);
  const original = await serverOn(source);
  const { customer, request } = await original.job('completed');
  await customer.call('POST /calls', { body: { topic: 'टायर पंक्चर' } });
  const { path } = await customer.call('POST /assistant/attachments', {
    body: formWith(await leakPhoto(400, 300).jpeg().toBuffer()),
  });
  await customer.call('POST /assistant/messages', {
    body: { text: 'what is this leak?', attachmentPaths: [path] },
  });
  const friend = await original.signIn(newPhone(), 'Test Friend', customer.profile.referralCode);
  const { storeProductId } = (await friend.call('GET /plans')).items[0]!;
  await friend.call('POST /subscriptions/verify', { body: { storeProductId, receipt: 'local:1' } });

  const dump = join(tempFolder(), 'roadside.dump');
  run('pg_dump', '--format=custom', `--file=${dump}`, source);
  run('pg_restore', '--no-owner', '--exit-on-error', `--dbname=${target}`, dump);
  const restored = await serverOn(target);

  async function viewOf({ url }: { url: string }) {
    const { call } = clientOf(url, customer.accessToken);
    return {
      history: await call('GET /requests'),
      timeline: await call('GET /requests/:id', { params: request }),
      calls: (await call('GET /calls')).items.map(({ expectedFrom: _, ...stored }) => stored),
      wallet: await call('GET /wallet'),
      photo: await call('GET /assistant/attachments/:id', { params: { id: path.split('/').at(-1)! } }),
    };
  }
  const view = await viewOf(restored);
  expect(view).toEqual(await viewOf(original));
  expect(view).toMatchObject({ wallet: { balancePaise: 5000 }, history: { items: [{ id: request.id }] } });
  const next = await clientOf(restored.url, customer.accessToken).call('POST /requests', {
    body: requestBody(customer.vehicle.id),
  });
  expect(next.ref, 'sequences carry on').not.toBe(request.ref);
});
