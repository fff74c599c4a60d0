import { phrases } from '../phrase';
import { accept, reject, type Checked } from './checked';
import { isRealPoint, type Point } from './geo';
import { isNearIndia } from './region';
import { latinDigits, tidy } from './typed-text';

const problems = phrases({
  linkWithoutPlace: {
    en: 'This link holds no coordinates. Open it, press and hold the place, and copy the two numbers.',
    mr: 'या लिंकमध्ये निर्देशांक नाहीत. ती उघडा, जागेवर दाबून धरा आणि दोन्ही संख्या कॉपी करा.',
    hi: 'इस लिंक में निर्देशांक नहीं हैं। इसे खोलें, जगह को दबाकर रखें और दोनों संख्याएँ कॉपी करें।',
  },
  nowhere: {
    en: 'These coordinates are not a real place. They should look like 18.5204, 73.8567.',
    mr: 'हे निर्देशांक खऱ्या ठिकाणाचे नाहीत. ते 18.5204, 73.8567 असे हवेत.',
    hi: 'ये निर्देशांक किसी असली जगह के नहीं हैं। ये 18.5204, 73.8567 जैसे होने चाहिए।',
  },
});

export const formatCoordinates = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** A link's marked place comes before the middle of its view, which may be streets away. */
const IN_LINK = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DECIMAL},[+\s]*${DECIMAL}`,
  String.raw`(?:/place/|/search/|[?&]ll=|geo:)${DECIMAL},[+\s]*${DECIMAL}`,
  `(?:@|#map=\\d+/)${DECIMAL}[,/]${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Degrees with minutes and seconds, or with a decimal part. A bare whole number is a house or a sector. */
const ANGLE =
  /(-?\d{1,3}(?:\.\d+)?) ?°(?: ?(\d{1,2}(?:\.\d+)?) ?'(?: ?(\d{1,2}(?:\.\d+)?) ?(?:"|''))?)?|(-?\d{1,3}\.\d+)/g;

function anglesIn(text: string): number[] {
  const dotted = text.includes('.') ? text : text.replace(/(\d),(\d{3,})/g, '$1.$2');
  return [...dotted.matchAll(ANGLE)].map(([, degrees, minutes = 0, seconds = 0, decimal]) => {
    const whole = degrees ?? decimal ?? '';
    return Number(whole) + (whole.startsWith('-') ? -1 : 1) * (Number(minutes) / 60 + Number(seconds) / 3600);
  });
}

function pairIn(text: string): number[] | undefined {
  const linked = IN_LINK.map((pattern) => pattern.exec(text)).find(Boolean);
  if (linked) return linked.slice(1).map(Number);
  const words = text.replace(/https?:\S+/gi, '');
  const [lat, lng, more] = anglesIn(words);
  if (lat === undefined || lng === undefined || more !== undefined) return undefined;
  const signed = (angle: number, side: string): number =>
    new RegExp(`[\\d°'"] ?${side}\\b|\\b${side} ?\\d`).test(words) ? -Math.abs(angle) : angle;
  return [signed(lat, 'S'), signed(lng, 'W')];
}

/** Reads coordinates as they are copied from a map, a compass or a message. Undefined when it is other text. */
export function readCoordinates(typed: string): Checked<Point> | undefined {
  const text = latinDigits(tidy(typed).replace(/[º˚]/g, '°').normalize('NFKC'))
    .replace(/%2C/gi, ',')
    .replace(/%20|\s+/g, ' ')
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]/g, '"')
    .replace(/−/g, '-');
  const [first, second] = pairIn(text) ?? [];
  if (first === undefined || second === undefined) {
    return /https?:|goo\.gl/i.test(text) ? reject(problems.linkWithoutPlace) : undefined;
  }
  const swapped = { lat: second, lng: first };
  const point = isNearIndia(swapped) ? swapped : { lat: first, lng: second };
  return isRealPoint(point) ? accept(point) : reject(problems.nowhere);
}
