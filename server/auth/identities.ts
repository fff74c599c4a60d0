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

export const sessionEnded = busTopic<string>('session-ended');

/** Verifies access tokens, and remembers them until the bus says that one may no longer hold. */
export function createIdentify({ db, bus }: Core, mint: TokenMint): Identify {
  const verified = new LRUCache<string, Identity>({ max: REMEMBERED_TOKENS });
  let revocations = 0;
  const findSession = db
    .select({ phone: sessions.phone, profile: profiles })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.phone, sessions.phone))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session');

  function forget(isOutdated: (identity: Identity) => boolean): void {
    revocations++;
    for (const [token, identity] of [...verified.entries()]) if (isOutdated(identity)) verified.delete(token);
  }
  bus.subscribe(sessionEnded, (id) => forget(({ sessionId }) => sessionId === id));
  bus.subscribe(profileChanged, (id) => forget(({ profile }) => profile?.id === id));
  bus.subscribe(eventsMissed, () => forget(() => true));

  return async (token) => {
    const known = verified.get(token);
    if (known && known.expiresAt > Date.now()) return known;
    const claims = await mint.readAccess(token);
    if (!claims) return undefined;
    const revocationsBefore = revocations;
    const [session] = await findSession.execute(claims);
    if (!session) return undefined;
    const identity = {
      ...claims,
      phone: session.phone,
      profile: session.profile && toProfile(session.profile),
    };
    // A revocation that arrived during the read may concern this very row.
    if (identity.profile && revocations === revocationsBefore) verified.set(token, identity);
    return identity;
  };
}
