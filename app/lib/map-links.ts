import { formatCoordinates } from '@shared/rules/coordinates';
import type { Point } from '@shared/rules/geo';
import { Platform } from 'react-native';

const pair = (point: Point): string => formatCoordinates(point).replace(' ', '');

/** Opens on any phone that it is sent to. */
export const placeLink = (point: Point): string => `https://maps.google.com/?q=${pair(point)}`;

/** Hands a destination to the device's own maps app. */
export function directionsLink(to: Point): string {
  const goal = pair(to);
  return Platform.select({
    android: `geo:${goal}?q=${goal}`,
    ios: `https://maps.apple.com/?daddr=${goal}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${goal}`,
  });
}
