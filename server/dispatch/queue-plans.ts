import { sql } from 'drizzle-orm';
import type { Proposal, QueuePlan } from '@shared/api/dispatch';
import type { Profile } from '@shared/api/profiles';
import { PLAN_LIMIT } from '@shared/rules/dispatch';
import { asRefusal, Refusal } from '../core/errors';
import { isOnDutySql } from '../mechanics/duty';
import type { Assignment } from '../requests/edits';
import type { Pairing } from '../requests/eligibility';
import type { StoredRequest } from '../requests/reader';
import { routerIn } from './arrival';
import { countWaiting, listRequests } from './board';
import { describeRanked, formerHolders, loadCrew } from './crew';
import type { Dispatcher, DispatchNeeds } from './dispatcher';
import { planQueue } from './plan';
import { rankMechanics } from './rank';

export async function proposePlan(needs: DispatchNeeds, regionId: string | undefined): Promise<QueuePlan> {
  const now = needs.clock.now();
  const { items } = await listRequests(needs, 'plannable', { regionId, limit: PLAN_LIMIT });
  const holders = await formerHolders(needs, items);
  const queue = items.map((request) => ({ ...request, formerHolders: holders.get(request.id) }));
  const regionIds = [...new Set(queue.map((request) => request.regionId))];
  const crew =
    queue.length > 0 ? await loadCrew(needs, sql`region_id in ${regionIds} and ${isOnDutySql(now)}`) : [];

  const chosen = new Map<string, Proposal['mechanic']>();
  for (const id of regionIds) {
    const isHere = (one: { regionId: string }): boolean => one.regionId === id;
    const plan = await planQueue(queue.filter(isHere), crew.filter(isHere), now, routerIn(needs.travel, id));
    for (const [request, ranked] of plan) chosen.set(request.id, describeRanked(ranked));
  }
  const proposals = items.flatMap((request) => {
    const mechanic = chosen.get(request.id);
    return mechanic ? [{ request, mechanic }] : [];
  });
  return { proposals, unplanned: Math.max(0, (await countWaiting(needs, regionId)) - proposals.length) };
}

/** The first line for each request. Those that still wait get an ETA that counts the lines before. */
async function timedLines(
  needs: DispatchNeeds,
  lines: readonly Pairing[],
): Promise<Map<StoredRequest, Assignment>> {
  const { reader, clock, travel } = needs;
  const [requests, crew] = await Promise.all([
    reader.loadAll(sql`select id from service_requests where id in ${lines.map((line) => line.requestId)}`),
    loadCrew(needs, sql`profile_id in ${lines.map((line) => line.mechanicId)}`),
  ]);
  const timed = new Map<StoredRequest, Assignment>();
  for (const { requestId, mechanicId } of lines) {
    const request = requests.find(({ id }) => id === requestId);
    const worker = crew.find(({ id }) => id === mechanicId);
    if (!request || timed.has(request)) continue;
    timed.set(request, { mechanicId, etaMin: null });
    if (!worker || request.status !== 'requested') continue;
    const [arrival] = await rankMechanics([worker], request, clock.now(), routerIn(travel, request.regionId));
    timed.set(request, { mechanicId, etaMin: arrival?.etaMin ?? null });
    worker.jobs = [
      ...worker.jobs,
      { lat: request.lat, lng: request.lng, status: 'assigned', arrivedAt: null },
    ];
  }
  return timed;
}

/** Decides and commits the lines together. One that is contested, repeated or unknown is tried alone. */
export async function confirmPlan(
  needs: DispatchNeeds,
  dispatcher: Dispatcher,
  lines: readonly Pairing[],
  operator: Profile,
): Promise<{ assigned: number; refused: { requestId: string; refusal: Refusal }[] }> {
  if (lines.length === 0) return { assigned: 0, refused: [] };
  const results = await needs.lifecycle.assignTogether(await timedLines(needs, lines), operator);
  const assigned = new Set<string>();
  const refused = [];
  for (const { requestId, mechanicId } of lines) {
    const result =
      results.get(requestId) ??
      (await dispatcher.assign(requestId, operator, { mechanicId }).catch(asRefusal));
    results.delete(requestId);
    if (result instanceof Refusal) refused.push({ requestId, refusal: result });
    else assigned.add(requestId);
  }
  return { assigned: assigned.size, refused };
}
