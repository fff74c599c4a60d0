/** Text as cues read it: lower-case words and single spaces, without the marks that typists vary. */
export const simplify = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’`\p{Cf}]|\u093c/gu, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/** A pattern for any of some words or phrases, parted by commas. A `*` stands for any ending. */
export const anyOf = (list: string): string =>
  `(?:${list
    .trim()
    .split(/\s*,\s*/)
    .join('|')
    .replaceAll('*', '\\S*')})`;

const GAP = '(?: \\S+){0,4} ';

/** Both, in either order, with at most four words between. */
export const near = (one: string, other: string): string => `(?:${one}${GAP}${other}|${other}${GAP}${one})`;

/** Matches simplified text that holds any of the patterns as whole words. */
export const cue = (...patterns: string[]): RegExp => new RegExp(`(?<!\\S)(?:${patterns.join('|')})(?!\\S)`);

// Words that several cues share, in English, romanised Hindi and Marathi, Hindi and Marathi.
export const not = anyOf(
  'not, nt, no, wont, doesnt, dont, isnt, arent, cant, didnt, nahi*, nhi, nai, नहीं, नही, नाही*',
);
export const brake = anyOf(
  'brake*, braking, breaks, breake*, break(?! ?down), brek*, brak, braks, brack, ब्रेक*',
);
export const fuel = anyOf(
  'petrol*, patrol, petorl, diesel*, disel, deisel, desel, fuel, cng, lpg, gas, पेट्रोल*, डीजल, डिझेल*, सीएनजी, गैस, गॅस*, इंधन*',
);
export const leak = anyOf(
  `leak*, leek*, lick, drip*, puddle*, seep*, tapak*, galat, galt*, लीक*, लिक, लिकेज, टपक*, रिस*, गळ*, ठिबक*`,
);
export const smell = anyOf(
  `smel*, odour, odor, stink*, fumes, badbu, badboo, gandh, mahak, vaas, vas, स्मेल, गंध, बदबू, महक, बू, वास`,
);
export const noise = anyOf('nois*, sound*, awaz, awaaz, aawaz, awaj, aawaj, avaj, आवाज*');
export const engine = anyOf('engine*, injan, इंजन, इंजिन*');
export const smoke = anyOf('smok*, dhua*, dhuwa*, duaa*, dhur, dhoor, धुआं, धुंआ, धुआ, धुएं, धूर, धुर');
