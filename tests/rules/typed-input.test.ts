import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Checked } from '@shared/rules/checked';
import { checkPhone, checkSignInCode } from '@shared/rules/phone';
import { checkName } from '@shared/rules/profile';
import { checkDescription } from '@shared/rules/request';
import { tidy } from '@shared/rules/typed-text';
import { checkPlate, isUsualPlate } from '@shared/rules/vehicle';

const outcome = <Value>(checked: Checked<Value>) => (checked.ok ? checked.value : checked.problem.en);

describe('phones', () => {
  test.each([
    '81234 56789',
    '+91-81234-56789',
    '081234 56789',
    '918123456789',
    '0091 8123456789',
    '८१२३४ ५६७८९',
    '\u202a+91 81234\u00a056789\u202c',
    '+91 (0) 81234–56789',
  ])('%s is read', (typed) => expect(outcome(checkPhone(typed))).toBe('+918123456789'));

  test('a number that itself starts with 91 keeps it', () =>
    expect(outcome(checkPhone('9123456789'))).toBe('+919123456789'));

  test.each([
    ['5123456789', /starts with 6/],
    ['+9198123456789', /has 11/],
    ['+91 81234567', /has 8/],
    ['+1 202 555 0100', /Indian/],
    ['call me', /digits/],
  ])('%s is refused with its cause', (typed, cause) => expect(outcome(checkPhone(typed))).toMatch(cause));

  test('prefixes, separators and script never change a number', () => {
    const separators = fc.array(fc.constantFrom('', ' ', '-', '\u200e'), { minLength: 10, maxLength: 10 });
    fc.assert(
      fc.property(
        fc.stringMatching(/^[6-9]\d{9}$/),
        fc.constantFrom('', '0', '91', '+91', '0091'),
        separators,
        fc.boolean(),
        (digits, prefix, gaps, devanagari) => {
          const typed = [...digits].map(
            (digit, index) => gaps[index] + (devanagari ? '०१२३४५६७८९'[+digit] : digit),
          );
          expect(outcome(checkPhone(prefix + typed.join('')))).toBe(`+91${digits}`);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a code keeps its leading zero', () => expect(outcome(checkSignInCode('०12 345'))).toBe('012345'));
});

describe('plates', () => {
  test.each(['mh 12 ab 1234', 'MH-12-AB-1234', 'MH १२ AB १२३४'])('%s is read', (typed) =>
    expect(outcome(checkPlate(typed))).toBe('MH12AB1234'),
  );

  test.each([
    'MH12 AAA 0001',
    'MH 12 1234',
    'DL 1C AA 1111',
    '22 BH 1234 AA',
    'T 1223 MH 0123 A',
    'MZU 1234',
  ])('%s is usual', (typed) => {
    const plate = typed.replaceAll(' ', '');
    expect([outcome(checkPlate(typed)), isUsualPlate(plate)]).toEqual([plate, true]);
  });

  test('an odd plate is accepted, though unusual', () =>
    expect([checkPlate('77 CD 9').ok, isUsualPlate('77CD9')]).toEqual([true, false]));
});

describe('free text', () => {
  test.each([
    ['टायर पंक्चर', true],
    ['😀😀😀😀😀', false],
    [' \u200b\u200d\u3164 '.repeat(5), false],
    ['क'.repeat(500), true],
    ['क'.repeat(501), false],
  ])('description %#', (typed, passes) => expect(checkDescription(typed).ok).toBe(passes));

  test('a name may be one word in any script, and keeps the joiner that shapes it', () =>
    expect(outcome(checkName('  सुर्\u200dया\n'))).toBe('सुर्\u200dया'));

  test('tidied text is stable, and holds nothing that PostgreSQL rejects', () => {
    const anyUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(
        fc.string({ unit: fc.oneof(anyUnit, fc.constantFrom('\0', ' ', '\ud83d', '\ude00')) }),
        (typed) => {
          const text = tidy(typed);
          expect(tidy(text)).toBe(text);
          expect(text).not.toMatch(/[\0\p{Cs}]/u);
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });
});
