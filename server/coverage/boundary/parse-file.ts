import { fill } from '@shared/phrase';
import type { Corner, Polygons } from '@shared/rules/region';
import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { Flaw } from './flaw';
import { refusals } from './texts';

/** One feature that has an area: a ward, or a whole city. */
export interface Shape {
  polygons: Polygons;
  properties: Record<string, unknown>;
}

// ArcGIS writes xsi:schemaLocation without declaring the prefix, and a trimmed file may have lost the declaration of gx.
const UNDECLARED_PREFIXES = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
};

function parseKml(text: string): unknown {
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: UNDECLARED_PREFIXES });
  // The converter knows elements only by their bare names.
  const document = parser.parseFromString(text.replace(/(?<=<\/?)kml:/g, ''), 'text/xml');
  // Google Earth reads "73.8, 18.5" as one point; the converter would drop it in silence.
  for (const list of document.getElementsByTagName('coordinates')) {
    list.textContent = (list.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  }
  return kml(document);
}

/** Some cities publish one feature on each line. */
const parseGeoJson = (text: string): unknown => JSON.parse(`[${text.replace(/\}\s*\{(?=\s*")/g, '},{')}]`);

function parse(text: string): unknown {
  if (text === '') throw new Flaw(refusals.noArea);
  if (text.startsWith('PK')) throw new Flaw(refusals.zipped);
  if (!/^[<{[]/.test(text)) throw new Flaw(refusals.unreadable);
  const isXml = text.startsWith('<');
  try {
    return isXml ? parseKml(text) : parseGeoJson(text);
  } catch {
    if (isXml && !text.includes('<kml')) throw new Flaw(refusals.unreadable);
    throw new Flaw(fill(refusals.damaged, { format: isXml ? 'KML' : 'GeoJSON' }));
  }
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new Flaw(refusals.badCoordinates);
  return value;
}

/** Files made from spreadsheets hold their numbers as text. */
function readNumber(value: unknown): number {
  const number = typeof value === 'string' && value.trim() ? Number(value) : value;
  if (typeof number !== 'number' || Number.isNaN(number)) throw new Flaw(refusals.badCoordinates);
  return number;
}

function readCorner(position: unknown): Corner {
  const [lng, lat] = listOf(position);
  return [readNumber(lng), readNumber(lat)];
}

const readPolygons = (polygons: unknown): Polygons =>
  listOf(polygons)
    .map((rings) => listOf(rings).map((ring) => listOf(ring).map(readCorner)))
    .filter(([outer = []]) => outer.length >= 3);

const MAX_NESTING = 12;

function shapesIn(node: unknown, depth: number): Shape[] {
  if (!isRecord(node) || depth > MAX_NESTING) return [];
  if (Array.isArray(node)) return node.flatMap((child) => shapesIn(child, depth + 1));
  // TopoJSON and Esri's JSON pass for GeoJSON at a glance.
  if (node.type === 'Topology' || node.rings) throw new Flaw(refusals.unreadable);
  if (node.type === 'Polygon') return [{ polygons: readPolygons([node.coordinates]), properties: {} }];
  if (node.type === 'MultiPolygon') return [{ polygons: readPolygons(node.coordinates), properties: {} }];
  if (node.features) return shapesIn(node.features, depth + 1);
  const properties = isRecord(node.properties) ? node.properties : {};
  // The converter gives a picture laid over the map a polygon too.
  if (properties['@geometry-type'] === 'groundoverlay') return [];
  const polygons = shapesIn(node.geometry ?? node.geometries, depth + 1).flatMap((shape) => shape.polygons);
  return [{ polygons, properties }];
}

/** The areas in a GeoJSON or KML text. Points, lines and heights are left out. `trim` drops a byte-order mark. */
export const parseShapes = (text: string): Shape[] =>
  shapesIn(parse(text.trim()), 0).filter(({ polygons }) => polygons.length > 0);
