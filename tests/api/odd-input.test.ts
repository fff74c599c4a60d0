import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import type { RouteSpec } from '@shared/api/route';
import { routes, type RouteKey } from '@shared/api/routes';
import { PUNE, serverForFile } from '../support';
import { routeCases } from './support/route-cases';
import { photo, uploadOf, worldOf } from './support/world';

const server = await serverForFile();
const sharedWorld = await worldOf(server);
const seed = 7;
const numRuns = Number(process.env.ODD_INPUT_RUNS ?? 15);

/** Every field meets each of these. */
const alwaysTried = ['local:a nul \0 in some text', '0000-01-01T00:00:00Z', 1e15, crypto.randomUUID()];
// prettier-ignore
const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    '', ' ', '\ud800 half a pair', "'; drop table profiles; --", '%_\\', '<script>alert(1)</script>', 'a\r\nb: c',
    '../../x', '__proto__', 'constructor', 'ह'.repeat(3000), '9999-12-31T23:59:59-23:59', '999999999999999',
    -1, 0, 0.5, 90, -180, 2 ** 31, 1e308, 5e-324, null, true, [], ['\0'], [[]], {}, { type: 'Polygon' },
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const fieldsOf = (schema?: z.ZodType) => Object.keys((schema as z.ZodObject | undefined)?.shape ?? {});

type Place = [part: string, field?: string];

const placesOf = (route: string, spec: RouteSpec): Place[] => [
  ...[...route.matchAll(/:(\w+)/g)].map(([, name]): Place => ['params', name]),
  ...fieldsOf(spec.query).map((name): Place => ['query', name]),
  ...fieldsOf(spec.body).map((name): Place => ['body', name]),
  ...(spec.body || spec.uploadLimit ? [['body'] as Place] : []),
  ...(spec.idempotent ? [['headers', 'Idempotency-Key'] as Place] : []),
];

function spoilt(input: any = {}, [part, field]: Place, value: unknown) {
  if (!field) return { ...input, [part]: value };
  const text = (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
  const fit = { body: value, headers: text.replace(/[^ -~]/g, 'é') }[part];
  return { ...input, [part]: { ...input[part], [field]: fit === undefined ? text : fit } };
}

describe('a good request with one odd value never gives a 500', () => {
  const takingInput = Object.entries<RouteSpec>(routes).filter((entry) => placesOf(...entry).length > 0);

  test.for(takingInput)('%s', async ([route, spec]) => {
    const [[who = 'nobody'], inputOf] = routeCases[route as RouteKey]!;
    const world = route.startsWith('GET') && !inputOf?.length ? sharedWorld : await worldOf(server);
    const input = await inputOf?.(world);
    const places = placesOf(route, spec);
    const examples = places.flatMap((place) => alwaysTried.map((value): [Place, unknown] => [place, value]));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...places), oddValue, async (place, value) => {
        const { status, body } = await world[who].attempt(route, spoilt(input, place, value));
        expect(status).toBeLessThan(500);
        if (status >= 400 && !spec.download) expect(body.error.message).not.toBe('');
      }),
      { seed, examples, numRuns: examples.length + numRuns, endOnFailure: true },
    );
  });
});

test('a damaged upload with an odd name never gives a 500', async () => {
  const customer = await server.customer();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(photo.length),
      fc.uint8Array(),
      fc.string({ unit: 'binary' }),
      async (cut, tail, name) => {
        const body = uploadOf(Buffer.concat([photo.subarray(0, cut), tail]), name);
        expect((await customer.attempt('POST /assistant/attachments', { body })).status).toBeLessThan(500);
      },
    ),
    { seed, numRuns },
  );
});

test('odd socket messages leave a signed-in socket working', async () => {
  const { mechanic, customer } = await server.job('en_route');
  const [socket, watcher] = await Promise.all([mechanic.socket(), customer.socket()]);
  const fix = () => ({
    type: 'position',
    ...PUNE,
    accuracyM: 5,
    at: new Date(server.clock.now()).toISOString(),
  });
  const field = fc.constantFrom('type', 'lat', 'lng', 'accuracyM', 'at');
  for (const [name, value] of fc.sample(fc.tuple(field, oddValue), { seed, numRuns: 200 })) {
    const message = { ...fix(), [name]: value };
    if (Buffer.byteLength(JSON.stringify(message)) <= 4096) socket.send(message);
  }
  await socket.roundTrip();
  socket.send({ ...fix(), lat: 18.5309 });
  expect(await watcher.next('mechanic.position', ({ lat }) => lat === 18.5309)).toMatchObject({ etaMin: 1 });
});
