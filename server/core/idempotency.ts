import { hash } from 'node:crypto';
import { phrases } from '@shared/phrase';
import { conflict } from './errors';

const texts = phrases({
  mismatch: {
    en: 'This Idempotency-Key was already used with other details.',
    mr: 'ही Idempotency-Key आधीच वेगळ्या तपशिलांसह वापरली गेली आहे.',
    hi: 'यह Idempotency-Key पहले ही दूसरे विवरण के साथ इस्तेमाल हो चुकी है।',
  },
});

/** Stored beside the key. Parsing fixes the order of a body's fields, so equal bodies match. */
export const fingerprint = (parsedBody: object): string =>
  hash('sha256', JSON.stringify(parsedBody), 'base64url');

export function requireSameBody(storedFingerprint: string | null, parsedBody: object): void {
  if (storedFingerprint !== fingerprint(parsedBody)) throw conflict('idempotency_mismatch', texts.mismatch);
}
