import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { busTopic, eventsMissed } from '../core/bus';
import type { Core } from '../core/core';
import type { Identity } from '../core/http/handlers';
import type { Identify } from '../core/http/route-handler';
import { profileChanged, toProfile } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import { sessions } from './tables';
import type { TokenMint } from './tokens';

const REMEMBERED_TOKENS = 50_000;
const REMEMBERED_CHANGES = 20_000;

export const sessionEnded = busTopic<string>('session-ended');

/** Verifies access tokens, and remembers them until the bus says that one may no longer hold. */
export function createIdentify({ db, bus }: Core, mint: TokenMint): Identify {
  const verified = new LRUCache<string, { identity: Identity; readAt: number }>({ max: REMEMBERED_TOKENS });
  // Changes are numbered, by session or profile, so that none has to search the tokens.
  const changedAt = new Map<string, number>();
  let changes = 0;
  let allChangedAt = 0;
  const findSession = db
    .select({ phone: sessions.phone, profile: profiles })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.phone, sessions.phone))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session');

  function outdateAll(): void {
    changedAt.clear();
    allChangedAt = ++changes;
  }
  function outdate(id: string): void {
    if (changedAt.size >= REMEMBERED_CHANGES) outdateAll();
    changedAt.set(id, ++changes);
  }
  bus.subscribe(sessionEnded, outdate);
  bus.subscribe(profileChanged, outdate);
  bus.subscribe(eventsMissed, outdateAll);

  const lastChangeTo = ({ sessionId, profile }: Identity): number =>
    Math.max(allChangedAt, changedAt.get(sessionId) ?? 0, (profile && changedAt.get(profile.id)) ?? 0);

  return async (token) => {
    const known = verified.get(token);
    if (known && known.identity.expiresAt > Date.now() && known.readAt >= lastChangeTo(known.identity))
      return known.identity;
    const claims = await mint.readAccess(token);
    if (!claims) return undefined;

    // Taken first, since a change that arrives during the read may concern this very row.
    const readAt = changes;
    const [session] = await findSession.execute(claims);
    if (!session) return undefined;
    const identity = {
      ...claims,
      phone: session.phone,
      profile: session.profile && toProfile(session.profile),
    };
    if (identity.profile) verified.set(token, { identity, readAt });
    return identity;
  };
}
