import { useState } from 'react';
import { isRealPoint, type Point } from '@shared/rules/geo';
import type { Polygons } from '@shared/rules/region';
import { appendCorner, insertCorner, moveCorner, openRings, removeCorner } from './outline-edits';

interface Step {
  outline: Polygons;
  /** Drawn from nothing, so each tap follows the last corner. Otherwise it joins the nearest edge. */
  isNew: boolean;
  selected?: number;
  before?: Step;
  /** This step moved the selected corner, so the rest of the same drag is no step of its own. */
  moved?: boolean;
}

export interface OutlineDraft extends Pick<Step, 'outline' | 'selected'> {
  changed: boolean;
  select: (corner: number) => void;
  add: (point: Point) => void;
  move: (corner: number, to: Point) => void;
  removeSelected: () => void;
  clear: () => void;
  undo: () => void;
}

/** An outline being drawn or edited, with undo. */
export function useOutline(start: Polygons): OutlineDraft {
  const [step, setStep] = useState<Step>(() => ({ outline: openRings(start), isNew: start.length === 0 }));
  const change = (next: (now: Step) => Partial<Step>): void =>
    setStep((now) => ({ outline: now.outline, isNew: now.isNew, before: now, ...next(now) }));
  return {
    outline: step.outline,
    selected: step.selected,
    changed: step.before !== undefined,
    select: (corner) => setStep((now) => ({ ...now, selected: corner, moved: false })),
    add(point) {
      if (isRealPoint(point))
        change(({ outline, isNew }) => ({ outline: (isNew ? appendCorner : insertCorner)(outline, point) }));
    },
    move: (corner, to) =>
      change((now) => ({
        outline: moveCorner(now.outline, corner, to),
        selected: corner,
        moved: true,
        before: now.moved && now.selected === corner ? now.before : now,
      })),
    removeSelected: () =>
      change(({ outline, selected = -1 }) => ({ outline: removeCorner(outline, selected) })),
    clear: () => change(() => ({ outline: [], isNew: true })),
    undo: () => setStep((now) => now.before ?? now),
  };
}
