import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FULL_HANDS } from '@shared/rules/dispatch';
import { vehicleTypes } from '@shared/rules/vehicle';
import { straightLines, type Worker } from '../../server/dispatch/arrival';
import { firstServable } from '../../server/dispatch/pairing';
import { planQueue, type Waiting } from '../../server/dispatch/plan';
import { rankMechanics } from '../../server/dispatch/rank';
import { byStraightLine } from '../../server/routing/estimate';

const seeded = { seed: 5, numRuns: 300 };
const degrees = (from: number) => fc.nat(300).map((thousandths) => from + thousandths / 1000);
const place = { lat: degrees(18.4), lng: degrees(73.7) };
const queues = (maxLength: number) =>
  fc.array(fc.record({ ...place, vehicle: fc.record({ type: fc.constantFrom(...vehicleTypes) }) }), {
    maxLength,
    size: 'max',
  });
const crews = (maxLength: number) =>
  fc
    .array(
      fc.record({ at: fc.record(place), vehicleTypes: fc.subarray([...vehicleTypes], { minLength: 1 }) }),
      { maxLength, size: 'max' },
    )
    .map((crew) => crew.map((one, id): Worker => ({ ...one, id: String(id), onDuty: true, jobs: [] })));

const suits = (worker: Worker, { vehicle }: Waiting) => worker.vehicleTypes.includes(vehicle.type);

/** By trying every pairing; infinite if there is none. */
const leastTotal = ([first, ...rest]: Waiting[], crew: Worker[]): number =>
  first
    ? Math.min(
        ...crew
          .filter((worker) => suits(worker, first))
          .map(
            (sent) =>
              byStraightLine(sent.at!, first).seconds / 60 +
              leastTotal(
                rest,
                crew.filter((one) => one !== sent),
              ),
          ),
      )
    : 0;

test('the first round serves in queue order, at the least total that brute force finds', () =>
  fc.assert(
    fc.asyncProperty(queues(5), crews(7), async (queue, crew) => {
      const served: Waiting[] = [];
      for (const request of queue)
        if (leastTotal([...served, request], crew) < Infinity) served.push(request);
      expect(firstServable(queue, crew, suits)).toEqual(served);

      const plan = await planQueue(queue, crew, 0, straightLines);
      const total = served.reduce((sum, request) => sum + plan.get(request)!.cost, 0);
      expect(total).toBeCloseTo(leastTotal(served, crew), 6);
    }),
    seeded,
  ));

test('a plan sends only those who suit, and stops only when their hands are full', () =>
  fc.assert(
    fc.asyncProperty(queues(25), crews(3), async (queue, crew) => {
      const plan = await planQueue(queue, crew, 0, straightLines);
      const load = (worker: Worker) => [...plan.values()].filter((line) => line.worker === worker).length;
      expect(Math.max(0, ...crew.map(load))).toBeLessThanOrEqual(FULL_HANDS);
      for (const request of queue) {
        const able = crew.filter((worker) => suits(worker, request));
        if (plan.has(request)) expect(able).toContain(plan.get(request)!.worker);
        else expect(able.filter((worker) => load(worker) < FULL_HANDS)).toEqual([]);
      }
    }),
    seeded,
  ));

test('the nearest free mechanic is ranked first, also among those who show the same minutes', () =>
  fc.assert(
    fc.asyncProperty(fc.record(place), crews(60), async (pin, crew) => {
      const ranked = await rankMechanics(crew, pin, 0, straightLines, 5);
      const secondsOf = (workers: Worker[]) => workers.map(({ at }) => byStraightLine(at!, pin).seconds);
      expect(secondsOf(ranked.map(({ worker }) => worker))).toEqual(
        secondsOf(crew)
          .sort((a, b) => a - b)
          .slice(0, 5),
      );
    }),
    seeded,
  ));
