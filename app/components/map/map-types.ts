import type { Point } from '@shared/rules/geo';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapViewState } from './use-map-view';

export interface MapMarker {
  id: string;
  point: Point;
  kind: 'customer' | 'mechanic' | 'demand' | 'vertex';
  /** Read aloud, and shown when the marker is selected. */
  label: string;
  /** A few signs drawn on the marker, such as a count or initials. */
  badge?: string;
  /** How many it counts as when crowded markers are drawn as one. 1 by default. */
  weight?: number;
  selected?: boolean;
  /** Drawn faintly: a stale position, or an off-duty mechanic. */
  faded?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. Called when it is dropped. */
  onMove?: (point: Point) => void;
}

export interface MapArea {
  id: string;
  /** GeoJSON MultiPolygon coordinates: polygons of rings of `[lng, lat]`. */
  polygons: readonly (readonly (readonly (readonly number[])[])[])[];
  kind: 'covered' | 'inactive' | 'draft';
}

/** What the phone's map and the plain map both take. Markers glide when their point changes. */
export interface MapProps {
  accessibilityLabel: string;
  /** The view fits these points when it mounts, and again whenever `frameKey` changes. */
  frame: readonly Point[];
  frameKey?: string | number;
  markers?: readonly MapMarker[];
  areas?: readonly MapArea[];
  route?: readonly Point[];
  /** A pin that is moved by dragging it, by tapping the map, or by the arrow keys. */
  pin?: { point: Point; label: string; onMove: (point: Point) => void };
  onPress?: (point: Point) => void;
  /** Give it a height, or `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** What either map is given by the box around it. */
export interface SurfaceProps extends MapProps {
  view: MapViewState;
}
