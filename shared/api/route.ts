import type { z } from 'zod';
import type { Role } from '../rules/profile';

/** `public` needs no token; `signed_in` is a verified phone that may have no profile yet. */
export type Access = 'public' | 'signed_in' | readonly Role[];

export interface RouteSpec {
  summary: string;
  access: Access;
  query?: z.ZodType;
  /** The JSON body. */
  body?: z.ZodType;
  /** Raises the JSON body's size limit, in bytes. */
  bodyLimit?: number;
  /** The body is multipart, with one part named `file` of at most this many bytes. */
  uploadLimit?: number;
  /** The JSON reply. With neither this nor `download`, the reply is 204. */
  reply?: z.ZodType;
  /** The reply is a file or a page, of this media type or range. */
  download?: string;
  /** The reply is 201. */
  creates?: true;
  /** Takes an `Idempotency-Key` header. */
  idempotent?: true;
  /** The codes of its 409 replies. */
  conflicts?: readonly string[];
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Keyed by method and path, so that the app can call a route knowing only its type. */
export type RouteTable = Readonly<Record<`${Method} /${string}`, RouteSpec>>;

export const routeTable = <const Table extends RouteTable>(table: Table): Table => table;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

/** A path's parameters. One named `id` is always a UUID. */
export type ParamsOf<Key> = Record<ParamNames<Key>, string>;

export function splitRouteKey(key: string): { method: Method; path: string } {
  const [method, path] = key.split(' ') as [Method, string];
  return { method, path };
}
