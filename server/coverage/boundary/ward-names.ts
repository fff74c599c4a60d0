import type { Point } from '@shared/rules/geo';
import { lengthOf, tidy } from '@shared/rules/typed-text';
import { Area } from '../area';
import type { Shape } from './parse-file';

export interface Ward extends Point {
  name: string;
}

const MAX_WARDS = 1000;
const MAX_NAME_LENGTH = 60;
/** Below this share of distinct names, a property labels zones or kinds of ward, not wards. */
const DISTINCT_SHARE = 0.6;

const NAME_KEY = /name|^(ward|locality|village|prabhag)$/i;
const PERSON_OR_OFFICE_KEY = /corporator|council|officer|member|engineer|mla|address|file|layer/i;
const NUMBERING = /^(?:(?:admin|ward|zone|prabhag|no)\b|\p{Nd}+[a-z]?(?![\p{L}\p{Nd}])|[\s.,:#_-])+/iu;

/** "Admin Ward 01 Aundh" is Aundh. "Ward 39", "K/E" and "34, Zone E" name no place. */
function placeName(value: unknown): string | undefined {
  if (typeof value !== 'string' || value.length > 3 * MAX_NAME_LENGTH) return undefined;
  const name = tidy(value)
    .replace(/\s+/g, ' ')
    .replace(NUMBERING, '')
    .replace(/ ?[–—] ?| -|- /g, ' - ')
    .replace(/ +/g, ' ');
  if (
    !/[\p{L}\p{M}]{3}/u.test(name) ||
    /^([IVX]+|untitled.*)$/i.test(name) ||
    lengthOf(name) > MAX_NAME_LENGTH
  )
    return undefined;
  const isShouted = name === name.toUpperCase();
  return isShouted ? name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase()) : name;
}

/** Cities call the name `Name2`, `WARD_NAME` or `KGISWardName`, so the property is chosen by what it holds. */
function nameKey(shapes: readonly Shape[]): string | undefined {
  const namesByKey = new Map<string, Set<string>>();
  for (const [key, value] of shapes.flatMap(({ properties }) => Object.entries(properties))) {
    const name = NAME_KEY.test(key) && !PERSON_OR_OFFICE_KEY.test(key) && placeName(value);
    if (name) namesByKey.set(key, (namesByKey.get(key) ?? new Set<string>()).add(name));
  }
  const [best] = [...namesByKey].reverse().sort(([, a], [, b]) => b.size - a.size);
  return best && best[1].size >= shapes.length * DISTINCT_SHARE ? best[0] : undefined;
}

/** Each named ward, at a point inside it. A lone shape is the city itself. */
export function namedWards(shapes: readonly Shape[]): Ward[] {
  const key = shapes.length > 1 && shapes.length <= MAX_WARDS ? nameKey(shapes) : undefined;
  if (key === undefined) return [];
  return shapes.flatMap(({ polygons, properties }) => {
    const name = placeName(properties[key]);
    return name ? [{ name, ...new Area(polygons).innerPoint() }] : [];
  });
}
