import { say, type Language } from '@shared/phrase';
import { guideTexts, verdictTexts } from './texts';
import { decode, knownCodes } from './trouble-codes';

const MOST_EXPLAINED = 5;

// A code that the guide does not know may be grave, so it comes before those known to be mild.
const gravity = (code: string): number =>
  ['stop', 'gently', undefined, 'soon'].indexOf(knownCodes.get(code)?.verdict);

function explain(code: string, language: Language, urgent: boolean): string {
  const known = knownCodes.get(code);
  if (known) {
    const verdict = [verdictTexts[urgent ? 'stop' : known.verdict][language], known.caution]
      .filter(Boolean)
      .join(' ');
    return `${code}: ${known.meaning}.\nLikely causes: ${known.causes}.\n${verdict}`;
  }
  const { system, makersOwn } = decode(code);
  const reason = makersOwn ? 'Each maker gives it its own meaning' : 'It is not in my guide';
  return `${code}: a code for ${system}. ${reason}, so I cannot say what has failed or whether it is safe to drive on. The maker’s workshop can look it up.`;
}

/** A paragraph for each code, the gravest first. In an emergency, none is safe to drive with. */
export function explainCodes(codes: readonly string[], language: Language, urgent: boolean): string[] {
  const sorted = codes.toSorted((one, other) => gravity(one) - gravity(other));
  const rest = sorted.slice(MOST_EXPLAINED);
  return [
    ...sorted.slice(0, MOST_EXPLAINED).map((code) => explain(code, language, urgent)),
    ...(rest.length > 0 ? [say(language, guideTexts.moreCodes, { codes: rest.join(', ') })] : []),
  ];
}
