import { distanceM, type Point } from '@shared/rules/geo';
import { compact } from '@shared/rules/typed-text';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Ward } from './boundary/ward-names';
import { localitiesByCity } from './bundled/localities';
import { towns, type PlaceRow } from './bundled/towns';

export interface Locality extends Point {
  name: string;
  /** A bundled town, a bundled well-known locality, or a ward of an imported file. */
  source: 'town' | 'known' | 'ward';
  city: string | null;
}

interface Key {
  letters: string;
  sounds: string;
}

interface Entry {
  locality: Locality;
  /** Each name from each of its words on, with the city after it. */
  keys: (Key & { isStart: boolean })[];
  /** Each whole name, alone. */
  names: Key[];
}

const lettersOf = (text: string): string => compact(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Place names have no fixed Latin spelling: Hinjewadi is Hinjawadi, and Wadgaon is Vadgaon. */
const soundsOf = (letters: string): string =>
  letters
    .replace(/W/g, 'V')
    .replace(/(?!^)[AEIOUYH\p{M}]/gu, '')
    .replace(/(\D)\1+/g, '$1');

const FEWEST_SOUNDS = 3;
const TOWN_REACH_M = 50_000;
const MOST_WORDS_IN_A_NAME = 4;

const keyOf = (text: string): Key => ({ letters: lettersOf(text), sounds: soundsOf(lettersOf(text)) });

function entryOf(locality: Locality, otherNames: readonly string[] = []): Entry {
  const names = [locality.name, ...otherNames];
  const keys = names.flatMap((name) =>
    name.split(/[\s-]+/).map((_, word, words) => ({
      ...keyOf(words.slice(word).join('') + (locality.city ?? '')),
      isStart: word === 0,
    })),
  );
  return { locality, keys, names: names.map(keyOf) };
}

const bundledEntry = ([name, lat, lng, ...otherNames]: PlaceRow, city: string | null): Entry =>
  entryOf({ name, lat, lng, city, source: city ? 'known' : 'town' }, otherNames);

const bundled = [
  ...towns.map((row) => bundledEntry(row, null)),
  ...Object.entries(localitiesByCity).flatMap(([city, rows]) => rows.map((row) => bundledEntry(row, city))),
];

/** Made once for each version of a region, since all regions' names are put together again after any change. */
export type WardEntries = readonly Entry[];

export const wardEntries = (wards: readonly Ward[], city: string): WardEntries =>
  wards.map((ward) => entryOf({ ...ward, city, source: 'ward' }));

function matchOf({ keys }: Entry, letters: string, sounds: string): number | undefined {
  if (keys.some((key) => key.isStart && key.letters.startsWith(letters))) return 0;
  if (keys.some((key) => key.letters.startsWith(letters))) return 1;
  return sounds.length >= FEWEST_SOUNDS && keys.some((key) => key.sounds.startsWith(sounds)) ? 2 : undefined;
}

export const ranks = { town: 0, known: 1, ward: 2 };

/** Every named place that is not a street. */
export class Gazetteer {
  readonly localities: readonly Locality[];
  private readonly entries: readonly Entry[];
  private readonly tree: KDBush;

  constructor(wards: readonly WardEntries[]) {
    this.entries = [...bundled, ...wards.flat()];
    this.localities = this.entries.map(({ locality }) => locality);
    this.tree = new KDBush(this.localities.length);
    for (const { lng, lat } of this.localities) this.tree.add(lng, lat);
    this.tree.finish();
  }

  nearest(point: Point, withinM: number, sources: readonly Locality['source'][]): Locality | undefined {
    const isWanted = (id: number): boolean =>
      sources.some((source) => source === this.localities[id]?.source);
    const [id = -1] = around(this.tree, point.lng, point.lat, 1, withinM / 1000, isWanted);
    return this.localities[id];
  }

  /** Those spelt as typed, then those that only sound like it. */
  search(typed: string, near: Point | undefined, limit: number): { spelt: Locality[]; alike: Locality[] } {
    const { letters, sounds } = keyOf(typed);
    const found = (letters ? this.entries : [])
      .flatMap((entry) => {
        const match = matchOf(entry, letters, sounds);
        const { locality } = entry;
        return match === undefined ? [] : { locality, match, awayM: near ? distanceM(near, locality) : 0 };
      })
      .sort(
        (a, b) =>
          a.match - b.match || ranks[a.locality.source] - ranks[b.locality.source] || a.awayM - b.awayM,
      )
      .slice(0, limit);
    return {
      spelt: found.filter(({ match }) => match < 2).map(({ locality }) => locality),
      alike: found.filter(({ match }) => match === 2).map(({ locality }) => locality),
    };
  }

  /** Those named somewhere in the text, as Swargate is in "near Swargate bus stand"; towns, being vaguest, last. */
  mentionedIn(typed: string, near: Point | undefined): Locality[] {
    const words = typed.split(/[\s,-]+/);
    const runs = words.flatMap((_, from) =>
      words
        .slice(from, from + MOST_WORDS_IN_A_NAME)
        .map((_word, more) => keyOf(words.slice(from, from + more + 1).join(''))),
    );
    const spellings = new Set(runs.map((run) => run.letters).filter((letters) => /\p{L}/u.test(letters)));
    const sounds = new Set(runs.map((run) => run.sounds).filter(({ length }) => length > FEWEST_SOUNDS));
    const awayM = (locality: Locality): number => (near ? distanceM(near, locality) : 0);
    const named = this.entries
      .filter(({ names }) => names.some((name) => spellings.has(name.letters) || sounds.has(name.sounds)))
      .map(({ locality }) => locality);
    // "Shivaji Nagar, Nagpur" is not Pune's.
    const namedTowns = named.filter(({ source }) => source === 'town');
    return named
      .filter(
        (place) =>
          namedTowns.length === 0 || namedTowns.some((town) => distanceM(town, place) < TOWN_REACH_M),
      )
      .sort((a, b) => Number(a.source === 'town') - Number(b.source === 'town') || awayM(a) - awayM(b));
  }
}
