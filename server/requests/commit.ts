import type { Profile } from '@shared/api/profiles';
import { iso } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { prepare } from '../core/database/statement';
import { refusing } from '../core/database/violations';
import type { Notifier } from '../notifications/notifier';
import { changeOf, requestChanged } from './changes';
import type { Edit } from './edits';
import { noticesOf } from './notices';
import type { StoredRequest } from './reader';
import { mechanicBusy } from './refusals';
import { writeMany, writeOne, writtenFields, type Written } from './write-edits';

export interface Amendment {
  before: StoredRequest;
  edit: Edit;
}

/** Gives the changed requests, without those where someone else got there first. At most one edit a request. */
export type Commit = (amendments: readonly Amendment[], actor: Profile | null) => Promise<StoredRequest[]>;

const refuse = refusing({ one_job_under_way: mechanicBusy });

function applied({ before, edit }: Amendment, actor: Profile | null, now: number): StoredRequest {
  const { fields, step } = edit;
  const after: StoredRequest = { ...before, ...fields, version: before.version + 1, updatedAt: iso(now) };
  if (after.mechanicId !== before.mechanicId) after.mechanic = edit.mechanic ?? null;
  if (step) {
    // A timeline never runs backwards, whatever a phone's or another instance's clock says.
    const at = iso(Math.max(step.at, Date.parse(before.events.at(-1)?.at ?? before.createdAt)));
    after.status = step.status;
    after.queuePlace = null;
    after.events = [
      ...before.events,
      { status: step.status, at, reason: step.reason, actorName: actor?.name },
    ];
  }
  return after;
}

function rowOf({ before, edit: { step, fields } }: Amendment, after: StoredRequest): Written {
  const changesHands = after.mechanicId !== before.mechanicId;
  return {
    ...after,
    newMechanicId: changesHands ? after.mechanicId : null,
    releasedId: changesHands ? before.mechanicId : null,
    reason: step?.reason ?? null,
    stepAt: (step && after.events.at(-1)?.at) ?? null,
    isRating: fields.rating !== undefined,
  };
}

/** The one place where a stored request changes. */
export function committer({ driver, clock, bus, notifier }: Core & { notifier: Notifier }): Commit {
  const one = prepare<object, { id: string }>(driver, 'update_request', writeOne);
  const many = prepare<object, { id: string }>(driver, 'update_requests', writeMany);

  return async (amendments, actor) => {
    if (amendments.length === 0) return [];
    const actorId = actor?.id ?? null;
    const changes = amendments.map((amendment) => {
      const after = applied(amendment, actor, clock.now());
      const drafts = noticesOf(amendment.before, after, amendment.edit, actorId).map(notifier.draft);
      return { after, row: rowOf(amendment, after), drafts };
    });

    const rows = changes.map(({ row }) => row);
    const written = await (rows.length === 1 ? one : many)({
      edits: JSON.stringify(rows.length === 1 ? rows[0] : rows, writtenFields),
      actorId,
      drafts: JSON.stringify(changes.flatMap(({ drafts }) => drafts)),
    }).catch(refuse);

    const ids = new Set(written.map(({ id }) => id));
    return changes
      .filter(({ after }) => ids.has(after.id))
      .map(({ after, row, drafts }) => {
        bus.publish(requestChanged, changeOf(after, row.releasedId));
        notifier.announce(drafts);
        return after;
      });
  };
}
