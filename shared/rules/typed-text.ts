import { fill, phrases } from '../phrase';
import { accept, reject, type FieldRule } from './checked';

const problems = phrases({
  required: { en: 'Please fill this in.', mr: 'कृपया हे भरा.', hi: 'कृपया इसे भरें।' },
  tooShort: {
    en: 'Write at least {min} characters.',
    mr: 'किमान {min} अक्षरे लिहा.',
    hi: 'कम से कम {min} अक्षर लिखें।',
  },
  tooLong: {
    en: 'Use at most {max} characters. This has {length}.',
    mr: 'जास्तीत जास्त {max} अक्षरे वापरा. यात {length} आहेत.',
    hi: 'अधिकतम {max} अक्षर लिखें। इसमें {length} हैं।',
  },
});

const DEVANAGARI_ZERO = 0x966;

// The joiners U+200C and U+200D shape Marathi letters and emoji, so they stay inside a text.
const UNPRINTABLE = /(?![\n\t\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;
const BLANK = /[\s\p{Default_Ignorable_Code_Point}\u2800]/u;
const PUNCTUATION_AND_BLANKS = /[\s\p{Default_Ignorable_Code_Point}\p{Pd}\u2212.,()/]/gu;

export const latinDigits = (typed: string): string =>
  typed.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));

/** Reduces a typed number, plate or code to its signs: Latin digits, upper case, no separators. */
export const compact = (typed: string): string =>
  latinDigits(typed.normalize('NFKC')).replace(PUNCTUATION_AND_BLANKS, '').toUpperCase();

/** Free text as it is stored: composed, without control marks, and trimmed of all that cannot be seen. */
export function tidy(typed: string): string {
  const text = typed.replace(UNPRINTABLE, '').normalize('NFC');
  let start = 0;
  let end = text.length;
  while (start < end && BLANK.test(text.charAt(start))) start++;
  // A last variation selector belongs to the emoji before it.
  while (end > start && BLANK.test(text.charAt(end - 1)) && text.charAt(end - 1) !== '\ufe0f') end--;
  return text.slice(start, end);
}

/** Length in code points, since Hermes has no grapheme segmenter. */
export const lengthOf = (text: string): number => Array.from(text).length;

interface TextLimits {
  min?: number;
  max: number;
  multiline?: boolean;
}

export const textRule =
  ({ min = 1, max, multiline = false }: TextLimits): FieldRule<string> =>
  (typed) => {
    const text = multiline ? tidy(typed) : tidy(typed).replace(/\s+/g, ' ');
    const length = lengthOf(text);
    if (length < min) return reject(min === 1 ? problems.required : fill(problems.tooShort, { min }));
    return length > max ? reject(fill(problems.tooLong, { max, length })) : accept(text);
  };
