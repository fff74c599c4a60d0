import { checksum } from './checksum';

/** Raise this when a stored shape changes: older records then fail their check and are dropped. */
const FORMAT = 1;

export function seal(value: unknown): string {
  const json = JSON.stringify(value);
  return `${checksum(json, FORMAT)} ${json}`;
}

/** What was sealed, or undefined if it is missing or damaged, even in a way that is still valid JSON. */
export function unseal<Value>(stored: string | null): Value | undefined {
  const json = stored?.slice(stored.indexOf(' ') + 1);
  return json && stored?.startsWith(`${checksum(json, FORMAT)} `) ? (JSON.parse(json) as Value) : undefined;
}
