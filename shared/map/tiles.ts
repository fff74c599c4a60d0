import type { Point } from '../rules/geo';
import { toPixel, worldPx, ZOOM_STEP, type Camera, type Pixel, type Size } from './projection';

export const TILE_PX = 512;

export const mapThemes = ['light', 'dark'] as const;
export type MapTheme = (typeof mapThemes)[number];

/** The ground's colour, which also shows where a tile has yet to load. */
export const landColors: Record<MapTheme, string> = { light: '#EEF0F2', dark: '#1A1D21' };

export const STREETS_CREDIT = '© OpenStreetMap contributors';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export const nearestTileZoom = (zoom: number): number => Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;

export const tilesAcross = (zoom: number): number => Math.ceil(worldPx(zoom) / TILE_PX);

/** The tiles of one zoom that a view touches. */
export function tilesInView(camera: Camera, size: Size, zoom: number): Tile[] {
  const middle = toPixel(camera.centre, zoom);
  const span = (centre: number, length: number): number[] => {
    const reach = length / 2 / 2 ** (camera.zoom - zoom);
    const first = Math.max(0, Math.floor((centre - reach) / TILE_PX));
    const last = Math.min(tilesAcross(zoom) - 1, Math.floor((centre + reach) / TILE_PX));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  };
  return span(middle.y, size.height).flatMap((y) => span(middle.x, size.width).map((x) => ({ zoom, x, y })));
}

export function onTile(point: Point, { zoom, x, y }: Tile): Pixel {
  const pixel = toPixel(point, zoom);
  return { x: pixel.x - x * TILE_PX, y: pixel.y - y * TILE_PX };
}

/** `version` comes from `GET /map`, and lets a tile be cached for good. */
export const tileUrl = ({ zoom, x, y }: Tile, theme: MapTheme, version: string): string =>
  `/map/tile?theme=${theme}&zoom=${zoom}&x=${x}&y=${y}&version=${encodeURIComponent(version)}`;
