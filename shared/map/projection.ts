import { boxAround } from '../rules/box';
import { METRES_PER_DEGREE, RADIANS, type Point } from '../rules/geo';

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  centre: Point;
  zoom: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
/** Tiles are drawn at every half zoom, so that a fitted view wastes little room and its names stay sharp. */
export const ZOOM_STEP = 0.5;

const CLOSEST_FIT = 15;
/** Half of it on each side keeps a whole marker clear of the zoom buttons. */
const FIT_MARGIN: Size = { width: 148, height: 88 };
const LAST_LATITUDE = 85;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export const worldPx = (zoom: number): number => 256 * 2 ** zoom;

/** Web Mercator: a point's pixel on a picture of the whole world. */
export function toPixel({ lat, lng }: Point, zoom: number): Pixel {
  const north = Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS));
  return { x: (0.5 + lng / 360) * worldPx(zoom), y: (0.5 - north / (2 * Math.PI)) * worldPx(zoom) };
}

export function toPoint({ x, y }: Pixel, zoom: number): Point {
  const lat = Math.atan(Math.sinh((0.5 - y / worldPx(zoom)) * 2 * Math.PI)) / RADIANS;
  return {
    lat: clamp(lat, -LAST_LATITUDE, LAST_LATITUDE),
    lng: clamp((x / worldPx(zoom) - 0.5) * 360, -180, 180),
  };
}

export function shifted(point: Point, by: Pixel, zoom: number): Point {
  const { x, y } = toPixel(point, zoom);
  return toPoint({ x: x + by.x, y: y + by.y }, zoom);
}

/** Where a point lies in a view, from its top left corner. */
export function toScreen(point: Point, { centre, zoom }: Camera, { width, height }: Size): Pixel {
  const [at, middle] = [toPixel(point, zoom), toPixel(centre, zoom)];
  return { x: at.x - middle.x + width / 2, y: at.y - middle.y + height / 2 };
}

export const fromScreen = ({ x, y }: Pixel, { centre, zoom }: Camera, { width, height }: Size): Point =>
  shifted(centre, { x: x - width / 2, y: y - height / 2 }, zoom);

export const isWithin = ({ x, y }: Pixel, { width, height }: Size, margin = 0): boolean =>
  x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;

export const metresPerPixel = ({ centre, zoom }: Camera): number =>
  (360 * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS)) / worldPx(zoom);

/** The closest view that shows all the points clear of its edges. There must be at least one. */
export function fitCamera(points: readonly Point[], size: Size, closest = CLOSEST_FIT): Camera {
  const { west, south, east, north } = boxAround(points);
  const [from, to] = [toPixel({ lat: north, lng: west }, 0), toPixel({ lat: south, lng: east }, 0)];
  const scale = Math.min(
    Math.max(size.width - FIT_MARGIN.width, size.width / 2) / (to.x - from.x),
    Math.max(size.height - FIT_MARGIN.height, size.height / 2) / (to.y - from.y),
  );
  return {
    centre: toPoint({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: clamp(Math.floor(Math.log2(scale) / ZOOM_STEP) * ZOOM_STEP, MIN_ZOOM, closest),
  };
}

/** Zooms so that what lies under `about`, measured from the view's middle, stays there. */
export function zoomedBy({ centre, zoom }: Camera, change: number, about: Pixel = { x: 0, y: 0 }): Camera {
  const next = clamp(zoom + change, MIN_ZOOM, MAX_ZOOM);
  return { centre: shifted(shifted(centre, about, zoom), { x: -about.x, y: -about.y }, next), zoom: next };
}
