import { metresPerPixel, toPoint } from '@shared/map/projection';
import { BLEED_PX, pathData, stroke, tenths, tileSvg } from '@shared/map/tile-svg';
import { landColors, onTile, TILE_PX, type MapTheme, type Tile } from '@shared/map/tiles';
import { boxAround, type Box } from '@shared/rules/box';
import { streetClasses, type StreetClass } from '../routing/street-table';
import type { Streets } from '../routing/streets';
import type { PlaceNames } from './place-names';
import { drawLabels } from './label';
import { palettes, type Palette } from './palette';
import { layOutStreets } from './street-labels';

/** When each class appears and is named, and its width at zoom 15. */
const STREET_STYLES: Record<StreetClass, { fromZoom: number; namedFromZoom: number; widthPx: number }> = {
  highway: { fromZoom: 8, namedFromZoom: 14, widthPx: 7 },
  main: { fromZoom: 10, namedFromZoom: 14, widthPx: 6 },
  through: { fromZoom: 11.5, namedFromZoom: 15, widthPx: 4.6 },
  lane: { fromZoom: 13, namedFromZoom: 16, widthPx: 2.6 },
};
const WIDENING_PER_ZOOM = 1.45;
const CASING_PX = 1.4;
const TOWN_RADIUS_M = 1700;
const TOWNS_FROM_ZOOM = 8;
const GRID_PX = 64;

function boxOf({ zoom, x, y }: Tile, marginM = 0): Box {
  const corner = (offset: number) => toPoint({ x: x * TILE_PX + offset, y: y * TILE_PX + offset }, zoom);
  return boxAround([corner(-BLEED_PX), corner(TILE_PX + BLEED_PX)], marginM);
}

function drawTowns(tile: Tile, places: PlaceNames, { town }: Palette): string {
  if (tile.zoom < TOWNS_FROM_ZOOM) return '';
  const washes = places.placesIn(boxOf(tile, TOWN_RADIUS_M)).map((place) => {
    const { x, y } = onTile(place, tile);
    const radius = TOWN_RADIUS_M / metresPerPixel({ centre: place, zoom: tile.zoom });
    return `<circle cx="${tenths(x)}" cy="${tenths(y)}" r="${tenths(radius)}"/>`;
  });
  const fade = `<stop offset="0.3" stop-color="${town}" stop-opacity="0.7"/><stop offset="1" stop-color="${town}" stop-opacity="0"/>`;
  return `<defs><radialGradient id="town">${fade}</radialGradient></defs><g fill="url(#town)">${washes.join('')}</g>`;
}

/** Without streets, this is all that shows that the map is moving. */
function drawGrid({ grid }: Palette): string {
  const lines = Array.from({ length: TILE_PX / GRID_PX }, (_, line) => (line + 0.5) * GRID_PX + 0.5);
  return stroke(lines.map((at) => `M${at} 0V${TILE_PX}M0 ${at}H${TILE_PX}`).join(''), grid, 1);
}

export function drawTile(
  tile: Tile,
  theme: MapTheme,
  places: PlaceNames,
  roads: Streets | undefined,
): string {
  const [palette, land] = [palettes[theme], landColors[theme]];
  const layers = streetClasses
    .filter((streetClass) => tile.zoom >= STREET_STYLES[streetClass].fromZoom)
    .reverse()
    .map((streetClass) => {
      const { widthPx, namedFromZoom } = STREET_STYLES[streetClass];
      const streets = (roads?.within(boxOf(tile), [streetClass]) ?? []).map(({ name, path }) => ({
        name,
        pixels: path.map((point) => onTile(point, tile)),
        weight: widthPx,
      }));
      return {
        ...palette.streets[streetClass],
        data: streets.map(({ pixels }) => pathData(pixels)).join(''),
        width: Math.max(1, widthPx * WIDENING_PER_ZOOM ** (tile.zoom - 15)),
        named: tile.zoom >= namedFromZoom ? streets.filter(({ name }) => name) : [],
      };
    });

  // From afar, a tile without streets is only countryside between those that have them.
  const isBare = !roads || (tile.zoom >= STREET_STYLES.lane.fromZoom && layers.every(({ data }) => !data));
  const placeLabels = places.labelsOn(tile);
  const streetLabels = layOutStreets(
    layers.flatMap(({ named }) => named),
    placeLabels,
  );
  return tileSvg(
    [
      `<rect width="${TILE_PX}" height="${TILE_PX}" fill="${land}"/>`,
      drawTowns(tile, places, palette),
      isBare ? drawGrid(palette) : '',
      // All casings go beneath all fills, so that streets join at junctions.
      ...layers.map(({ data, casing, width }) => (width < 2 ? '' : stroke(data, casing, width + CASING_PX))),
      ...layers.map(({ data, fill, width }) => stroke(data, fill, width)),
      drawLabels(streetLabels, palette.streetName, land),
      drawLabels(placeLabels, palette.placeName, land),
    ].join(''),
  );
}
