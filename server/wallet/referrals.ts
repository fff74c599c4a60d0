import { and, count, eq, not, sql } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import type { RouteReply } from '@shared/api/routes';
import { REFERRAL_REWARD_PAISE } from '@shared/rules/plan';
import type { Core } from '../core/core';
import type { Db } from '../core/database/driver';
import { found } from '../core/errors';
import { keyedHash } from '../core/keyed-hash';
import { insertDrafts, type Draft, type Notifier } from '../notifications/notifier';
import { referrals } from '../profiles/tables';
import { rewardedPhones, walletTransactions } from './tables';

/** Pays whoever referred a new subscriber, once for each phone number, and gives the notice of it. */
export async function rewardReferrer(
  { config, clock, notifier }: Core & { notifier: Notifier },
  tx: Db,
  referee: Profile,
): Promise<Draft | undefined> {
  const [referral] = await tx
    .select({ id: referrals.id, referrerId: referrals.referrerId })
    .from(referrals)
    .where(and(eq(referrals.refereeId, referee.id), not(referrals.rewarded)));
  if (!referral) return undefined;

  const phoneHash = keyedHash(config.secret, 'referral', referee.phone);
  const firstTime = await tx.insert(rewardedPhones).values({ phoneHash }).onConflictDoNothing().returning();
  if (firstTime.length === 0) return undefined;

  await tx.update(referrals).set({ rewarded: true }).where(eq(referrals.id, referral.id));
  await tx
    .insert(walletTransactions)
    .values({
      userId: referral.referrerId,
      amountPaise: REFERRAL_REWARD_PAISE,
      kind: 'referral_reward',
      refId: referral.id,
      createdAt: new Date(clock.now()),
    })
    .onConflictDoNothing({ target: walletTransactions.refId });
  const notice = notifier.draft({ userId: referral.referrerId, kind: 'referral_reward' });
  await tx.execute(insertDrafts(JSON.stringify([notice])));
  return notice;
}

export async function referralFigures(db: Db, referrerId: string): Promise<RouteReply<'GET /referrals'>> {
  const [figures] = await db
    .select({
      count: count(),
      rewardedCount: count(walletTransactions.id),
      earnedPaise: sql`coalesce(sum(${walletTransactions.amountPaise}), 0)`.mapWith(Number),
    })
    .from(referrals)
    .leftJoin(walletTransactions, eq(walletTransactions.refId, referrals.id))
    .where(eq(referrals.referrerId, referrerId));
  return found(figures);
}
