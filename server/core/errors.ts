import type { ConflictCode, ErrorCode, ErrorReply } from '@shared/api/routes';
import { fill, phrases, type Phrase } from '@shared/phrase';

interface RefusalDetail extends Omit<ErrorReply['error'], 'code' | 'message'> {
  retryAfterSeconds?: number;
}

/** A request that the server turns down on purpose. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly phrase: Phrase,
    readonly detail: RefusalDetail = {},
  ) {
    super(phrase.en);
  }
}

/** For `catch`: gives a refusal as a value, and lets a fault go on. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

const texts = phrases({
  unauthorised: { en: 'Please sign in again.', mr: 'कृपया पुन्हा साइन इन करा.', hi: 'कृपया फिर से साइन इन करें।' },
  forbidden: {
    en: 'Your account cannot do this.',
    mr: 'तुमच्या खात्यातून हे करता येत नाही.',
    hi: 'आपके खाते से यह नहीं हो सकता।',
  },
  notFound: { en: 'This could not be found.', mr: 'हे सापडले नाही.', hi: 'यह नहीं मिला।' },
  tooLarge: {
    en: 'This is larger than the limit of {limit}.',
    mr: 'हे {limit} या मर्यादेपेक्षा मोठे आहे.',
    hi: 'यह {limit} की सीमा से बड़ा है।',
  },
  rateLimited: {
    en: 'Too many attempts. Wait {minutes} min and try again.',
    mr: 'खूप वेळा प्रयत्न झाले. {minutes} मिनिटे थांबून पुन्हा प्रयत्न करा.',
    hi: 'बहुत ज़्यादा कोशिशें हुईं। {minutes} मिनट रुककर फिर कोशिश करें।',
  },
  unavailable: {
    en: 'The service cannot answer just now. Try again in a moment.',
    mr: 'सेवा सध्या उत्तर देऊ शकत नाही. थोड्या वेळाने पुन्हा प्रयत्न करा.',
    hi: 'सेवा अभी जवाब नहीं दे पा रही है। थोड़ी देर में फिर कोशिश करें।',
  },
});

export const invalid = (phrase: Phrase, field?: string): Refusal =>
  new Refusal(400, 'invalid', phrase, { field });

export const unauthorised = (): Refusal => new Refusal(401, 'unauthorised', texts.unauthorised);

export const forbidden = (phrase: Phrase = texts.forbidden): Refusal => new Refusal(403, 'forbidden', phrase);

/** Also for what belongs to someone else, so that an id tells a stranger nothing. */
export const notFound = (phrase: Phrase = texts.notFound, field?: string): Refusal =>
  new Refusal(404, 'not_found', phrase, { field });

export const conflict = (code: ConflictCode, phrase: Phrase, detail?: RefusalDetail): Refusal =>
  new Refusal(409, code, phrase, detail);

export function tooLarge(limitBytes: number): Refusal {
  const kilobytes = Math.floor(limitBytes / 1024);
  const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${Math.floor(kilobytes / 1024)} MB`;
  return new Refusal(413, 'too_large', fill(texts.tooLarge, { limit }));
}

export function rateLimited(waitMs: number, phrase?: Phrase): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return new Refusal(429, 'rate_limited', phrase ?? fill(texts.rateLimited, { minutes }), {
    retryAfterSeconds,
  });
}

export const unavailable = (phrase: Phrase = texts.unavailable): Refusal =>
  new Refusal(503, 'unavailable', phrase);

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}
