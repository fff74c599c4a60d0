import { sql, type SQL } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import { iso, SECOND_MS } from '@shared/rules/india-time';
import { canFollow } from '@shared/rules/status';
import type { Core } from '../core/core';
import type { Changer, Decide } from './changer';
import { expiry, handBack } from './edits';
import type { RequestReader } from './reader';

const SWEEP_MS = 5 * SECOND_MS;
const BATCH = 250;

/** Starts the changes that fall due by themselves. Gives the release of unverified mechanics' jobs, to run at once. */
export function startSweeps(
  { clock, chores, reader }: Core & { reader: RequestReader },
  { change, changeTogether }: Changer,
): (actor: Profile | null) => Promise<void> {
  async function sweep(ids: SQL, actor: Profile | null, decide: Decide): Promise<void> {
    for (let isFull = true; isFull;) {
      const due = await reader.loadAll(sql`${ids} limit ${BATCH}`);
      const settled = await changeTogether(due, actor, decide);
      for (const { id } of due) if (!settled.has(id)) await change(id, actor, decide);
      isFull = due.length === BATCH;
    }
  }

  const releaseUnverified = (actor: Profile | null): Promise<void> =>
    sweep(
      sql`select id from service_requests join mechanics on profile_id = mechanic_id
          where status in ('assigned', 'en_route') and not verified`,
      actor,
      ({ status, mechanic }, now) =>
        canFollow(status, 'requested') && !mechanic?.verified ? handBack(now, null) : undefined,
    );

  chores.every('expire requests', SWEEP_MS, () => {
    const now = clock.now();
    const overdue = sql`select id from service_requests where status = 'requested' and expires_at <= ${iso(now)}`;
    return sweep(overdue, null, (request) => expiry(request, now));
  });
  // Finishes the work of an instance that died between withdrawing verification and handing the jobs back.
  chores.every('release jobs of unverified mechanics', 6 * SWEEP_MS, () => releaseUnverified(null));
  return releaseUnverified;
}
