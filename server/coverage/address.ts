import { phrases, say, type Language } from '@shared/phrase';
import { formatCoordinates } from '@shared/rules/coordinates';
import { distanceM, type Point } from '@shared/rules/geo';
import type { Atlas } from './coverage';

const texts = phrases({ near: { en: 'Near {place}', mr: '{place} जवळ', hi: '{place} के पास' } });

/** Within these distances of its centre, a place is named outright; within twice that, only as "near". */
const IN_LOCALITY_M = 1500;
const IN_TOWN_M = 6000;

/** Street, locality and city, each only as far as it is known. With none, the coordinates. */
export function addressOf(
  { gazetteer, all }: Atlas,
  point: Point,
  language: Language,
  street?: string,
): string {
  const nameOf = (place: Point & { name: string }, withinM: number): string =>
    distanceM(point, place) <= withinM ? place.name : say(language, texts.near, { place: place.name });
  const locality = gazetteer.nearest(point, 2 * IN_LOCALITY_M, ['known', 'ward']);
  const region = all.at(point);
  if (locality) {
    const city = locality.source === 'known' ? locality.city : (region?.name ?? locality.city);
    return [street, nameOf(locality, IN_LOCALITY_M), city].filter(Boolean).join(', ');
  }
  const town = gazetteer.nearest(point, 2 * IN_TOWN_M, ['town']);
  const city = region?.name ?? (town && nameOf(town, IN_TOWN_M));
  // A city alone does not say where the vehicle is.
  return [street ?? formatCoordinates(point), city].filter(Boolean).join(', ');
}
