import axios, { isCancel, type AxiosRequestConfig } from 'axios';
import type { Tokens } from '@shared/api/auth';
import type { RouteInput, RouteKey, RouteReply } from '@shared/api/routes';
import { MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import { ownError, toApiError } from './api-error';
import { useLanguage } from './language';
import { setOnline } from './online';
import { serverAddress } from './server-address';
import { endSignIn, toCredentials, updateSignIn, useSession } from './session-store';
import { createSignal } from './signal';

export { ApiError } from './api-error';

const TIMEOUT_MS = 15 * SECOND_MS;
/** Ten megabytes on a slow 3G link. */
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

interface CallOptions {
  signal?: AbortSignal;
  /** For uploads: the share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** A large JSON body, which gets an upload's time-out. */
  slow?: boolean;
  /** For a route that replies with a file. */
  responseType?: 'blob' | 'arraybuffer' | 'text';
}

/** Any route's input, once the type check has matched it to its route. */
export interface CallInput extends CallOptions {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  idempotencyKey?: string;
}

type CallArguments<Key extends RouteKey> =
  object extends RouteInput<Key>
    ? [input?: RouteInput<Key> & CallOptions]
    : [input: RouteInput<Key> & CallOptions];

/** Every successful call, for the stores that follow the server. */
export const replies = createSignal<{ route: RouteKey; reply: unknown }>();

/** Keys are per user and not secret, and Hermes has no `crypto`. */
export const newIdempotencyKey = (): string =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52]
    .map((part) => Math.floor(part).toString(36))
    .join('-');

function toRequest(route: RouteKey, input: CallInput, accessToken?: string): AxiosRequestConfig {
  const baseURL = serverAddress();
  if (!baseURL) throw ownError('no_server');
  const [method, path = ''] = route.split(' ');
  const { params, query, body, idempotencyKey, signal, onProgress, responseType } = input;
  return {
    baseURL,
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    data: body,
    signal,
    responseType,
    timeout: input.slow || body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true, silentJSONParsing: true, forcedJSONParsing: true },
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    headers: {
      'Accept-Language': useLanguage.getState(),
      Authorization: accessToken && `Bearer ${accessToken}`,
      'Idempotency-Key': idempotencyKey,
    },
  };
}

async function send(route: RouteKey, input: CallInput, accessToken?: string): Promise<unknown> {
  try {
    const { status, data } = await axios.request<unknown>(toRequest(route, input, accessToken));
    setOnline(true);
    return status === 204 ? undefined : data;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (!isCancel(thrown) && (error.isNetwork || error.status)) setOnline(!error.isNetwork);
    throw error;
  }
}

let renewal: Promise<void> | undefined;

/** One renewal serves all who ask meanwhile. Only the server's rejection signs out, never a network error. */
export function renewTokens(): Promise<void> {
  const refreshToken = useSession.getState().credentials?.refreshToken;
  const isCurrent = (): boolean => useSession.getState().credentials?.refreshToken === refreshToken;
  if (!refreshToken) return Promise.resolve();
  renewal ??= send('POST /auth/refresh', { body: { refreshToken } })
    .then(async (tokens) => {
      if (isCurrent()) await updateSignIn({ credentials: toCredentials(tokens as Tokens) });
    })
    .catch(async (thrown: unknown) => {
      if (toApiError(thrown).code === 'unauthorised' && isCurrent()) await endSignIn('server');
      throw thrown;
    })
    .finally(() => (renewal = undefined));
  return renewal;
}

/** A token that is refused straight after its renewal ends the sign-in. */
async function sendRenewed(route: RouteKey, input: CallInput): Promise<unknown> {
  const { credentials } = useSession.getState();
  try {
    return await send(route, input, credentials?.accessToken);
  } catch (thrown) {
    const isCurrent = credentials && useSession.getState().credentials === credentials;
    if (toApiError(thrown).code === 'unauthorised' && isCurrent) await endSignIn('server');
    throw thrown;
  }
}

async function sendSignedIn(route: RouteKey, input: CallInput): Promise<unknown> {
  const { credentials, profile } = useSession.getState();
  try {
    return await send(route, input, credentials?.accessToken);
  } catch (thrown) {
    if (toApiError(thrown).status !== 401 || !credentials) throw thrown;
    if (useSession.getState().credentials === credentials) await renewTokens();
    if (useSession.getState().profile?.id !== profile?.id) throw thrown;
    return sendRenewed(route, input);
  }
}

/** `api` without the route's types, for code that handles many routes alike. */
export async function call(route: RouteKey, input: CallInput = {}): Promise<unknown> {
  const accountId = useSession.getState().profile?.id;
  const reply = await sendSignedIn(route, input);
  // A late reply to the previous account must not reach the stores of this one.
  if (useSession.getState().profile?.id === accountId) replies.emit({ route, reply });
  return reply;
}

/** Calls a route of the server. Rejects only with an `ApiError`. */
export const api = call as <Key extends RouteKey>(
  route: Key,
  ...input: CallArguments<Key>
) => Promise<RouteReply<Key>>;
