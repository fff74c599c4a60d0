import type { Profile } from '@shared/api/profiles';
import type { Core } from '../core/core';
import { found, notFound, Refusal } from '../core/errors';
import type { Notifier } from '../notifications/notifier';
import { committer, type Commit } from './commit';
import { isPartyTo, type RequestReader, type StoredRequest } from './reader';

type Decision = Parameters<Commit>[1] | undefined;

/** Throws a refusal, or gives the edit to make, if any. It may be asked more than once. */
export type Decide = (request: StoredRequest, now: number) => Decision | Promise<Decision>;

export type Change = (id: string, actor: Profile | null, decide: Decide) => Promise<StoredRequest>;

/** Reads, decides, and writes on condition of the version; when another change got in between, decides again. */
export function changer(needs: Core & { notifier: Notifier; reader: RequestReader }): Change {
  const { clock, reader } = needs;
  const commit = committer(needs);

  async function attempt(
    request: StoredRequest,
    actor: Profile | null,
    decide: Decide,
  ): Promise<StoredRequest | undefined> {
    if (actor && !isPartyTo(request, actor)) throw notFound();
    const edit = await decide(request, clock.now());
    const changed = edit ? await commit(request, edit, actor) : request;
    if (edit && changed) reader.remember(changed);
    return changed;
  }

  return async (id, actor, decide) => {
    // The copy last seen usually spares the read. Only a write proves it current, so any other answer is asked again.
    const lastSeen = reader.lastSeen(id);
    const guessed =
      lastSeen &&
      (await attempt(lastSeen, actor, decide).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      }));
    if (guessed && guessed !== lastSeen) return guessed;
    for (;;) {
      const changed = await attempt(found(await reader.load(id)), actor, decide);
      if (changed) return changed;
    }
  };
}
