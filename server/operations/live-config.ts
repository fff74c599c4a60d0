import { createSecureContext } from 'node:tls';
import type { z } from 'zod';
import { defaults, type Config } from '../core/config';
import { settings, type Settings } from './settings';

type Environment = Readonly<Record<string, string | undefined>>;

/** An environment file leaves blanks and, saved on Windows, carriage returns. */
const tidied = (env: Environment): Environment =>
  Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));

/** Throws one error that lists every problem. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Environment,
  otherProblems: string[] = [],
): z.output<Schema> {
  const parsed = schema.safeParse(tidied(env));
  if (parsed.success && otherProblems.length === 0) return parsed.data;
  const problems = (parsed.error?.issues ?? []).map(({ path, message }) => {
    const name = path[0] as keyof Settings;
    return `${name} ${message}. ${settings.shape[name].description}`;
  });
  throw new Error(['Mend these settings first:', ...problems, ...otherProblems].join('\n  - '));
}

function tlsProblems(env: Environment): string[] {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key, PROXY_HOPS: hops } = tidied(env);
  if (cert || key) return cert && key ? [] : ['TLS needs both TLS_CERT_FILE and TLS_KEY_FILE.'];
  if (Number(hops) > 0) return [];
  return [
    'TLS is not set up. Set TLS_CERT_FILE and TLS_KEY_FILE, or PROXY_HOPS behind a proxy that does TLS.',
  ];
}

function checked(tls: NonNullable<Config['tls']>): Config['tls'] {
  try {
    createSecureContext(tls);
    return tls;
  } catch {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its own key.');
  }
}

export function liveConfig(env: Environment): { config: Config; gateway: { url: string; token?: string } } {
  const set = readSettings(settings, env, tlsProblems(env));
  const ownsTls = set.TLS_CERT_FILE !== undefined;
  return {
    gateway: { url: set.SMS_GATEWAY_URL, token: set.SMS_GATEWAY_TOKEN },
    config: {
      ...defaults,
      mode: 'live',
      // Plain HTTP stays on this machine unless the owner says otherwise.
      host: set.HOST ?? (ownsTls ? '0.0.0.0' : defaults.host),
      port: set.PORT,
      database: { kind: 'postgres', url: set.DATABASE_URL },
      secret: set.ROADSIDE_SECRET,
      roadsFolder: set.ROADS_DIR,
      supportPhone: set.SUPPORT_PHONE,
      accessTokenSeconds: set.ACCESS_TOKEN_SECONDS,
      dailyTexts: { codes: set.DAILY_CODE_TEXTS, alerts: set.DAILY_ALERT_TEXTS },
      proxyHops: set.PROXY_HOPS,
      tls: ownsTls ? checked({ cert: set.TLS_CERT_FILE || ' ', key: set.TLS_KEY_FILE || ' ' }) : undefined,
      assistant: set.ASSISTANT_URL ? { url: set.ASSISTANT_URL, model: set.ASSISTANT_MODEL } : undefined,
      metricsToken: set.METRICS_TOKEN,
      logLevel: set.LOG_LEVEL,
    },
  };
}
