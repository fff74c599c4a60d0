import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Candidate } from '@shared/api/dispatch';
import type { Profile } from '@shared/api/profiles';
import type { RequestDetail, ServiceRequest } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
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
import { describeRanked, eligibleFor, formerHolders, loadCrew } from './crew';
import { rankMechanics } from './rank';

const texts = phrases({
  nobodyOnDuty: {
    en: 'No eligible mechanic is on duty. Choose one who is off duty, and ring them.',
    mr: 'पात्र मेकॅनिक ड्युटीवर नाही. ड्युटीवर नसलेला मेकॅनिक निवडून त्यांना कॉल करा.',
    hi: 'कोई योग्य मैकेनिक ड्यूटी पर नहीं है। ड्यूटी से बाहर वाला मैकेनिक चुनकर उन्हें कॉल करें।',
  },
  allHadIt: {
    en: 'Everyone on duty has had this job and left it. Ring a mechanic, then choose them.',
    mr: 'ड्युटीवरील सर्वांकडून हे काम परत आले आहे. मेकॅनिकला कॉल करा, मग त्यांना निवडा.',
    hi: 'ड्यूटी वाले सभी मैकेनिकों से यह काम लौट चुका है। किसी मैकेनिक को कॉल करें, फिर उन्हें चुनें।',
  },
});

export interface DispatchNeeds extends Core {
  lifecycle: Lifecycle;
  reader: RequestReader;
  sightings: Sightings;
  travel: Travel;
}

/** Finds and sends a mechanic for one request. */
export interface Dispatcher {
  candidates: (requestId: string, count: number) => Promise<Candidate[]>;
  assign: (
    requestId: string,
    operator: Profile,
    choice: Omit<Assignment, 'etaMin'>,
  ) => Promise<RequestDetail>;
  assignBest: (requestId: string, operator: Profile) => Promise<RequestDetail>;
}

export function createDispatcher(needs: DispatchNeeds): Dispatcher {
  const { clock, lifecycle, reader, travel } = needs;
  const load = async (id: string): Promise<ServiceRequest> => found(await reader.load(id));

  async function rank(request: ServiceRequest, count: number, among = sql`true`): Promise<Candidate[]> {
    const [crew, holders] = await Promise.all([
      loadCrew(needs, sql`${eligibleFor(request)} and ${among}`),
      formerHolders(needs, [request]),
    ]);
    async function rankThose(hadIt: boolean): Promise<Candidate[]> {
      const those = crew.filter(
        ({ id }) => id !== request.mechanicId && Boolean(holders.get(request.id)?.includes(id)) === hadIt,
      );
      if (those.length === 0) return [];
      const ranked = await rankMechanics(
        those,
        request,
        clock.now(),
        routerIn(travel, request.regionId),
        count,
      );
      return ranked.map((entry, place) => ({
        ...describeRanked(entry),
        hadIt,
        suggested: !hadIt && place === 0 && entry.worker.onDuty,
      }));
    }
    return [...(await rankThose(false)), ...(await rankThose(true))].slice(0, count);
  }

  // One at a time, so that each quick tap counts the job that the last one gave out.
  const oneAtATime = pLimit(1);

  async function assignBest(id: string, operator: Profile): Promise<RequestDetail> {
    const request = await load(id);
    if (request.mechanic) throw alreadyAssigned(request.mechanic.name);
    if (request.status !== 'requested') throw badTransition(request.status);
    const [best] = await rank(request, 1, isOnDutySql(clock.now()));
    if (!best) throw conflict('nobody_on_duty', texts.nobodyOnDuty);
    if (best.hadIt) throw conflict('nobody_on_duty', texts.allHadIt);
    return lifecycle.assign(id, operator, { mechanicId: best.mechanicId, etaMin: best.etaMin });
  }

  return {
    candidates: async (id, count) => rank(await load(id), count),

    async assign(id, operator, choice) {
      const [chosen] = await rank(await load(id), 1, sql`profile_id = ${choice.mechanicId}`);
      return lifecycle.assign(id, operator, { ...choice, etaMin: chosen?.etaMin ?? null });
    },

    assignBest: (id, operator) => oneAtATime(assignBest, id, operator),
  };
}
