import { sql } from 'drizzle-orm';
import type { Candidate, QueuePlan } from '@shared/api/dispatch';
import type { Profile } from '@shared/api/profiles';
import type { RequestDetail, ServiceRequest } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
import { PLAN_LIMIT } from '@shared/rules/dispatch';
import type { Core } from '../core/core';
import { conflict, found } from '../core/errors';
import { isOnDutySql } from '../mechanics/duty';
import type { Sightings } from '../mechanics/sightings';
import type { Assignment } from '../requests/edits';
import type { Lifecycle } from '../requests/lifecycle';
import type { RequestReader } from '../requests/reader';
import { alreadyAssigned, badTransition } from '../requests/refusals';
import type { Travel } from '../routing/travel';
import { routerIn } from './arrival';
import { countWaiting, listRequests } from './board';
import { describeRanked, eligibleFor, loadCrew } from './crew';
import { planQueue } from './plan';
import { rankMechanics } from './rank';

const texts = phrases({
  nobodyOnDuty: {
    en: 'No eligible mechanic is on duty. Choose one who is off duty, and ring them.',
    mr: 'पात्र मेकॅनिक ड्युटीवर नाही. ड्युटीवर नसलेला मेकॅनिक निवडून त्यांना कॉल करा.',
    hi: 'कोई योग्य मैकेनिक ड्यूटी पर नहीं है। ड्यूटी से बाहर वाला मैकेनिक चुनकर उन्हें कॉल करें।',
  },
});

export interface DispatchNeeds extends Core {
  lifecycle: Lifecycle;
  reader: RequestReader;
  sightings: Sightings;
  travel: Travel;
}

interface Dispatcher {
  candidates: (requestId: string) => Promise<Candidate[]>;
  assign: (
    requestId: string,
    operator: Profile,
    choice: Omit<Assignment, 'etaMin'>,
  ) => Promise<RequestDetail>;
  assignBest: (requestId: string, operator: Profile) => Promise<RequestDetail>;
  plan: (regionId: string | undefined) => Promise<QueuePlan>;
}

export function createDispatcher(needs: DispatchNeeds): Dispatcher {
  const { clock, lifecycle, reader, travel } = needs;
  const load = async (id: string): Promise<ServiceRequest> => found(await reader.load(id));

  async function rank(request: ServiceRequest, among = sql`true`): Promise<Candidate[]> {
    const crew = await loadCrew(needs, sql`${eligibleFor(request.id)} and ${among}`);
    const others = crew.filter(({ id }) => id !== request.mechanicId);
    const ranked = await rankMechanics(others, request, clock.now(), routerIn(travel, request.regionId));
    return ranked.map((entry, place) => ({
      ...describeRanked(entry),
      suggested: place === 0 && entry.worker.onDuty,
    }));
  }

  // One at a time, so that each quick tap counts the job that the last one gave out.
  let choosing: Promise<unknown> = Promise.resolve();

  async function assignBest(id: string, operator: Profile): Promise<RequestDetail> {
    const request = await load(id);
    if (request.mechanic) throw alreadyAssigned(request.mechanic.name);
    if (request.status !== 'requested') throw badTransition(request.status);
    const [best] = await rank(request, isOnDutySql(clock.now()));
    if (!best) throw conflict('nobody_on_duty', texts.nobodyOnDuty);
    return lifecycle.assign(id, operator, { mechanicId: best.mechanicId, etaMin: best.etaMin });
  }

  return {
    candidates: async (id) => rank(await load(id)),

    async assign(id, operator, choice) {
      const [chosen] = await rank(await load(id), sql`profile_id = ${choice.mechanicId}`);
      return lifecycle.assign(id, operator, { ...choice, etaMin: chosen?.etaMin ?? null });
    },

    assignBest(id, operator) {
      const assigning = choosing.then(() => assignBest(id, operator));
      choosing = assigning.catch(() => undefined);
      return assigning;
    },

    async plan(regionId) {
      const now = clock.now();
      const { items: queue } = await listRequests(needs, 'plannable', { regionId, limit: PLAN_LIMIT });
      const regionIds = [...new Set(queue.map((request) => request.regionId))];
      const crew =
        queue.length > 0 ? await loadCrew(needs, sql`region_id in ${regionIds} and ${isOnDutySql(now)}`) : [];
      const chosen = new Map<ServiceRequest, Omit<Candidate, 'suggested'>>();
      for (const id of regionIds) {
        const isHere = (one: { regionId: string }): boolean => one.regionId === id;
        const plan = await planQueue(queue.filter(isHere), crew.filter(isHere), now, routerIn(travel, id));
        for (const [request, ranked] of plan) chosen.set(request, describeRanked(ranked));
      }
      const proposals = queue.flatMap((request) => {
        const mechanic = chosen.get(request);
        return mechanic ? [{ request, mechanic }] : [];
      });
      return { proposals, unplanned: Math.max(0, (await countWaiting(needs, regionId)) - proposals.length) };
    },
  };
}
