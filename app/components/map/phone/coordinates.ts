import { fromScreen, worldPx, type Camera, type Size } from '@shared/map/projection';
import { isRealPoint, type Point } from '@shared/rules/geo';
import type { LatLng, Region } from 'react-native-maps';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function toRegion(camera: Camera, size: Size): Region {
  const from = fromScreen({ x: 0, y: 0 }, camera, size);
  const to = fromScreen({ x: size.width, y: size.height }, camera, size);
  return { ...toLatLng(camera.centre), latitudeDelta: from.lat - to.lat, longitudeDelta: to.lng - from.lng };
}

export const toCamera = ({ latitude, longitude, longitudeDelta }: Region, { width }: Size): Camera => ({
  centre: { lat: latitude, lng: longitude },
  zoom: Math.log2((width * 360) / longitudeDelta / worldPx(0)),
});

/** Passes on an event's place, unless it is the 0,0 of a map that is not ready. */
export const reporting =
  (listener?: (point: Point) => void) =>
  ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void => {
    const point = { lat: coordinate.latitude, lng: coordinate.longitude };
    if (isRealPoint(point)) listener?.(point);
  };
