import type { Profile } from '@shared/api/profiles';
import type { Pin, RequestDetail, StatusChange } from '@shared/api/requests';
import type { Core } from '../core/core';
import { found } from '../core/errors';
import type { Coverage } from '../coverage/coverage';
import type { Sightings } from '../mechanics/sightings';
import type { Notifier } from '../notifications/notifier';
import type { Travel } from '../routing/travel';
import { createChanger, type Decide, type Results } from './changer';
import { requestChanged } from './changes';
import { requestCreator, type Submission } from './create';
import * as edits from './edits';
import { eligibleAmong } from './eligibility';
import type { RequestReader, StoredRequest } from './reader';
import { otherRegion } from './refusals';
import { startSweeps } from './sweeps';

/** Everything that can happen to a request. Each call checks who asks, and answers as they may see it. */
export interface Lifecycle {
  create: (submission: Submission) => Promise<RequestDetail>;
  assign: (id: string, operator: Profile, assignment: edits.Assignment) => Promise<RequestDetail>;
  /** Assigns many in one commit. Any that another change contested is left out, for `assign` to decide. */
  assignTogether: (
    assignments: ReadonlyMap<StoredRequest, edits.Assignment>,
    operator: Profile,
  ) => Promise<Results>;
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
  const { driver, bus, chores, coverage, reader, sightings, travel } = needs;
  const changer = createChanger(needs);
  const { change, changeTogether } = changer;
  const create = requestCreator(needs);

  const changeAs = async (id: string, actor: Profile, decide: Decide): Promise<RequestDetail> =>
    reader.present(await change(id, actor, decide), actor);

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
    return reader.present(changed, actor);
  }

  // However a job leaves its mechanic, the next one's trip must not count from this one's start.
  bus.subscribe(requestChanged, ({ id, releasedMechanicId }) => {
    if (releasedMechanicId) chores.inBackground('drop trip', travel.trips.drop(id));
  });

  return {
    create: async (submission) => reader.present(await create(submission), submission.actor),
    changeStatus,
    releaseUnverified: startSweeps(needs, changer),
    acknowledge: (id, mechanic) => changeAs(id, mechanic, edits.acknowledgement),
    rate: (id, customer, stars) => changeAs(id, customer, (request) => edits.rating(request, stars)),

    assign: (id, operator, assignment) =>
      changeAs(id, operator, async (request, now) => {
        const eligible = await eligibleAmong(driver, [{ ...assignment, requestId: id }]);
        return edits.assignment(request, assignment, eligible.get(id), now);
      }),

    async assignTogether(assignments, operator) {
      const pairings = [...assignments].map(([{ id }, { mechanicId }]) => ({ requestId: id, mechanicId }));
      const eligible = await eligibleAmong(driver, pairings);
      return changeTogether([...assignments.keys()], operator, (request, now) =>
        edits.assignment(request, found(assignments.get(request)), eligible.get(request.id), now),
      );
    },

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
