import { compact } from '@shared/rules/typed-text';
import { knownCodes } from './trouble-codes';

// The last two signs, when present, are the failure type that some scanners append.
const CANDIDATE =
  /(?<![A-Z\d])([PBCU])([ \p{Pd}]?)([0-3OIL०-३][\dA-FOIL०-९]{3})([\dA-F]{2})?(?![A-Z\d०-९])/gu;

// "MH 12 P 0301" is a plate. The states are Maharashtra and those whose vehicles are common there.
const PLATE = /\b(MH|KA|GJ|GA|MP|CG|TS|TG|DL)[ -]?\d{1,2}[ -]?[A-Z]{1,3}[ -]?\d{4}\b/g;

/** The trouble codes in typed or scanned text, in order, each once. O is read as 0, and I or l as 1. */
export function findCodes(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase()
    .replace(PLATE, ' ');
  const codes = [...plain.matchAll(CANDIDATE)].flatMap(([, system = '', gap, signs = '', failureType]) => {
    const code = system + compact(signs).replaceAll('O', '0').replace(/[IL]/g, '1');
    // "Flat B-1203", "cooed" and part numbers have such shapes, so they must spell a code that the guide knows.
    const doubtful = (gap && system !== 'P') || failureType || !/[\d०-९]/.test(signs);
    return doubtful && !knownCodes.has(code) ? [] : [code];
  });
  return [...new Set(codes)];
}
