import { compact } from '@shared/rules/typed-text';
import { knownCodes } from './trouble-codes';

// What a workshop's letterhead puts before a number that is no code.
const LABEL =
  /\b(?:PLOT|FLAT|SHOP|ROOM|WING|GAT|INVOICE|BILL|ORDER|PART|JOB|CARD|RECEIPT|SERIAL|RO|ESTIMATE|CUSTOMER|TOKEN|LABOUR)(?: (?:NO|NUMBER|ID|CODE))?[ .:#-]*$/;
const LABEL_REACH = 24;

// The last two signs, when present, are the failure type that some scanners append.
const CANDIDATE =
  /(?<![A-Z\d])([PBCU])([ \p{Pd}]?)([0-3OIL०-३] ?[\dA-FOIL०-९]{3})([\dA-F]{2})?(?![A-Z\d०-९])/gu;
/** A report's key to the families of codes, as in "Body (B0000-B3FFF)". */
const RANGE = /([PBCU])\d000 ?\p{Pd} ?\1\d(?:FFF|999)/gu;
const RUN_TOGETHER = /(?<=[PBCU]\d{4})(?=[PBCU]\d{4})/g;

// "MH 12 P 0301" is a plate. AS and OR are left out, being words too.
const STATES =
  'AP AR BR CG CH DD DL DN GA GJ HP HR JH JK KA KL MH ML MN MP MZ NL OD PB PY RJ SK TG TN TR TS UK UP WB';
const PLATE = new RegExp(
  `\\b(?:${STATES.replaceAll(' ', '|')})[ -]?\\d{1,2}[ -]?[A-Z]{1,3}[ -]?\\d{4}\\b`,
  'g',
);

/** The trouble codes in typed or scanned text, in order, each once. O is read as 0, and I or l as 1. */
export function findCodes(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase()
    .replace(/(?<![\p{L}\p{M}])पी/gu, 'P')
    .replace(PLATE, ' ')
    .replace(RANGE, ' ')
    .replace(RUN_TOGETHER, ' ');
  const codes = [...plain.matchAll(CANDIDATE)].flatMap((match) => {
    const [, system = '', gap, signs = '', failureType] = match;
    const code = system + compact(signs).replaceAll('O', '0').replace(/[IL]/g, '1');
    // "B-1203", "cooed" and "Plot C1234" have such shapes, so they must spell a code that the guide knows.
    const doubtful =
      (gap && (system !== 'P' || failureType)) ||
      signs.includes(' ') ||
      !/[\d०-९]/.test(signs) ||
      LABEL.test(plain.slice(Math.max(0, match.index - LABEL_REACH), match.index));
    return doubtful && !knownCodes.has(code) ? [] : [code];
  });
  return [...new Set(codes)];
}
