import type { RequestDetail } from '@shared/api/requests';
import type { Status } from '@shared/rules/status';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { agree, applyStatus, copiesIn } from '../../app/lib/resources/request-copies';
import { keyOf, type Entries } from '../../app/lib/resources/store';
import { seal, unseal } from '../../app/lib/sealed';

const LIFE: Status[] = ['requested', 'assigned', 'en_route', 'arrived', 'in_progress', 'completed'];
const PHONES = /\+91\d{10}/;
const at = (version: number) => `2027-01-12T04:3${version}:00.000Z`;
const statusAt = (version: number) => LIFE[version - 1]!;

/** What the server answers at each version of a request's life. */
function detailAt(version: number, id = 'a') {
  const open = version < LIFE.length;
  return {
    id,
    version,
    status: statusAt(version),
    updatedAt: at(version),
    customer: open ? { name: 'Sample Customer', phone: '+918123456789' } : null,
    mechanic: version > 1 ? { name: 'Sample Mechanic', phone: open ? '+919123456789' : null } : null,
    events: LIFE.slice(0, version).map((status, index) => ({ status, at: at(index + 1) })),
  } as RequestDetail;
}

const receive = {
  detail(held: Entries, version: number, id = 'a'): Entries {
    const route = 'GET /requests/:id';
    const entry = { route, cached: true, data: detailAt(version, id) } as const;
    return agree({ ...held, [keyOf(route, { params: { id } })]: entry }, held);
  },
  list(held: Entries, version: number, id = 'a', query = {}): Entries {
    const { events, ...row } = detailAt(version, id);
    const entry = { route: 'GET /requests', cached: true, data: { items: [row], nextCursor: null } } as const;
    return agree({ ...held, [keyOf('GET /requests', { query })]: entry }, held);
  },
  event: (held: Entries, version: number, requestId = 'a'): Entries =>
    applyStatus(held, {
      type: 'request.status',
      requestId,
      status: statusAt(version),
      etaMin: null,
      at: at(version),
      version,
    }),
};

const copies = (held: Entries) => Object.values(held).flatMap(copiesIn);

describe('the copies of a request', () => {
  test('version 4 arrives before version 3: the screen stays on 4', () => {
    const ahead = receive.event(receive.detail({}, 2), 4);
    for (const late of Object.values(receive)) {
      expect(new Set(copies(late(ahead, 3)).map(({ status }) => status))).toEqual(new Set(['arrived']));
    }
  });

  test('a late event for an earlier request leaves the present one alone', () => {
    const held = receive.detail({}, 2, 'present');
    expect(receive.event(held, 6, 'earlier')).toEqual(held);
  });

  test('the same step from the socket and a re-fetch is one step', () => {
    const held = receive.event(receive.list(receive.event(receive.detail({}, 2), 3), 3), 3);
    expect(copies(held)[0]).toMatchObject({ events: detailAt(3).events });
    expect(copies(receive.detail(held, 3))[0]).toEqual(detailAt(3));
  });

  test('an ended request leaves the list of open ones', () => {
    const held = receive.list({}, 5, 'a', { status: 'open' });
    expect(copies(receive.event(held, 6))).toEqual([]);
  });

  test('in any order, every copy holds the highest version, and no number outlives the job', () => {
    const arrival = fc.tuple(
      fc.constantFrom(...Object.values(receive)),
      fc.integer({ min: 1, max: LIFE.length }),
    );
    fc.assert(
      fc.property(fc.array(arrival, { maxLength: 12 }), (arrivals) => {
        let held = receive.detail({}, 1);
        let highest = 1;
        for (const [deliver, version] of arrivals) {
          held = deliver(held, version);
          highest = Math.max(highest, version);
          for (const copy of copies(held))
            expect(copy).toMatchObject({ version: highest, status: statusAt(highest) });
          expect(PHONES.test(JSON.stringify(held))).toBe(highest < LIFE.length);
        }
      }),
      { seed: 4 },
    );
  });
});

test('a stored record comes back whole or not at all', () => {
  const value = { items: [{ address: 'कोथरूड, Pune', version: 12 }], nextCursor: null };
  const stored = seal(value);
  expect(unseal(stored)).toEqual(value);
  for (let index = 0; index < stored.length; index++) {
    expect(unseal(stored.slice(0, index))).toBeUndefined();
    expect(unseal(`${stored.slice(0, index)}~${stored.slice(index + 1)}`)).toBeUndefined();
  }
});
