import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Part = Html | string | number | null | undefined | false | readonly Html[];

function markupOf(part: Part): string {
  if (part === null || part === undefined || part === false) return '';
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** Escapes every value that is not itself markup, so that none can be forgotten. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw: strings }, ...parts.map(markupOf)),
});
