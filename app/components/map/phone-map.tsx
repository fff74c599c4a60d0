import { fromScreen, worldPx, type Camera, type Size } from '@shared/map/projection';
import { isRealPoint, type Point } from '@shared/rules/geo';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker, Polygon, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';
import { AREA_OPACITY, areaColors, OUTLINE_WIDTH, ROUTE_COLOR, ROUTE_WIDTH } from './map-colors';
import type { MapProps, SurfaceProps } from './map-types';
import { MarkerFace } from './marker-face';
import { useGlide } from './use-glide';
import { useShownMarkers, type ShownMarker } from './use-shown-markers';

const MOVE_MS = 300;
const CENTRED = { x: 0.5, y: 0.5 };
const AREA_ALPHA = Math.round(AREA_OPACITY * 255)
  .toString(16)
  .padStart(2, '0');

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(camera: Camera, size: Size): Region {
  const from = fromScreen({ x: 0, y: 0 }, camera, size);
  const to = fromScreen({ x: size.width, y: size.height }, camera, size);
  return { ...toLatLng(camera.centre), latitudeDelta: from.lat - to.lat, longitudeDelta: to.lng - from.lng };
}

const toCamera = ({ latitude, longitude, longitudeDelta }: Region, { width }: Size): Camera => ({
  centre: { lat: latitude, lng: longitude },
  zoom: Math.log2((width * 360) / longitudeDelta / worldPx(0)),
});

/** Passes on an event's place, unless it is the 0,0 of a map that is not ready. */
const reporting =
  (listener?: (point: Point) => void) =>
  ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void => {
    const point = { lat: coordinate.latitude, lng: coordinate.longitude };
    if (isRealPoint(point)) listener?.(point);
  };

function PhoneMarker({ marker }: { marker: ShownMarker }): ReactNode {
  const { kind, label, badge, selected, faded, onPress, onMove } = marker;
  return (
    <Marker
      coordinate={toLatLng(useGlide(marker.point, kind === 'mechanic'))}
      anchor={CENTRED}
      accessibilityLabel={label}
      title={kind === 'customer' || kind === 'mechanic' ? label : undefined}
      zIndex={selected ? 1 : 0}
      stopPropagation
      onPress={() => onPress?.()}
      draggable={Boolean(onMove)}
      onDragEnd={reporting(onMove)}
    >
      <MarkerFace kind={kind} badge={badge} selected={selected} faded={faded} />
    </Marker>
  );
}

const Areas = memo(function Areas({ areas }: Pick<MapProps, 'areas'>): ReactNode {
  const { colors } = useTheme();
  return areas?.flatMap(({ id, kind, polygons }) =>
    polygons.map((polygon, index) => {
      const [outline = [], ...holes] = polygon.map((ring) =>
        ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng })),
      );
      const color = colors[areaColors[kind]];
      return (
        outline.length > 2 && (
          <Polygon
            key={`${id}:${index}`}
            coordinates={outline}
            holes={holes}
            strokeColor={color}
            strokeWidth={OUTLINE_WIDTH}
            fillColor={color + AREA_ALPHA}
          />
        )
      );
    }),
  );
});

/** Apple's map on iOS, and Google's on Android. */
export function PhoneMap(props: SurfaceProps): ReactNode {
  const { accessibilityLabel, areas, route, pin, onPress, view } = props;
  const { camera, size, move } = view;
  const { colors, dark } = useTheme();
  const reducedMotion = useReducedMotion();
  // Markers half a screen away are mounted too, since the camera is only reported when a pan ends.
  const markers = useShownMarkers(props.markers, view, size.width / 2);

  const map = useRef<NativeMap>(null);
  const reported = useRef<Camera>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready || camera === reported.current) return;
    // Android throws on a duration of 0.
    map.current?.animateToRegion(toRegion(camera, size), reducedMotion ? 1 : MOVE_MS);
  }, [ready, camera, size, reducedMotion]);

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
      onPress={(event) => {
        if (event.nativeEvent.action !== 'marker-press') reporting(pin?.onMove ?? onPress)(event);
      }}
    >
      <Areas areas={areas} />
      {route && route.length > 1 && (
        <Polyline
          coordinates={route.map(toLatLng)}
          strokeColor={colors[ROUTE_COLOR]}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {markers.map((marker) => (
        <PhoneMarker key={marker.id} marker={marker} />
      ))}
      {pin && (
        <Marker
          coordinate={toLatLng(pin.point)}
          accessibilityLabel={pin.label}
          pinColor={colors.brand}
          zIndex={2}
          stopPropagation
          draggable
          onDragEnd={reporting(pin.onMove)}
        />
      )}
    </NativeMap>
  );
}
