import { fill, phrases } from '@shared/phrase';
import { checkRegionName } from '@shared/rules/region';
import type { Core } from '../core/core';
import { invalid } from '../core/errors';
import { openCoverage } from '../coverage/coverage';
import { createNotifier } from '../notifications/notifier';
import { createHub } from '../realtime/hub';
import { createRegionEditor } from './editor';
import { toPreview } from './replies';

const texts = phrases({
  notOne: {
    en: 'To replace an outline, exactly one region must be named {name}; there are {count}.',
    mr: 'हद्द बदलण्यासाठी {name} नावाचे नेमके एक क्षेत्र हवे; सध्या {count} आहेत.',
    hi: 'सीमा बदलने के लिए {name} नाम का ठीक एक क्षेत्र होना चाहिए; अभी {count} हैं।',
  },
});

interface ImportOptions {
  name: string;
  text: string;
  active?: boolean;
  /** Redraws the region of that name, in place of adding one. */
  replace?: boolean;
}

export interface ImportedRegion {
  name: string;
  active: boolean;
  areaKm2: number;
  wards: number;
  localities: number;
  replaced: boolean;
  /** The names of the other regions that it overlaps. */
  overlaps: string[];
}

/** The console's import, for a process that serves nothing. Running instances hear of it through the bus. */
export async function importRegion(core: Core, options: ImportOptions): Promise<ImportedRegion> {
  const checked = checkRegionName(options.name);
  if (!checked.ok) throw invalid(checked.problem, 'name');
  const name = checked.value;
  const base = { ...core, hub: createHub(core) };
  const needs = { ...base, notifier: createNotifier(base), coverage: await openCoverage(base) };
  const namesakes = needs.coverage
    .atlas()
    .regions.filter((region) => region.name.toLowerCase() === name.toLowerCase());
  if (options.replace && namesakes.length !== 1)
    throw invalid(fill(texts.notOne, { name, count: namesakes.length }), 'name');
  const replaced = options.replace ? namesakes[0] : undefined;

  const editor = createRegionEditor(needs);
  const drawing = await editor.read(options.text);
  const { areaKm2, shapes, localities, overlaps } = await toPreview(needs, drawing);
  const region = replaced
    ? await editor.change(replaced.id, { drawing, active: options.active || undefined })
    : await editor.add(name, drawing, options.active ?? false);
  return {
    name: region.name,
    active: region.active,
    areaKm2,
    wards: shapes,
    localities,
    replaced: replaced !== undefined,
    overlaps: overlaps.filter(({ id }) => id !== region.id).map((other) => other.name),
  };
}
