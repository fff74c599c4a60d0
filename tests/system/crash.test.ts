import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import type { RequestDetail } from '@shared/api/requests';
import { startPostgres } from '../../scripts/lib/throwaway-postgres';
import { clientOf, newPostgresDatabase, requestBody, TUESDAY_10, type Person } from '../support';
import { spawnDemo } from '../support/roadside-process';

const CREWS = 12;
const STEPS = ['en_route', 'arrived', 'completed'] as const;

const breaches = {
  'two open requests': `select customer_id from service_requests
    where status not in ('completed', 'cancelled', 'expired') group by 1 having count(*) > 1`,
  'a request made twice': `select idempotency_key from service_requests group by 1 having count(*) > 1`,
  'a timeline out of order': `select r.id from service_requests r left join status_events e on e.request_id = r.id
    group by r.id having string_agg(e.status, ' ' order by e.version) is distinct from
      substring('requested assigned en_route arrived completed' from '.*' || r.status)`,
  'a change without its one notification': `select id from service_requests r
    where (select count(*) - 1 from status_events where request_id = r.id)
       <> (select count(*) from notifications where request_id = r.id and user_id = r.customer_id)`,
};

test(
  'under load, killing an instance and then PostgreSQL loses no acknowledged write',
  { timeout: 180_000 },
  async () => {
    const postgres = await startPostgres({ durable: true });
    onTestFinished(postgres.stop);
    const databaseUrl = await newPostgresDatabase(postgres.url);
    const start = () =>
      spawnDemo('--empty', '--no-rate-limit', '--clock', TUESDAY_10, '--database-url', databaseUrl);
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const operator = await survivor.operator();
    const crews = await Promise.all(
      Array.from({ length: CREWS }, () => Promise.all([survivor.customer(), survivor.mechanic()])),
    );
    const socket = await (await survivor.customer()).socket();

    const acknowledged: RequestDetail[] = [];
    const faults: string[] = [];
    let turn = 0;
    let working = true;
    onTestFinished(() => void (working = false));

    /** As a client behind a balancer would: either instance, and again until one answers. */
    async function write(person: Person, route: string, input: object): Promise<RequestDetail | undefined> {
      while (working) {
        const { url } = turn++ % 2 ? doomed : survivor;
        const reply = await clientOf(url, person.accessToken)
          .attempt(route, input)
          .catch(() => undefined);
        if (reply && reply.status < 300) return (acknowledged.push(reply.body), reply.body);
        if (reply && reply.status !== 503) faults.push(`${route}: ${JSON.stringify(reply.body)}`);
        await sleep(20);
      }
    }

    const load = Promise.all(
      crews.map(async ([customer, mechanic]) => {
        while (working) {
          const body = requestBody(customer.vehicle.id);
          const params = await write(customer, 'POST /requests', { body, idempotencyKey: randomUUID() });
          await write(operator, 'POST /operator/requests/:id/assign', {
            params,
            body: { mechanicId: mechanic.id },
          });
          for (const status of STEPS)
            await write(mechanic, 'POST /requests/:id/status', { params, body: { status } });
        }
      }),
    );
    async function moreWrites() {
      const goal = acknowledged.length + 200;
      await expect.poll(() => faults[0] ?? acknowledged.length >= goal, { timeout: 50_000 }).toBe(true);
    }

    await moreWrites();
    await doomed.kill('SIGKILL');
    // The survivor tells its apps to fetch again, since the other may have died before announcing a change.
    await socket.next('ready');
    await moreWrites();
    await postgres.restart();
    await socket.next('ready');
    await moreWrites();
    working = false;
    await load;

    const database = new pg.Client(databaseUrl);
    await database.connect();
    onTestFinished(() => database.end());
    const { rows } = await database.query(`select request_id || status as event from status_events`);
    const stored = new Set(rows.map(({ event }) => event));
    expect(acknowledged.filter(({ id, status }) => !stored.has(id + status))).toEqual([]);
    expect(faults).toEqual([]);
    for (const [breach, query] of Object.entries(breaches))
      expect((await database.query(query)).rows, breach).toEqual([]);
  },
);
