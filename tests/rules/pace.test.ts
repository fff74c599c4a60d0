import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayPartOf, ENOUGH_TRIPS, learnPace } from '../../server/routing/pace';

const [MORNING, NOON, EVENING] = ['10:30', '12:30', '17:30'].map((time) =>
  Date.parse(`2027-01-05T${time}+05:30`),
) as [number, number, number];

/** Ratios spread evenly within a tenth of `middle`. */
const around = (middle: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => middle * (0.9 + (0.2 * index) / (count - 1)));
const sample = (at: number, ratios: number[], regionId = 'pune') => ({
  regionId,
  dayPart: dayPartOf(at),
  ratios,
});

test('nothing is corrected until a region has enough trips of its own', () => {
  const pace = learnPace([
    sample(MORNING, around(1.4, ENOUGH_TRIPS - 1)),
    sample(MORNING, around(2, ENOUGH_TRIPS), 'mumbai'),
  ]);
  expect(pace('pune', MORNING)).toBe(1);
  expect(pace('mumbai', MORNING)).toBeCloseTo(2, 1);
});

test('each time of day gets its own pace, and one without trips gets the region’s', () => {
  const pace = learnPace([sample(MORNING, around(1.1, 100)), sample(EVENING, around(1.8, 90))]);
  expect(pace('pune', MORNING)).toBeCloseTo(1.1, 1);
  expect(pace('pune', EVENING)).toBeCloseTo(1.75, 1);
  expect(pace('pune', NOON)).toBeCloseTo(1.1, 1);
});

test('a few odd trips do not set the pace of their time of day', () => {
  const pace = learnPace([sample(MORNING, around(1.2, 60)), sample(EVENING, [9, 9, 9])]);
  expect(pace('pune', EVENING)).toBeCloseTo(1.2, 1);
});

test('late taps on up to a third of the trips move the pace by under 5%', () => {
  const late = fc.array(fc.double({ min: 1.8, max: 40, noNaN: true }), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(late, (ratios) => {
      const pace = learnPace([sample(MORNING, [...around(1.4, 60), ...ratios])]);
      return Math.abs(pace('pune', MORNING) / 1.4 - 1) < 0.05;
    }),
    { seed: 3 },
  );
});

test('the correction has limits', () => {
  expect(learnPace([sample(MORNING, around(12, 40))])('pune', MORNING)).toBe(3);
  expect(learnPace([sample(MORNING, around(0.1, 40))])('pune', MORNING)).toBe(0.5);
});
