import { say, type Language } from '@shared/phrase';
import { gravestFirst, type Finding } from './findings';
import { guideTexts } from './texts';
import { decode, knownCodes } from './trouble-codes';

const MOST_EXPLAINED = 5;

function explain(code: string): Finding & { code: string } {
  const known = knownCodes.get(code);
  if (known) {
    const { meaning, causes, verdict, caution } = known;
    return { code, advice: `${code}: ${meaning}.\nLikely causes: ${causes}.`, verdict, caution };
  }
  const { system, makersOwn } = decode(code);
  const reason = makersOwn ? 'Each maker gives it its own meaning' : 'It is not in my guide';
  return {
    code,
    advice: `${code}: a code for ${system}. ${reason}, so I cannot say what has failed or whether it is safe to drive on. The maker’s workshop can look it up.`,
  };
}

/** The gravest codes, and a line that lists any others. */
export function explainCodes(
  codes: readonly string[],
  language: Language,
): { findings: Finding[]; more: string[] } {
  const sorted = gravestFirst(codes.map(explain));
  const rest = sorted.slice(MOST_EXPLAINED).map(({ code }) => code);
  return {
    findings: sorted.slice(0, MOST_EXPLAINED),
    more: rest.length > 0 ? [say(language, guideTexts.moreCodes, { codes: rest.join(', ') })] : [],
  };
}
