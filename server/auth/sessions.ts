import { and, eq, gt, lt, or } from 'drizzle-orm';
import type { Tokens } from '@shared/api/auth';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { found, unauthorised } from '../core/errors';
import type { Identify } from '../core/http/route-handler';
import { createIdentify, sessionEnded } from './identities';
import { sessions } from './tables';
import { createTokenMint } from './tokens';

const IDLE_SIGN_IN_MS = 90 * DAY_MS;

export interface Sessions {
  identify: Identify;
  start: (phone: string) => Promise<Tokens>;
  refresh: (refreshToken: string) => Promise<Tokens>;
  signOut: (refreshToken: string, secondsAgo: number) => Promise<void>;
  /** `listener` runs on the instance that handled the sign-out, before it replies; not for one that a newer sign-in has overtaken. */
  onSignOut: (listener: (phone: string) => Promise<void>) => void;
}

export async function createSessions(core: Core): Promise<Sessions> {
  const { db, bus, chores, config } = core;
  const mint = await createTokenMint(config);
  const signOutListeners: ((phone: string) => Promise<void>)[] = [];

  async function end(sessionId: string, at = new Date()): Promise<void> {
    const [ended] = await db.delete(sessions).where(eq(sessions.id, sessionId)).returning();
    if (!ended) return;
    bus.publish(sessionEnded, sessionId);
    if (await db.$count(sessions, and(eq(sessions.phone, ended.phone), gt(sessions.refreshedAt, at)))) return;
    for (const listener of signOutListeners) await listener(ended.phone);
  }

  chores.every('end idle sign-ins', HOUR_MS, () =>
    db.delete(sessions).where(lt(sessions.refreshedAt, new Date(Date.now() - IDLE_SIGN_IN_MS))),
  );

  return {
    identify: createIdentify(core, mint),

    async start(phone) {
      const [session] = await db.insert(sessions).values({ phone, refreshedAt: new Date() }).returning();
      return mint.issue(found(session).id, 1);
    },

    // The token last used stays good until a successor is used, so a lost reply costs nothing.
    // Any other genuine token has been copied, and ends the sign-in.
    async refresh(refreshToken) {
      const claims = mint.readRefresh(refreshToken);
      if (!claims) throw unauthorised();
      const { sessionId, generation, nonce } = claims;
      const [session] = await db
        .update(sessions)
        .set({ generation, nonce, refreshedAt: new Date() })
        .where(
          and(
            eq(sessions.id, sessionId),
            or(eq(sessions.nonce, nonce), eq(sessions.generation, generation - 1)),
          ),
        )
        .returning({ id: sessions.id });
      if (session) return mint.issue(sessionId, generation + 1);
      await end(sessionId);
      throw unauthorised();
    },

    async signOut(refreshToken, secondsAgo) {
      const claims = mint.readRefresh(refreshToken);
      if (claims) await end(claims.sessionId, new Date(Date.now() - secondsAgo * SECOND_MS));
    },

    onSignOut: (listener) => void signOutListeners.push(listener),
  };
}
