import { fill, phrases } from '../phrase';
import type { Point } from './geo';
import { textRule } from './typed-text';

/** GeoJSON's order. */
export type Corner = [lng: number, lat: number];
export type Ring = Corner[];
/** A MultiPolygon's coordinates: each part is its outer ring, then its holes. */
export type Polygons = Ring[][];

export const pointOf = ([lng, lat]: Corner): Point => ({ lat, lng });
export const cornerOf = ({ lat, lng }: Point): Corner => [lng, lat];

export const closeRing = (ring: Ring): Ring => [...ring, ...ring.slice(0, 1)];

/** India's extent. Its latitudes and longitudes share no value, so a swapped pair is never ambiguous. */
export const isNearIndia = ({ lat, lng }: Point): boolean => lat >= 6 && lat <= 38 && lng >= 67 && lng <= 98;

export const checkRegionName = textRule({ max: 80 });

const MAX_BOUNDARY_MB = 10;
export const MAX_BOUNDARY_BYTES = MAX_BOUNDARY_MB * 1024 * 1024;

const problems = phrases({
  tooLarge: {
    en: 'This file is over {max} MB. Export only the city’s outline or its wards, and try again.',
    mr: 'ही फाइल {max} MB पेक्षा मोठी आहे. फक्त शहराची हद्द किंवा प्रभाग एक्सपोर्ट करून पुन्हा प्रयत्न करा.',
    hi: 'यह फ़ाइल {max} MB से बड़ी है। सिर्फ़ शहर की सीमा या वार्ड एक्सपोर्ट करके फिर कोशिश करें।',
  },
});
export const boundaryTooLarge = fill(problems.tooLarge, { max: MAX_BOUNDARY_MB });
