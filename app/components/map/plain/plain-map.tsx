import type { Point } from '@shared/rules/geo';
import type { ReactNode } from 'react';
import { size } from '@/constants/tokens';
import { useResource } from '@/hooks/use-resource';
import type { SurfaceProps } from '../map-types';
import { useShownMarkers } from '../use-shown-markers';
import { GestureArea } from './gesture-area';
import { Ground } from './ground';
import { Legend } from './legend';
import { OnMap, PlainMarker, PlainPin } from './plain-marker';
import { PIN_ID, useMapGestures } from './use-map-gestures';

/** The map drawn from our own server's data, for the web and for Android without a map key. */
export function PlainMap(props: SurfaceProps): ReactNode {
  const { accessibilityLabel, areas, route, pin, view } = props;
  const basemap = useResource('GET /map').data;
  const markers = useShownMarkers(props.markers, view, size.target / 2);
  const { gestures, held } = useMapGestures(props, markers);
  const placeOf = (id: string, point: Point): Point => (held?.id === id ? held.point : point);

  return (
    <>
      <GestureArea label={accessibilityLabel} gestures={gestures}>
        {view.measured && <Ground view={view} version={basemap?.version} areas={areas} route={route} />}
        {markers.map((marker) => (
          <OnMap
            key={marker.id}
            point={placeOf(marker.id, marker.point)}
            view={view}
            glides={marker.kind === 'mechanic'}
          >
            <PlainMarker marker={marker} onArrow={marker.onMove && gestures.onArrow} />
          </OnMap>
        ))}
        {pin && (
          <OnMap point={placeOf(PIN_ID, pin.point)} view={view}>
            <PlainPin label={pin.label} lifted={held?.id === PIN_ID} onArrow={gestures.onArrow} />
          </OnMap>
        )}
      </GestureArea>
      <Legend camera={view.camera} credited={basemap?.streets ?? false} />
    </>
  );
}
