import type { Language } from '@shared/phrase';
import type { Verdict } from './codes/family';
import { verdictTexts } from './texts';

/** What the guide knows of one code, symptom or leak. */
export interface Finding {
  advice: string;
  verdict?: Verdict;
  caution?: string;
}

// What has no verdict may be grave, so it comes before what is known to be mild.
const gravity = ({ verdict }: Finding): number => ['stop', 'gently', undefined, 'soon'].indexOf(verdict);

export const gravestFirst = <One extends Finding>(findings: readonly One[]): One[] =>
  findings.toSorted((one, other) => gravity(one) - gravity(other));

/** A paragraph for each. Only the gravest gives its verdict, so that a reply never says both yes and no. */
export const describeFindings = (
  findings: readonly Finding[],
  language: Language,
  urgent: boolean,
): string[] =>
  gravestFirst(findings).map(({ advice, verdict, caution }, place) => {
    const ruling = place === 0 && (urgent ? 'stop' : verdict);
    const closing = [ruling && verdictTexts[ruling][language], caution].filter(Boolean).join(' ');
    return closing ? `${advice}\n${closing}` : advice;
  });
