import { expect, test } from 'vitest';
import {
  insertCorner,
  moveCorner,
  openRings,
  removeCorner,
} from '../../app/components/regions/outline-edits';
import { rectangle } from '../support/boundaries';

const holed = openRings([[rectangle(73, 18, 74, 19), rectangle(73.4, 18.4, 73.6, 18.6)]]);
const [[outer, hole]] = holed;

test('a new corner joins the nearest edge, of whichever ring, the closing one too', () => {
  expect(insertCorner(holed, { lat: 18.5, lng: 72.9 })).toEqual([[[...outer, [72.9, 18.5]], hole]]);
  expect(insertCorner(holed, { lat: 18.38, lng: 73.5 })).toEqual([
    [outer, hole.toSpliced(1, 0, [73.5, 18.38])],
  ]);
});

test('corners are numbered through all the rings', () => {
  expect(moveCorner(holed, 5, { lat: 18.3, lng: 73.7 })).toEqual([[outer, hole.with(1, [73.7, 18.3])]]);
});

test('a hole that is left with two corners goes', () => {
  expect(removeCorner(removeCorner(holed, 4), 4)).toEqual([[outer]]);
});
