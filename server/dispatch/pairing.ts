import { munkres } from 'munkres';

/**
 * The most needs that can be met at once, preferring the earlier. A later need may move an earlier one to
 * another helper, but never takes its turn.
 */
export function firstServable<Need, Helper>(
  needs: readonly Need[],
  helpers: readonly Helper[],
  suits: (helper: Helper, need: Need) => boolean,
): Need[] {
  const taken = new Map<Helper, Need>();

  function seat(need: Need, asked: Set<Helper>): boolean {
    const suitable = helpers.filter((helper) => suits(helper, need));
    const helper =
      suitable.find((free) => !taken.has(free)) ??
      suitable.find((busy) => {
        const sitter = taken.get(busy);
        return sitter !== undefined && !asked.has(busy) && seat(sitter, asked.add(busy));
      });
    if (helper !== undefined) taken.set(helper, need);
    return helper !== undefined;
  }

  return needs.filter((need) => taken.size < helpers.length && seat(need, new Set()));
}

/** The `[row, column]` pairs of least total cost. An infinite cost forbids a pair. */
export const cheapestPairs = (costs: readonly (readonly number[])[]): [number, number][] =>
  munkres(costs).filter(([row, column]) => Number.isFinite(costs[row]?.[column]));
