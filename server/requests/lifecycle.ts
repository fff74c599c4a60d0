import { sql } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import type { Pin, RequestDetail, StatusChange } from '@shared/api/requests';
import { iso, SECOND_MS } from '@shared/rules/india-time';
import { canFollow } from '@shared/rules/status';
import type { Core } from '../core/core';
import { prepare, rowsOf } from '../core/database/statement';
import type { Coverage } from '../coverage/coverage';
import type { Sightings } from '../mechanics/sightings';
import type { Notifier } from '../notifications/notifier';
import type { Travel } from '../routing/travel';
import { changer, type Decide } from './changer';
import { isEligible } from './commit';
import { requestCreator, type Submission } from './create';
import * as edits from './edits';
import { mechanicJson } from './projection';
import type { RequestReader, StoredRequest } from './reader';
import { notEligible, otherRegion } from './refusals';

const SWEEP_MS = 5 * SECOND_MS;

/** Everything that can happen to a request. Each call checks who asks, and answers as they may see it. */
export interface Lifecycle {
  create: (submission: Submission) => Promise<RequestDetail>;
  assign: (id: string, operator: Profile, assignment: edits.Assignment) => Promise<RequestDetail>;
  changeStatus: (id: string, actor: Profile, change: StatusChange) => Promise<RequestDetail>;
  movePin: (id: string, actor: Profile, pin: Pin) => Promise<RequestDetail>;
  acknowledge: (id: string, mechanic: Profile) => Promise<RequestDetail>;
  rate: (id: string, customer: Profile, stars: number) => Promise<RequestDetail>;
  /** Hands back the jobs that unverified mechanics have not yet reached. Call it after withdrawing verification. */
  releaseUnverified: (actor: Profile | null) => Promise<void>;
}

interface Needs extends Core {
  coverage: Coverage;
  notifier: Notifier;
  reader: RequestReader;
  sightings: Sightings;
  travel: Travel;
}

export function createLifecycle(needs: Needs): Lifecycle {
  const { driver, clock, chores, coverage, reader, sightings, travel } = needs;
  const change = changer(needs);
  const create = requestCreator(needs);
  const findEligible = prepare<{ id: string; mechanicId: string }, Pick<StoredRequest, 'mechanic'>>(
    driver,
    'find_eligible',
    sql`select ${mechanicJson(sql`chosen.id`)} as mechanic from (
          select profile_id as id from service_requests r, mechanics
          where r.id = ${sql.placeholder('id')} and profile_id = ${sql.placeholder('mechanicId')} and ${isEligible}
        ) chosen`,
  );

  const changeAs = async (id: string, actor: Profile, decide: Decide): Promise<RequestDetail> =>
    reader.present(await change(id, actor, decide), actor);

  async function changeEach(
    ids: Promise<{ id: string }[]>,
    actor: Profile | null,
    decide: Decide,
  ): Promise<void> {
    for (const { id } of await ids) await change(id, actor, decide);
  }

  async function changeStatus(id: string, actor: Profile, wanted: StatusChange): Promise<RequestDetail> {
    const heading: { record?: () => void } = {};
    const changed = await change(id, actor, async (request, now) => {
      const edit = edits.statusChange(request, actor, wanted, now);
      const { mechanicId, customerId, regionId } = request;
      const seen = edit?.step?.status === 'en_route' && mechanicId ? sightings.recent(mechanicId) : undefined;
      if (!edit || !seen || !customerId) return edit;
      const { etaMin, source: etaSource } = await travel.journey(seen, request, regionId);
      heading.record = () =>
        sightings.record({
          ...(sightings.latest(seen.mechanicId) ?? seen),
          heading: { requestId: id, customerId, etaMin, etaSource },
        });
      return { ...edit, fields: { ...edit.fields, etaMin } };
    });
    heading.record?.();
    const arrival = changed.status === 'arrived' && changed.events.at(-1);
    if (arrival && travel.hasRoads())
      chores.inBackground('finish trip', travel.trips.finish(id, Date.parse(arrival.at)));
    if (changed.status === 'requested') chores.inBackground('drop trip', travel.trips.drop(id));
    return reader.present(changed, actor);
  }

  const releaseUnverified: Lifecycle['releaseUnverified'] = (actor) =>
    changeEach(
      rowsOf(
        driver,
        sql`select id from service_requests join mechanics on profile_id = mechanic_id
                         where status in ('assigned', 'en_route') and not verified`,
      ),
      actor,
      ({ status, mechanic }, now) =>
        canFollow(status, 'requested') && !mechanic?.verified ? edits.handBack(now, null) : undefined,
    );

  chores.every('expire requests', SWEEP_MS, () =>
    changeEach(
      rowsOf(
        driver,
        sql`select id from service_requests where status = 'requested' and expires_at <= ${iso(clock.now())}`,
      ),
      null,
      edits.expiry,
    ),
  );
  // Finishes the work of an instance that died between withdrawing verification and handing the jobs back.
  chores.every('release jobs of unverified mechanics', 6 * SWEEP_MS, () => releaseUnverified(null));

  return {
    create: async (submission) => reader.present(await create(submission), submission.actor),
    changeStatus,
    releaseUnverified,
    acknowledge: (id, mechanic) => changeAs(id, mechanic, edits.acknowledgement),
    rate: (id, customer, stars) => changeAs(id, customer, (request) => edits.rating(request, stars)),

    assign: (id, operator, assignment) =>
      changeAs(id, operator, async (request, now) => {
        const edit = edits.assignment(request, assignment, now);
        if (!edit) return undefined;
        const [eligible] = await findEligible({ id, mechanicId: assignment.mechanicId });
        if (!eligible) throw notEligible();
        if (request.mechanic) await travel.trips.drop(id);
        return { ...edit, ...eligible };
      }),

    movePin: (id, actor, pin) =>
      changeAs(id, actor, async (request) => {
        const edit = edits.pinCorrection(request, pin);
        if (
          edit &&
          coverage.regionAt(pin)?.id !== request.regionId &&
          (pin.lat !== request.lat || pin.lng !== request.lng)
        )
          throw otherRegion();
        if (edit) await travel.trips.drop(id);
        return edit;
      }),
  };
}
