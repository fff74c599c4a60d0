import type { coverageRoutes, ManagedRegion, RegionQuery } from '@shared/api/coverage';
import type { Page } from '@shared/api/fields';
import type { Point } from '@shared/rules/geo';
import { MINUTE_MS } from '@shared/rules/india-time';
import { compact } from '@shared/rules/typed-text';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Coverage } from '../coverage/coverage';
import type { LoadedRegion } from '../coverage/load-regions';
import type { Notifier } from '../notifications/notifier';
import { audiences, type Hub } from '../realtime/hub';
import type { Roads } from '../routing/roads';
import { createRegionEditor } from './editor';
import { lookUp, searchPlaces } from './places';
import { toManaged, toPreview, toRegion } from './replies';
import { tellWaiting } from './tell-waiting';
import { addWait, readDemand, removeWait } from './waitlist';

type Needs = Core & { coverage: Coverage; notifier: Notifier; roads: Roads; hub: Hub };

const pointIn = ({ lat, lng }: Partial<Point>): Point | undefined =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

function pageOf(regions: readonly LoadedRegion[], query: RegionQuery): Page<LoadedRegion> {
  const wanted = compact(query.search ?? '');
  const named = wanted ? regions.filter(({ name }) => compact(name).includes(wanted)) : regions;
  return pageByOffset(named.slice(offsetOf(query)), query);
}

export function regionFeature(needs: Needs): Handlers<typeof coverageRoutes> {
  const { coverage, chores, hub } = needs;
  const editor = createRegionEditor(needs);
  const managed = async (region: LoadedRegion): Promise<ManagedRegion> =>
    found((await toManaged(needs, [region]))[0]);
  const demandChanged = (): void => hub.tell(audiences.operators, { type: 'changed', topic: 'regions' });
  // A change tells those waiting at once. This catches an instance that died just after one.
  chores.every('waitlist', 5 * MINUTE_MS, () => tellWaiting(needs));

  return {
    'GET /regions'({ query }) {
      const near = pointIn(query);
      const atlas = coverage.atlas();
      const ordered = near ? atlas.all.nearestFirst(near) : atlas.regions;
      const wanted = ordered.filter(({ active }) => active === (query.active ?? active));
      const { items, nextCursor } = pageOf(wanted, query);
      return { items: items.map(toRegion), nextCursor };
    },

    'GET /geo/address': ({ query, language }) => lookUp(needs, query, language),

    'GET /geo/search': ({ query }) => ({
      items: searchPlaces(needs, query.q, pointIn(query)),
      nextCursor: null,
    }),

    'POST /waitlist': ({ caller, body }) => addWait(needs, caller.id, body).finally(demandChanged),

    'DELETE /waitlist/:id': ({ caller, params }) =>
      removeWait(needs, caller.id, params.id).finally(demandChanged),

    async 'GET /operator/regions'({ query }) {
      const { items, nextCursor } = pageOf(coverage.atlas().regions, query);
      return { items: await toManaged(needs, items), nextCursor };
    },

    'GET /operator/regions/:id': ({ params }) => managed(editor.find(params.id)),

    'POST /operator/regions/preview': async ({ body }) => toPreview(needs, await editor.read(body.polygon)),

    'POST /operator/regions': async ({ body: { name, polygon, active = false } }) =>
      managed(await editor.add(name, await editor.read(polygon), active)),

    async 'PATCH /operator/regions/:id'({ params, body: { polygon, ...change } }) {
      const drawing = polygon === undefined ? undefined : await editor.read(polygon);
      return managed(await editor.change(params.id, { ...change, drawing }));
    },

    'GET /operator/demand': ({ query }) => readDemand(needs, query),
  };
}
