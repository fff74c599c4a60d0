import { describe, expect, test } from 'vitest';
import type { RouteSpec } from '@shared/api/route';
import { routes, type RouteKey } from '@shared/api/routes';
import { serverForFile } from '../support';
import { routeCases } from './support/route-cases';
import { people, worldOf, type Who } from './support/world';

const server = await serverForFile();
const sharedWorld = await worldOf(server);
const outsiders: Who[] = ['nobody', 'newcomer', 'stranger', 'former'];

describe('each route answers those whom its rule names, and no one else', () => {
  test.for(Object.entries<RouteSpec>(routes))('%s', async ([route, spec]) => {
    const routeCase = routeCases[route as RouteKey];
    expect(routeCase, 'State who may use this route in route-cases.ts').toBeDefined();
    const [allowed, inputOf] = routeCase!;
    const world = route.startsWith('GET') && !inputOf?.length ? sharedWorld : await worldOf(server);
    const input = await inputOf?.(world);

    async function attempt(who: Who) {
      const reply = await world[who].attempt(route, input);
      const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
      if (outsiders.includes(who))
        for (const secret of world.secrets) expect(text, `${who} learns a secret`).not.toContain(secret);
      return reply;
    }

    // The refused go first, while the record is still there to be had.
    for (const who of people.filter((who) => !allowed.includes(who))) {
      const refusals = who === 'nobody' && spec.access !== 'public' ? [401] : [403, 404];
      expect(refusals, who).toContain((await attempt(who)).status);
    }
    for (const [turn, who] of allowed.entries()) {
      const { status, body } = await attempt(who);
      // Someone before may have used up the action.
      expect([200, 201, 204, ...(turn > 0 ? [409] : [])], `${who}: ${body.error?.message}`).toContain(status);
      if (status < 300)
        expect(spec.reply?.safeParse(body).error, 'the reply fits its schema').toBeUndefined();
    }
  });
});
