import escapeHtml from 'escape-html';
import type { Pixel } from '@shared/map/projection';
import { tenths } from '@shared/map/tile-svg';
import { RADIANS } from '@shared/rules/geo';

export interface Label {
  text: string;
  /** Its middle. */
  at: Pixel;
  /** Clockwise, in radians. */
  angle: number;
  fontPx: number;
  bold: boolean;
}

const LONGEST = 30;
const CELL_PX = 8;
const CLEARANCE_PX = 4;

/** Cut to a length that a map can carry. */
export function shortened(name: string): string {
  const letters = Array.from(name);
  return letters.length > LONGEST ? `${letters.slice(0, LONGEST - 1).join('')}…` : name;
}

/** A generous guess, since the font is the phone's own. */
export const widthOf = ({ text, fontPx, bold }: Omit<Label, 'at' | 'angle'>): number =>
  (text.length + 0.3 * text.replace(/[^A-Zmw]/g, '').length) * fontPx * (bold ? 0.58 : 0.53);

function cellsOf(label: Label): string[] {
  const [along, across] = [widthOf(label) / 2 + CLEARANCE_PX, label.fontPx / 2 + CLEARANCE_PX];
  const [cos, sin] = [Math.cos(label.angle), Math.sin(label.angle)];
  const cells: string[] = [];
  for (let u = -along; u < along + CELL_PX; u += CELL_PX) {
    for (const v of [-across, -across / 3, across / 3, across]) {
      const [x, y] = [label.at.x + u * cos - v * sin, label.at.y + u * sin + v * cos];
      cells.push(`${Math.floor(x / CELL_PX)},${Math.floor(y / CELL_PX)}`);
    }
  }
  return cells;
}

/** Gives a function that takes room for a label, or refuses one that would touch an earlier one. */
export function createLabelRoom(already: readonly Label[] = []): (label: Label) => boolean {
  const taken = new Set(already.flatMap(cellsOf));
  return (label) => {
    const cells = cellsOf(label);
    if (cells.some((cell) => taken.has(cell))) return false;
    for (const cell of cells) taken.add(cell);
    return true;
  };
}

/** XML cannot hold control marks, lone surrogates or non-characters, even escaped. */
const escaped = (text: string): string => escapeHtml(text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ''));

/** The halo is a stroked copy beneath, since Android's decoder has no `paint-order`. */
export function drawLabels(labels: readonly Label[], ink: string, halo: string): string {
  const texts = labels
    .map(({ text, at, angle, fontPx, bold }) => {
      const place = `translate(${tenths(at.x)} ${tenths(at.y)}) rotate(${tenths(angle / RADIANS)})`;
      const font = `font-size="${fontPx}"${bold ? ' font-weight="bold"' : ''}`;
      return `<text transform="${place}" y="${tenths(fontPx * 0.35)}" ${font}>${escaped(text)}</text>`;
    })
    .join('');
  return (
    texts &&
    `<g font-family="system-ui,sans-serif" text-anchor="middle"><g stroke="${halo}" stroke-width="3">${texts}</g><g fill="${ink}">${texts}</g></g>`
  );
}
