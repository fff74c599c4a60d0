import type { IncomingHttpHeaders } from 'node:http';
import type { z } from 'zod';
import type { Profile } from '@shared/api/profiles';
import type { ParamsOf, RouteSpec } from '@shared/api/route';
import type { Language } from '@shared/phrase';

/** Who a valid access token stands for. */
export interface Identity {
  sessionId: string;
  phone: string;
  profile: Profile | null;
  /** On real time. */
  expiresAt: number;
}

export interface Download {
  type: string;
  body: Uint8Array | string;
  status?: number;
  /** Cache-Control is `no-store` unless set here. */
  headers?: Readonly<Record<string, string>>;
}

export interface Upload {
  name: string;
  bytes: Buffer;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<Key, Spec extends RouteSpec> {
  /** A profile when the route names roles, else the verified phone, if the route needs one. */
  caller: Spec['access'] extends 'public'
    ? undefined
    : Spec['access'] extends 'signed_in'
      ? Identity
      : Profile;
  params: ParamsOf<Key>;
  query: Parsed<Spec['query']>;
  body: Parsed<Spec['body']>;
  upload: Spec extends { uploadLimit: number } ? Upload : undefined;
  idempotencyKey: string | null;
  language: Language;
  headers: IncomingHttpHeaders;
  /** The client's address, as far as the declared proxies vouch for it. */
  address: () => string;
}

type Reply<Spec> = Spec extends { reply: infer Schema }
  ? Parsed<Schema>
  : Spec extends { download: string }
    ? Download
    : void;

/** One function for each route of a table. */
export type Handlers<Table extends Record<string, RouteSpec>> = {
  [Key in keyof Table]: (call: Call<Key, Table[Key]>) => Reply<Table[Key]> | Promise<Reply<Table[Key]>>;
};

export interface RouteOutcome {
  requestId: string;
  /** The route's key, such as `POST /requests/:id/status`. */
  route: string;
  params: Readonly<Record<string, unknown>>;
  /** As parsed; undefined for a request that was refused before that. */
  body: unknown;
  profile: Profile | null;
  status: number;
  /** What the handler returned, if it succeeded. */
  reply: unknown;
  durationMs: number;
}

/** Told of each handled route before its reply is sent; the reply waits for a returned promise. */
export type RouteWatcher = (outcome: RouteOutcome) => Promise<unknown> | undefined;
