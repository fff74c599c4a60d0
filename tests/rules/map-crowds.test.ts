import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toPixel } from '@shared/map/projection';
import { gatherCrowds } from '../../app/components/map/crowds';
import type { MapMarker } from '../../app/components/map/map-types';

const marker = (index: number, extra: Partial<MapMarker> = {}): MapMarker => ({
  id: String(index),
  kind: 'customer',
  label: `Marker ${index}`,
  point: { lat: 18.52, lng: 73.85 },
  ...extra,
});
const many = (count: number, extra?: Partial<MapMarker>) =>
  Array.from({ length: count }, (_, index) => marker(index, extra));

test('a few markers on one spot are all drawn', () => {
  expect(gatherCrowds(many(2), 15)).toHaveLength(2);
});

test('a selected marker leaves its crowd and is drawn on top', () => {
  const crowds = gatherCrowds([marker(99, { selected: true }), ...many(30)], 15);
  expect(crowds.map((crowd) => crowd.length)).toEqual([30, 1]);
});

test('crowded vertices are thinned, never merged', () => {
  expect(gatherCrowds(many(30, { kind: 'vertex' }), 15).map((crowd) => crowd.length)).toEqual([1]);
});

test('every marker is in exactly one crowd, and no two crowds overlap', () => {
  const offset = fc.integer({ min: 0, max: 2000 }).map((steps) => steps / 10_000);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offset, offset), { minLength: 13, maxLength: 200, size: 'max' }),
      (offsets) => {
        const markers = offsets.map(([north, east], index) =>
          marker(index, { point: { lat: 18.4 + north, lng: 73.7 + east } }),
        );
        const crowds = gatherCrowds(markers, 12);
        expect(crowds.flat().toSorted((a, b) => Number(a.id) - Number(b.id))).toEqual(markers);
        const spots = crowds.map(([first]) => toPixel(first.point, 12));
        return spots.every((a) =>
          spots.every((b) => a === b || Math.abs(a.x - b.x) >= 44 || Math.abs(a.y - b.y) >= 44),
        );
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});
