import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expiryAfterHandBack, isClosingSoon, isServiceOpen, nextOpening } from '@shared/rules/hours';
import { formatOpening } from '@shared/texts/time';

const ist = (time: string) => Date.parse(`2027-01-${time}+05:30`);

test.each([
  ['05T08:59:59', 'Opens today 9:00 AM'],
  ['05T18:00:00', 'Opens Wednesday 9:00 AM'],
  ['09T18:00:00', 'Opens Monday 9:00 AM'],
  ['10T11:00:00', 'Opens Monday 9:00 AM'],
])('closed on the %s: %s', (time, words) => {
  expect(isServiceOpen(ist(time))).toBe(false);
  expect(formatOpening('en', nextOpening(ist(time)), ist(time))).toBe(words);
});

test('the closing warning runs from 17:30 until closing', () =>
  expect(
    ['17:29:59', '17:30:00', '17:59:59', '18:00:00'].map((time) => isClosingSoon(ist(`05T${time}`))),
  ).toEqual([false, true, true, false]));

test.each([
  ['05T11:00:00', '05T18:00:00'],
  ['05T17:55:00', '05T18:10:00'],
  ['05T18:20:00', '05T18:35:00'],
])('a request handed back on the %s expires on the %s', (at, expiry) =>
  expect(expiryAfterHandBack(ist(at))).toBe(ist(expiry)),
);

test('the hours agree with the time zone database', () => {
  const clock = new Intl.DateTimeFormat('en', {
    timeZone: 'Asia/Kolkata',
    weekday: 'short',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  fc.assert(
    fc.property(fc.nat(2_000_000), fc.constantFrom(-1, 0, 1), (halfHours, nudge) => {
      const at = ist('01T00:00:00') + halfHours * 1_800_000 + nudge;
      const { weekday, hour } = Object.fromEntries(
        clock.formatToParts(at).map(({ type, value }) => [type, value]),
      );
      expect(isServiceOpen(at)).toBe(weekday !== 'Sun' && +hour >= 9 && +hour < 18);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
