import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { SurfaceProps } from './map-types';
import { PhoneMap } from './phone/phone-map';
import { PlainMap } from './plain/plain-map';

export function MapSurface(props: SurfaceProps): ReactNode {
  // Android's own map crashes without a key.
  const hasOwnMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);
  return hasOwnMap ? <PhoneMap {...props} /> : <PlainMap {...props} />;
}
