import { fitCamera, isWithin, MAX_ZOOM, toScreen } from '@shared/map/projection';
import { nearestTileZoom } from '@shared/map/tiles';
import { useMemo } from 'react';
import { useSay } from '@/hooks/use-say';
import { gatherCrowds, type Crowd } from './crowds';
import type { MapMarker } from './map-types';
import { texts } from './texts';
import type { MapViewState } from './use-map-view';

/** A marker as given, or one that stands for a crowd. */
export interface ShownMarker extends Omit<MapMarker, 'kind'> {
  kind: MapMarker['kind'] | 'crowd';
}

const NONE: MapMarker[] = [];

/** The markers within `marginPx` of the view, with crowds drawn as one that opens when pressed. */
export function useShownMarkers(
  markers: readonly MapMarker[] = NONE,
  { camera, size, move }: MapViewState,
  marginPx: number,
): ShownMarker[] {
  const say = useSay();
  const zoom = nearestTileZoom(camera.zoom);

  const shown = useMemo(() => {
    const open = (crowd: Crowd): void => {
      // Those that share one spot never part. The one selected leaves the crowd, and uncovers the next.
      if (zoom === MAX_ZOOM) return crowd[0].onPress?.();
      const points = crowd.map(({ point }) => point);
      move(() => fitCamera(points, size, MAX_ZOOM));
    };
    return gatherCrowds(markers, zoom).map((crowd): ShownMarker => {
      const [first] = crowd;
      if (crowd.length === 1) return first;
      const count = crowd.reduce((sum, { weight = 1 }) => sum + weight, 0);
      return {
        id: `crowd:${first.id}`,
        kind: crowd.every(({ kind }) => kind === 'demand') ? 'demand' : 'crowd',
        point: first.point,
        label: say(texts.crowd, { count }),
        badge: String(count),
        onPress: () => open(crowd),
      };
    });
  }, [markers, zoom, size, move, say]);

  return shown.filter(({ point }) => isWithin(toScreen(point, camera, size), size, marginPx));
}
