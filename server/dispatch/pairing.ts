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
    const helper =
      helpers.find((free) => !taken.has(free) && suits(free, need)) ??
      [...taken].find(
        ([busy, sitter]) => suits(busy, need) && !asked.has(busy) && seat(sitter, asked.add(busy)),
      )?.[0];
    if (helper !== undefined) taken.set(helper, need);
    return helper !== undefined;
  }

  return needs.filter((need) => taken.size < helpers.length && seat(need, new Set()));
}

/** The `[row, column]` pairs of least total cost. An infinite cost forbids a pair. */
export const cheapestPairs = (costs: readonly ArrayLike<number>[]): [number, number][] =>
  munkres(costs).filter(([row, column]) => Number.isFinite(costs[row]?.[column]));
