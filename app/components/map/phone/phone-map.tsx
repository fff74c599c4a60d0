import type { Camera } from '@shared/map/projection';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap from 'react-native-maps';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import type { SurfaceProps } from '../map-types';
import { useShownMarkers } from '../use-shown-markers';
import { reporting, toCamera, toRegion } from './coordinates';
import { Features } from './features';

const MOVE_MS = 300;

function ShownMap({ dark, ...props }: SurfaceProps & { dark: boolean }): ReactNode {
  const { accessibilityLabel, areas, route, pin, onPress, view } = props;
  const { camera, size, move } = view;
  const reducedMotion = useReducedMotion();
  // Markers half a screen away are mounted too, since the camera is only reported when a pan ends.
  const markers = useShownMarkers(props.markers, view, size.width / 2);

  const map = useRef<NativeMap>(null);
  const reported = useRef<Camera>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready || camera === reported.current) return;
    map.current?.animateToRegion(toRegion(camera, size), reducedMotion ? 0 : MOVE_MS);
  }, [ready, camera, size, reducedMotion]);

  const press = reporting(pin?.onMove ?? onPress);
  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={toRegion(camera, size)}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => {
        if (!ready || region.longitudeDelta <= 0) return;
        const shown = toCamera(region, size);
        reported.current = shown;
        move(() => shown);
      }}
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && press(event)}
      // Google's map reports a tap on a named place, such as a petrol pump, only here.
      onPoiClick={press}
    >
      <Features areas={areas} route={route} markers={markers} pin={pin} />
    </NativeMap>
  );
}

/** Apple's map on iOS, and Google's on Android. */
export function PhoneMap(props: SurfaceProps): ReactNode {
  const { dark } = useTheme();
  // Google's map loses track of what changes while it is covered, and takes its theme only when it is made.
  const isDropped = !useOnScreen() && Platform.OS === 'android';
  // It also throws when it is moved before it has a size.
  return props.view.measured && !isDropped && <ShownMap key={String(dark)} {...props} dark={dark} />;
}
