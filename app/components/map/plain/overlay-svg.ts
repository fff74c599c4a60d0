import { pathData, stroke, tileSvg } from '@shared/map/tile-svg';
import { onTile, type Tile } from '@shared/map/tiles';
import type { Point } from '@shared/rules/geo';
import type { Theme } from '@/constants/tokens';
import { AREA_OPACITY, areaColors, OUTLINE_WIDTH, ROUTE_COLOR, ROUTE_WIDTH } from '../map-colors';
import type { MapArea } from '../map-types';

const CASING_PX = 3;

/** Android's expo-image reads only base64 from a data URI. */
const asUri = (body: string): string => body && `data:image/svg+xml;base64,${btoa(tileSvg(body))}`;

/** The areas' part on one tile, as a picture's URI; empty when they miss it. */
export function areasPicture(areas: readonly MapArea[], tile: Tile, { colors }: Theme): string {
  const shapes = areas.map(({ kind, polygons }) => {
    const data = polygons
      .flat()
      .map((ring) => pathData(ring.map(([lng = 0, lat = 0]) => onTile({ lat, lng }, tile))))
      .filter(Boolean)
      .join('Z');
    const color = colors[areaColors[kind]];
    return (
      data &&
      `<path d="${data}Z" fill="${color}" fill-opacity="${AREA_OPACITY}" fill-rule="evenodd" stroke="${color}" stroke-width="${OUTLINE_WIDTH}"/>`
    );
  });
  return asUri(shapes.join(''));
}

export function routePicture(route: readonly Point[], tile: Tile, { colors }: Theme): string {
  const data = pathData(route.map((point) => onTile(point, tile)));
  return asUri(
    stroke(data, colors.surface, ROUTE_WIDTH + CASING_PX) + stroke(data, colors[ROUTE_COLOR], ROUTE_WIDTH),
  );
}
