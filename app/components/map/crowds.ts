import { toPixel, type Pixel } from '@shared/map/projection';
import type { MapMarker } from './map-types';

/** Markers that would cover each other, drawn as one at the first's place. */
export type Crowd = [MapMarker, ...MapMarker[]];

/** So few are all drawn, however close: a mechanic must not vanish on reaching the customer. */
const FEW = 12;
const SPACING_PX = 48;
const VERTEX_SPACING_PX = 20;
const NEIGHBOURS = [0, -1, 1];

/** In drawing order, so a selected marker, which always stands alone, comes last. */
export function gatherCrowds(markers: readonly MapMarker[], zoom: number): Crowd[] {
  const crowds: Crowd[] = [];
  const cells = new Map<string, { at: Pixel; crowd: Crowd }[]>();

  for (const marker of markers) {
    if (marker.selected) continue;
    const at = toPixel(marker.point, zoom);
    const [column, row] = [Math.floor(at.x / SPACING_PX), Math.floor(at.y / SPACING_PX)];
    const spacing = marker.kind === 'vertex' ? VERTEX_SPACING_PX : SPACING_PX;
    const near = NEIGHBOURS.flatMap((dx) =>
      NEIGHBOURS.flatMap((dy) => cells.get(`${column + dx},${row + dy}`) ?? []),
    ).find((other) => Math.abs(other.at.x - at.x) < spacing && Math.abs(other.at.y - at.y) < spacing);

    if (near && markers.length > FEW) {
      // A crowded vertex is left out until the map is zoomed in, so that those shown can still be dragged.
      if (marker.kind !== 'vertex') near.crowd.push(marker);
      continue;
    }
    const crowd: Crowd = [marker];
    crowds.push(crowd);
    cells.set(`${column},${row}`, [...(cells.get(`${column},${row}`) ?? []), { at, crowd }]);
  }
  return [...crowds, ...markers.filter((marker) => marker.selected).map((marker): Crowd => [marker])];
}
