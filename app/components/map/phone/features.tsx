import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import type { Theme } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { checksum } from '@/lib/checksum';
import { AREA_OPACITY, areaColors, OUTLINE_WIDTH, ROUTE_COLOR, ROUTE_WIDTH } from '../map-colors';
import type { MapArea, MapProps } from '../map-types';
import { MarkerFace } from '../marker-face';
import { useGlide } from '../use-glide';
import type { ShownMarker } from '../use-shown-markers';
import { reporting, toLatLng } from './coordinates';

const CENTRED = { x: 0.5, y: 0.5 };
const AREA_ALPHA = Math.round(AREA_OPACITY * 255)
  .toString(16)
  .padStart(2, '0');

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

/** Android draws a marker's face once, as a picture, so a new look must be a new marker. */
const keyOf = ({ id, kind, badge, selected, faded }: ShownMarker): string =>
  [id, kind, badge, selected, faded].join();

function polygonsOf({ id, kind, polygons }: MapArea, { colors }: Theme): ReactElement[] {
  const color = colors[areaColors[kind]];
  return polygons.flatMap((polygon, index) => {
    const [outline = [], ...holes] = polygon.map((ring) =>
      ring.map(([lng = 0, lat = 0]) => toLatLng({ lat, lng })),
    );
    if (outline.length < 3) return [];
    const line = { strokeColor: color, strokeWidth: OUTLINE_WIDTH };
    return [
      <Polygon
        key={`${id}:${index}`}
        {...line}
        coordinates={outline}
        holes={holes}
        fillColor={color + AREA_ALPHA}
      />,
      // iOS cuts the holes only if it happens to be given them before the outline, so their edges are drawn too.
      ...holes.map((hole, at) => (
        <Polygon key={`${id}:${index}:${at}`} {...line} coordinates={hole} fillColor="transparent" />
      )),
    ];
  });
}

/**
 * On Android, react-native-maps 1.27 forgets the feature in whose place another is inserted, and can then never
 * remove it. With each key made of all those before it, features are only ever added at the end.
 */
function appendOnly(features: ReactElement[]): ReactElement[] {
  let keys = '';
  return features.map((feature, index) => {
    keys = checksum(keys + feature.key);
    return <Fragment key={`${index} ${keys}`}>{feature}</Fragment>;
  });
}

interface FeaturesProps extends Pick<MapProps, 'areas' | 'route' | 'pin'> {
  markers: readonly ShownMarker[];
}

/** All that is drawn on the phone's map, in the order of its `zIndex`, by which React Native would sort it. */
export function Features({ areas, route, markers, pin }: FeaturesProps): ReactNode {
  const theme = useTheme();
  const polygons = useMemo(() => areas?.flatMap((area) => polygonsOf(area, theme)) ?? [], [areas, theme]);
  const features = [
    ...polygons,
    route && route.length > 1 && (
      <Polyline
        key="route"
        coordinates={route.map(toLatLng)}
        strokeColor={theme.colors[ROUTE_COLOR]}
        strokeWidth={ROUTE_WIDTH}
      />
    ),
    ...markers.map((marker) => <PhoneMarker key={keyOf(marker)} marker={marker} />),
    pin && (
      <Marker
        key="pin"
        coordinate={toLatLng(pin.point)}
        accessibilityLabel={pin.label}
        pinColor={theme.colors.brand}
        zIndex={2}
        stopPropagation
        draggable
        onDragEnd={reporting(pin.onMove)}
      />
    ),
  ].flatMap((feature) => feature || []);
  return Platform.OS === 'android' ? appendOnly(features) : features;
}
