import type { Point } from '@shared/rules/geo';
import { Platform } from 'react-native';

/** Five decimals are about a metre. */
const pair = ({ lat, lng }: Point): string[] => [lat.toFixed(5), lng.toFixed(5)];

export const formatCoordinates = (point: Point): string => pair(point).join(', ');

/** Opens on any phone that it is sent to. */
export const placeLink = (point: Point): string => `https://maps.google.com/?q=${pair(point).join()}`;

/** Hands a destination to the device's own maps app. */
export function directionsLink(to: Point): string {
  const goal = pair(to).join();
  return Platform.select({
    android: `geo:${goal}?q=${goal}`,
    ios: `https://maps.apple.com/?daddr=${goal}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${goal}`,
  });
}
