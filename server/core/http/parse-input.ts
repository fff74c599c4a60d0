import type { z } from 'zod';
import { fill, phrases, type Phrase } from '@shared/phrase';
import { invalid } from '../errors';

const texts = phrases({
  notAnObject: {
    en: 'Send the details as a JSON object.',
    mr: 'तपशील JSON ऑब्जेक्ट म्हणून पाठवा.',
    hi: 'विवरण JSON ऑब्जेक्ट के रूप में भेजें।',
  },
  missing: { en: '{field} is required.', mr: '{field} आवश्यक आहे.', hi: '{field} ज़रूरी है।' },
  wrong: {
    en: '{field} is not valid ({cause}).',
    mr: '{field} योग्य नाही ({cause}).',
    hi: '{field} सही नहीं है ({cause})।',
  },
});

/** Parses a body or a query, or throws the 400 that names the first wrong field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input);
  const issue = error?.issues[0];
  if (!issue) return data;
  const field = issue.path[0]?.toString();
  const problem = issue.code === 'custom' ? (issue.params?.problem as Phrase | undefined) : undefined;
  if (problem) throw invalid(problem, field);
  if (field === undefined) throw invalid(texts.notAnObject);
  const isMissing = (input as Record<string, unknown>)[field] === undefined;
  throw invalid(
    isMissing ? fill(texts.missing, { field }) : fill(texts.wrong, { field, cause: issue.message }),
    field,
  );
}
