import { deflateSync } from 'node:zlib';
import type { Point } from '@shared/rules/geo';

export interface TestWay {
  path: Point[];
  tags: Record<string, string>;
}

// Just enough of Protocol Buffers to write OpenStreetMap's PBF format.
const varint = (value: number): number[] =>
  value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
const whole = (field: number, value: number): Buffer => Buffer.from([field * 8, ...varint(value)]);
function nested(field: number, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([field * 8 + 2, ...varint(body.length)]), body]);
}
const packed = (field: number, values: number[]): Buffer =>
  nested(field, Buffer.from(values.flatMap(varint)));
const deltas = (values: number[]): number[] =>
  values.map((value, index) => value - (values[index - 1] ?? 0)).map((n) => (n < 0 ? -2 * n - 1 : 2 * n));

function block(type: string, ...parts: Buffer[]): Buffer {
  const raw = Buffer.concat(parts);
  const blob = Buffer.concat([whole(2, raw.length), nested(3, deflateSync(raw))]);
  const header = Buffer.concat([nested(1, type), whole(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** The bytes of an .osm.pbf file. Ways join where they share a point. */
export function extractOf(ways: readonly TestWay[]): Buffer {
  const keyOf = ({ lat, lng }: Point): string => `${Math.round(lat * 1e7)},${Math.round(lng * 1e7)}`;
  const nodes = [...new Set(ways.flatMap(({ path }) => path.map(keyOf)))];
  const ids = new Map(nodes.map((key, index) => [key, index + 1]));
  const part = (at: number): number[] => deltas(nodes.map((key) => Number(key.split(',')[at])));
  const dense = nested(2, packed(1, deltas([...ids.values()])), packed(8, part(0)), packed(9, part(1)));

  const strings = ['', ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const table = nested(1, ...strings.map((text) => nested(1, text)));
  const indexes = (texts: string[]): number[] => texts.map((text) => strings.indexOf(text));
  const encoded = ways.map(({ path, tags }, index) =>
    nested(
      3,
      whole(1, index + 1),
      packed(2, indexes(Object.keys(tags))),
      packed(3, indexes(Object.values(tags))),
      packed(8, deltas(path.map((point) => ids.get(keyOf(point)) ?? 0))),
    ),
  );
  return Buffer.concat([
    block('OSMHeader', nested(4, 'OsmSchema-V0.6'), nested(4, 'DenseNodes')),
    block('OSMData', table, nested(2, dense)),
    block('OSMData', table, nested(2, ...encoded)),
  ]);
}

/** A junction of the invented grid, which lies in central Pune. Neighbours are about 220 m apart. */
export const junction = (row: number, column: number): Point => ({
  lat: 18.5 + row * 0.002,
  lng: 73.83 + column * 0.002,
});

/** "Row 3 Road" runs east and "Column 3 Lane" north. Every fifth of each is a main road. */
export function gridWays(side = 21): TestWay[] {
  const lines = Array.from({ length: side }, (_, line) => line);
  return lines.flatMap((line) => {
    const highway = line % 5 === 0 ? 'primary' : 'residential';
    return [
      { path: lines.map((column) => junction(line, column)), tags: { highway, name: `Row ${line} Road` } },
      { path: lines.map((row) => junction(row, line)), tags: { highway, name: `Column ${line} Lane` } },
    ];
  });
}

export const gridExtract = (side?: number): Buffer => extractOf(gridWays(side));
