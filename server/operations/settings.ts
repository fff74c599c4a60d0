import { readFileSync } from 'node:fs';
import type { ConnectionOptions } from 'node:tls';
import pg from 'pg';
import { z } from 'zod';
import { defaults } from '../core/config';

const isLocal = (host: string): boolean => /^(localhost|127(\.\d+){3}|\[?::1]?|\/.*)$/.test(host);

const required = z.string('is not set');
const wholeNumber = (min: number, max = 1e9) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const secret = required.refine(
  (text) => text.length >= 32 && new Set(text).size >= 10,
  'must be at least 32 random characters',
);
const urlOf = (protocol: RegExp, error: string) =>
  required.refine((text) => protocol.test(text) && URL.canParse(text), { error, abort: true });

const serviceUrl = urlOf(/^https?:/, 'must be an https:// address').refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || isLocal(hostname);
}, 'is on another host, so it must be an https:// address');

/** Asks the driver, since the URL's parameters and PG* variables both have a say. */
function databaseProblem(connectionString: string): string | undefined {
  try {
    const { host, ssl } = new pg.Client({ connectionString });
    const isVerified = ssl && (ssl as unknown as ConnectionOptions).rejectUnauthorized !== false;
    return isLocal(host) || isVerified ? undefined : 'is on another host, so it needs ?sslmode=verify-full';
  } catch (error) {
    return `cannot be used (${(error as NodeJS.ErrnoException).code})`;
  }
}

const postgresUrl = required
  .regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// address', abort: true })
  .superRefine((text, context) => {
    const problem = databaseProblem(text);
    if (problem) context.addIssue(problem);
  });

const fileText = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue(`cannot be read (${(error as NodeJS.ErrnoException).code})`);
    return z.NEVER;
  }
});

/** The environment of a live service. `roadside serve --help` prints these descriptions. */
export const settings = z.object({
  DATABASE_URL: postgresUrl.describe('PostgreSQL, as postgres://user:password@host/database.'),
  ROADSIDE_SECRET: secret.describe(
    'Signs tokens and keys hashes; the same on every instance. Make one with `openssl rand -base64 32`.',
  ),
  SMS_GATEWAY_URL: serviceUrl.describe('Takes a POST of {to, template, text} for each code and alert.'),
  SMS_GATEWAY_TOKEN: z.string().optional().describe('Sent to the gateway as a Bearer token.'),
  SUPPORT_PHONE: required
    .transform((text) => text.replace(/[\s()-]/g, ''))
    .refine((text) => /^\+?\d{3,15}$/.test(text), 'must be a phone number')
    .describe('The number that the app offers to ring.'),
  TLS_CERT_FILE: fileText
    .optional()
    .describe('The PEM certificate chain, for a server that does its own TLS.'),
  TLS_KEY_FILE: fileText.optional().describe('Its PEM private key.'),
  PROXY_HOPS: wholeNumber(0, 5)
    .default(defaults.proxyHops)
    .describe('How many proxies in front do the TLS and add to X-Forwarded-For.'),
  HOST: z.string().optional().describe('Where to listen: 0.0.0.0 with a certificate, else 127.0.0.1.'),
  PORT: wholeNumber(0, 65_535).default(defaults.port).describe('The port of the API, socket and web app.'),
  ROADS_DIR: z.string().default('roads').describe('Where `roads import` writes and every instance reads.'),
  DAILY_CODE_TEXTS: wholeNumber(1)
    .default(defaults.dailyTexts.codes)
    .describe('The most sign-in codes to send in a day.'),
  DAILY_ALERT_TEXTS: wholeNumber(0)
    .default(defaults.dailyTexts.alerts)
    .describe('The most notification texts to send in a day.'),
  ACCESS_TOKEN_SECONDS: wholeNumber(5, 3600)
    .default(defaults.accessTokenSeconds)
    .describe('The life of an access token.'),
  METRICS_TOKEN: secret.optional().describe('The Bearer token of /metrics, which is off without one.'),
  ASSISTANT_URL: serviceUrl.optional().describe('A self-hosted model that speaks chat completions.'),
  ASSISTANT_MODEL: z.string().optional().describe('The model to ask for there.'),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info'], 'must be error, warn or info')
    .default('info')
    .describe('`info` logs every request; `warn` and `error` only trouble.'),
});

export type Settings = z.output<typeof settings>;
