import type { AddressLookup, Place } from '@shared/api/coverage';
import type { Language } from '@shared/phrase';
import type { Point } from '@shared/rules/geo';
import { addressOf } from '../coverage/address';
import type { Coverage } from '../coverage/coverage';
import type { Locality } from '../coverage/gazetteer';
import type { Roads } from '../routing/roads';

interface Needs {
  coverage: Coverage;
  roads: Roads;
}

const ON_STREET_M = 150;
const STREET_NEIGHBOURHOOD_M = 3000;
const MAX_PLACES = 10;

export function lookUp({ coverage, roads }: Needs, point: Point, language: Language): AddressLookup {
  const atlas = coverage.atlas();
  const region = atlas.active.at(point);
  const nearest = region ? undefined : atlas.active.nearest(point);
  return {
    address: addressOf(atlas, point, language, roads.streets()?.nearest(point, ON_STREET_M)?.name),
    regionId: region?.id ?? null,
    regionName: region?.name ?? null,
    nearest: nearest
      ? { regionId: nearest.region.id, name: nearest.region.name, distanceM: Math.ceil(nearest.distanceM) }
      : null,
  };
}

/** Localities spelt as typed, then streets, then localities that are named within it or only sound like it. */
export function searchPlaces({ coverage, roads }: Needs, typed: string, near: Point | undefined): Place[] {
  const { gazetteer } = coverage.atlas();
  const { spelt, alike } = gazetteer.search(typed, near, MAX_PLACES);
  const fromLocality = ({ name, lat, lng, city, source }: Locality): Omit<Place, 'covered'> => ({
    name,
    lat,
    lng,
    area: city,
    kind: source === 'town' ? 'town' : 'locality',
  });
  const streets = (roads.streets()?.search(typed, near, MAX_PLACES) ?? []).map(({ name, point }) => ({
    name,
    ...point,
    area: gazetteer.nearest(point, STREET_NEIGHBOURHOOD_M, ['known', 'ward'])?.name ?? null,
    kind: 'street' as const,
  }));
  const looser = [...new Set([...gazetteer.mentionedIn(typed, near), ...alike])].filter(
    (place) => !spelt.includes(place),
  );
  return [...spelt.map(fromLocality), ...streets, ...looser.map(fromLocality)]
    .slice(0, MAX_PLACES)
    .map((place) => ({ ...place, covered: coverage.regionAt(place) !== undefined }));
}
