import type { travelRoutes } from '@shared/api/routing';
import { toSteps } from '@shared/map/path-steps';
import type { Handlers } from '../core/http/handlers';
import type { Coverage } from '../coverage/coverage';
import type { Journey, Travel } from './travel';

type Trip = Record<'fromLat' | 'fromLng' | 'toLat' | 'toLng', number>;

export function routingFeature({
  travel,
  coverage,
}: {
  travel: Travel;
  coverage: Coverage;
}): Handlers<typeof travelRoutes> {
  function journey({ fromLat, fromLng, toLat, toLng }: Trip): Promise<Journey> {
    const to = { lat: toLat, lng: toLng };
    return travel.journey({ lat: fromLat, lng: fromLng }, to, coverage.regionAt(to)?.id);
  }

  return {
    async 'GET /eta'({ query }) {
      const { etaMin, source } = await journey(query);
      return { etaMin, source };
    },

    async 'GET /route'({ query }) {
      const { etaMin, source, path } = await journey(query);
      return { etaMin, source, path: toSteps(path) };
    },
  };
}
