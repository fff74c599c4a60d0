import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { id } from '@shared/api/fields';
import type { Access, RouteSpec } from '@shared/api/route';
import { languageOf, phrases } from '@shared/phrase';
import type { Core } from '../core';
import { forbidden, found, invalid, Refusal, unauthorised } from '../errors';
import type { Call, Download, Identity } from './handlers';
import { parseInput } from './parse-input';
import { jsonReader, uploadReader } from './read-body';
import { jsonAnswer, refusalAnswer, send, type Answer } from './replies';

const texts = phrases({
  noProfile: {
    en: 'Set up your profile first.',
    mr: 'आधी तुमची प्रोफाइल तयार करा.',
    hi: 'पहले अपनी प्रोफ़ाइल बनाएँ।',
  },
  idempotencyKey: {
    en: 'An Idempotency-Key has at most 200 characters.',
    mr: 'Idempotency-Key मध्ये जास्तीत जास्त 200 अक्षरे असतात.',
    hi: 'Idempotency-Key में अधिकतम 200 अक्षर होते हैं।',
  },
});

export type Identify = (accessToken: string) => Promise<Identity | undefined>;

function admit(access: Exclude<Access, 'public'>, identity: Identity | undefined): unknown {
  if (!identity) throw unauthorised();
  if (access === 'signed_in') return identity;
  if (!identity.profile) throw forbidden(texts.noProfile);
  if (access.includes(identity.profile.role)) return identity.profile;
  throw forbidden();
}

function idempotencyKeyOf({ headers }: Request): string | null {
  const key = headers['idempotency-key']?.toString() || null;
  if (key && key.length > 200) throw invalid(texts.idempotencyKey, 'Idempotency-Key');
  return key;
}

function answerWith({ reply, download, creates }: RouteSpec, result: unknown): Answer {
  if (reply) return jsonAnswer(creates ? 201 : 200, result);
  return download ? { status: 200, ...(result as Download) } : { status: 204 };
}

/** Every route does the same: check access, parse its input, call one function, send the result. */
export function routeHandler(
  { log, routeWatchers }: Core,
  identify: Identify,
  route: string,
  spec: RouteSpec,
  handle: (call: never) => unknown,
): RequestHandler {
  const readJson = spec.body && jsonReader(spec);
  const readUpload = spec.uploadLimit === undefined ? undefined : uploadReader(spec.uploadLimit);

  async function readCall(
    request: Request,
    response: Response,
    identity: Identity | undefined,
  ): Promise<Record<keyof Call<string, RouteSpec>, unknown>> {
    const caller = spec.access === 'public' ? undefined : admit(spec.access, identity);
    const { params, headers } = request;
    if (params.id !== undefined) params.id = found(id.safeParse(params.id).data);
    if (readJson) await readJson(request, response);
    return {
      caller,
      params,
      query: spec.query && parseInput(spec.query, request.query),
      body: spec.body && parseInput(spec.body, request.body ?? {}),
      upload: readUpload && (await readUpload(request, response)),
      idempotencyKey: spec.idempotent ? idempotencyKeyOf(request) : null,
      language: languageOf(headers['accept-language']),
      headers,
      address: () => request.ip ?? '',
    };
  }

  return async (request, response) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    let identity: Identity | undefined;
    let call: { body: unknown } | undefined;
    let reply: unknown;
    let answer: Answer;
    try {
      const token =
        spec.access !== 'public' && /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      identity = token ? await identify(token) : undefined;
      call = await readCall(request, response, identity);
      reply = await handle(call as never);
      answer = answerWith(spec, reply);
    } catch (err) {
      if (!(err instanceof Refusal)) log.error({ err, requestId, route }, 'Request failed');
      answer = refusalAnswer(request, err);
    }
    const durationMs = performance.now() - startedAt;
    const { params } = request;
    const outcome = {
      requestId,
      route,
      params,
      body: call?.body,
      profile: identity?.profile ?? null,
      status: answer.status,
      reply,
      durationMs,
    };
    for (const watch of routeWatchers) {
      const watching = watch(outcome);
      if (watching)
        await watching.catch((err: unknown) => log.error({ err, requestId, route }, 'Route watcher failed'));
    }
    send(response, answer, requestId);
  };
}
