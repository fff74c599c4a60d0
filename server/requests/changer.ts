import type { Profile } from '@shared/api/profiles';
import type { Core } from '../core/core';
import { asRefusal, found, notFound, Refusal } from '../core/errors';
import type { Notifier } from '../notifications/notifier';
import { committer } from './commit';
import type { Edit } from './edits';
import { isPartyTo, type RequestReader, type StoredRequest } from './reader';

/** Throws a refusal, or gives the edit to make, if any. It may be asked more than once. */
export type Decide = (request: StoredRequest, now: number) => Edit | undefined | Promise<Edit | undefined>;

/** Reads, decides, and writes on condition of the version. */
export interface Changer {
  /** When another change got in between, decides again. */
  change: (id: string, actor: Profile | null, decide: Decide) => Promise<StoredRequest>;
  /** Writes many in one statement. Gives what came of each, by id, leaving out any that another change contested. */
  changeTogether: (
    requests: readonly StoredRequest[],
    actor: Profile | null,
    decide: Decide,
  ) => Promise<Results>;
}

export type Results = Map<string, StoredRequest | Refusal>;

export function createChanger(needs: Core & { notifier: Notifier; reader: RequestReader }): Changer {
  const { clock, reader } = needs;
  const commit = committer(needs);

  async function editOf(
    request: StoredRequest,
    actor: Profile | null,
    decide: Decide,
  ): Promise<Edit | undefined> {
    if (actor && !isPartyTo(request, actor)) throw notFound();
    return decide(request, clock.now());
  }

  async function attempt(
    before: StoredRequest,
    actor: Profile | null,
    decide: Decide,
  ): Promise<StoredRequest | undefined> {
    const edit = await editOf(before, actor, decide);
    if (!edit) return before;
    const [changed] = await commit([{ before, edit }], actor);
    if (changed) reader.remember(changed);
    return changed;
  }

  return {
    async change(id, actor, decide) {
      // The copy last seen usually spares the read. Only a write proves it current, so any other answer is asked again.
      const lastSeen = reader.lastSeen(id);
      const guessed = lastSeen && (await attempt(lastSeen, actor, decide).catch(asRefusal));
      if (guessed && guessed !== lastSeen && !(guessed instanceof Refusal)) return guessed;
      for (;;) {
        const changed = await attempt(found(await reader.load(id)), actor, decide);
        if (changed) return changed;
      }
    },

    async changeTogether(requests, actor, decide) {
      const results: Results = new Map();
      const amendments = [];
      for (const before of requests) {
        const edit = await editOf(before, actor, decide).catch(asRefusal);
        if (!edit || edit instanceof Refusal) results.set(before.id, edit ?? before);
        else amendments.push({ before, edit });
      }
      for (const changed of await commit(amendments, actor)) {
        reader.remember(changed);
        results.set(changed.id, changed);
      }
      return results;
    },
  };
}
