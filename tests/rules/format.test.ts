import { expect, test } from 'vitest';
import { formatAge, formatDistance, formatDuration, formatRupees } from '../../app/lib/format';

test.each([
  [-5, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h'],
  [3_930_000, '1 h 5 min'],
  [49 * 3_600_000, '2 d'],
])('a duration of %d ms is %s', (ms, text) => expect(formatDuration('en', ms)).toBe(text));

test('an age is never negative, and is worded for its language', () => {
  expect(formatAge('en', -3000)).toBe('just now');
  expect(formatAge('en', 8 * 60_000 + 59_000)).toBe('8 min ago');
  expect(formatAge('mr', 8 * 60_000)).toBe('8 मिनिटांपूर्वी');
});

test.each([
  [347, '350 m'],
  [996, '1 km'],
  [2440, '2.4 km'],
])('%d metres are %s', (metres, text) => expect(formatDistance('en', metres)).toBe(text));

test.each([
  [0, '₹0'],
  [5000, '₹50'],
  [-2505, '−₹25.05'],
  [12_500_050, '₹1,25,000.50'],
])('%d paise are %s', (paise, text) => expect(formatRupees(paise)).toBe(text));
