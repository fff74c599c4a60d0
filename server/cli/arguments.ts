import { InvalidArgumentError } from 'commander';
import { instant } from '@shared/api/fields';
import type { FieldRule } from '@shared/rules/checked';

/** An argument that follows the same rule as the app's field. */
export const ruledArgument =
  <Value>(rule: FieldRule<Value>) =>
  (typed: string): Value => {
    const checked = rule(typed);
    if (checked.ok) return checked.value;
    throw new InvalidArgumentError(checked.problem.en);
  };

export function portArgument(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= 65_535) return Number(typed);
  throw new InvalidArgumentError('A port is a number up to 65535; 0 takes any free one.');
}

export function timeArgument(typed: string): number {
  const withSeconds = typed.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (instant.safeParse(withSeconds).success) return Date.parse(withSeconds);
  throw new InvalidArgumentError('Give a time with its zone, such as 2027-01-05T10:00:00+05:30.');
}
