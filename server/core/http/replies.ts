import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { ErrorReply } from '@shared/api/routes';
import { languageOf, phrases } from '@shared/phrase';
import { notFound, Refusal, unavailable } from '../errors';
import type { Download } from './handlers';

const texts = phrases({
  internal: {
    en: 'Something went wrong on our side. Please try again.',
    mr: 'आमच्याकडे काहीतरी चुकले. कृपया पुन्हा प्रयत्न करा.',
    hi: 'हमारी ओर से कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
  },
});

/** An answer that is ready to send. */
export interface Answer extends Partial<Download> {
  status: number;
}

export const jsonAnswer = (status: number, value: unknown, headers?: Download['headers']): Answer => ({
  status,
  type: 'application/json; charset=utf-8',
  body: JSON.stringify(value),
  headers,
});

/** Socket failures, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown). */
function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : error.message;
  return (
    /^(ECONN|EPIPE|ETIMEDOUT|08|53|57|ENOTFOUND|EHOSTUNREACH|Connection terminated|Client has encountered|timeout exceeded)/.test(
      code,
    ) || isOutage(error.cause)
  );
}

/** A broken foreign key: what the write refers to, such as its account, was deleted a moment before. */
const lostItsSubject = (error: unknown): boolean =>
  error instanceof Error && (('code' in error && error.code === '23503') || lostItsSubject(error.cause));

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (lostItsSubject(error)) return notFound();
  return isOutage(error) ? unavailable() : new Refusal(500, 'internal', texts.internal);
}

export function refusalAnswer(request: IncomingMessage, error: unknown): Answer {
  const { status, code, phrase, detail } = refusalOf(error);
  const { retryAfterSeconds, ...fields } = detail;
  const reply: ErrorReply = {
    error: { code, message: phrase[languageOf(request.headers['accept-language'])], ...fields },
  };
  return jsonAnswer(
    status,
    reply,
    retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : undefined,
  );
}

export function send(
  response: ServerResponse,
  { status, type, body, headers }: Answer,
  requestId?: string,
): void {
  const all: OutgoingHttpHeaders = {
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
    ...headers,
  };
  if (requestId) all['X-Request-Id'] = requestId;
  if (body !== undefined) {
    all['Content-Type'] = type;
    all['Content-Length'] = Buffer.byteLength(body);
  }
  response.writeHead(status, all).end(body);
}
