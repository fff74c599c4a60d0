import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { tidy } from '@shared/rules/typed-text';
import type { Point } from '@shared/rules/geo';
import type { Street, StreetClass } from './street-table';

/** A fault in the file given, or in what is installed, which whoever runs the import can mend. */
export class RoadsImportError extends Error {}

export interface ExtractStreet extends Street {
  /** Its Marathi, Hindi and other names, which search also finds. */
  aliases: string[];
}

type Element =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: Partial<Record<string, string>> }
  | { type?: 'relation' };

const ALIAS_TAGS = ['name:en', 'name:mr', 'name:hi', 'alt_name'];
const CLASS_OF_HIGHWAY = new Map<string | undefined, StreetClass>([
  ['motorway', 'highway'],
  ['trunk', 'highway'],
  ['primary', 'main'],
  ['secondary', 'main'],
  ['tertiary', 'through'],
  ['unclassified', 'lane'],
  ['residential', 'lane'],
  ['living_street', 'lane'],
  ['service', 'lane'],
]);

/** The parser throws on a damaged block, where a stream has to report it. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

async function scan(file: string, visit: (element: Element) => void): Promise<void> {
  const withTags = { node: false, relation: false, way: ['highway', 'name', ...ALIAS_TAGS] };
  await pipeline(
    createReadStream(file),
    new Parser({ withTags }),
    async (blocks: AsyncIterable<Element[]>) => {
      for await (const block of blocks) block.forEach(visit);
    },
  ).catch((cause: unknown) => {
    throw new RoadsImportError(`${file} is damaged or cut short. Download it again.`, { cause });
  });
}

async function checkIsExtract(file: string): Promise<void> {
  const head = await buffer(createReadStream(file, { end: 63 })).catch((error: NodeJS.ErrnoException) => {
    throw new RoadsImportError(`Cannot read ${file} (${error.code}).`);
  });
  if (!head.includes('OSMHeader')) {
    throw new RoadsImportError(`${file} is not an OpenStreetMap extract in PBF form (.osm.pbf).`);
  }
}

function positionOf(sorted: Float64Array, value: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? Infinity) < value) low = middle + 1;
    else high = middle;
  }
  return sorted[low] === value ? low : -1;
}

/** Reads only the wanted nodes, into typed arrays: a state has more of them than a Map can hold. */
async function readNodes(file: string, ids: Float64Array): Promise<(id: number) => Point[]> {
  ids.sort();
  const lats = new Float64Array(ids.length).fill(NaN);
  const lngs = new Float64Array(ids.length);
  await scan(file, (element) => {
    if (element.type !== 'node') return;
    const position = positionOf(ids, element.id);
    if (position < 0) return;
    lats[position] = element.lat;
    lngs[position] = element.lon;
  });
  return (id) => {
    const position = positionOf(ids, id);
    const point = { lat: lats[position] ?? NaN, lng: lngs[position] ?? NaN };
    return Number.isNaN(point.lat) ? [] : [point];
  };
}

/** The drivable streets of an extract. One cut out along a box may lack some of a street's nodes. */
export async function readStreets(file: string): Promise<Iterable<ExtractStreet>> {
  await checkIsExtract(file);
  const ways: (Omit<ExtractStreet, 'path'> & { refs: number[] })[] = [];
  await scan(file, (element) => {
    if (element.type !== 'way' || !element.tags) return;
    const { refs, tags } = element;
    const streetClass = CLASS_OF_HIGHWAY.get(tags.highway?.replace(/_link$/, ''));
    const names = ['name', ...ALIAS_TAGS].map((tag) => tidy(tags[tag] ?? '')).filter(Boolean);
    if (streetClass) ways.push({ streetClass, name: names[0] ?? '', aliases: names.slice(1), refs });
  });
  const pointOf = await readNodes(file, Float64Array.from(ways.flatMap((way) => way.refs)));
  return (function* () {
    for (const { refs, ...way } of ways) {
      const path = refs.flatMap(pointOf);
      if (path.length > 1) yield { ...way, path };
    }
  })();
}
