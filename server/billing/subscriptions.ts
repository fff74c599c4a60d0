import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Purchase, Subscription } from '@shared/api/billing';
import type { Profile } from '@shared/api/profiles';
import { periodEnd, subscriptionStatus } from '@shared/rules/plan';
import type { Core } from '../core/core';
import type { Db } from '../core/database/driver';
import { conflict, found, invalid } from '../core/errors';
import type { Draft, Notifier } from '../notifications/notifier';
import { lockProfile, lockReferrerOf } from '../profiles/lock-profile';
import { rewardReferrer } from '../wallet/referrals';
import type { ReceiptVerifier } from './receipt-verifier';
import { plans, receipts, subscriptions } from './tables';
import { texts } from './texts';

export async function subscriptionOf(db: Db, userId: string, now: number): Promise<Subscription | null> {
  const [row] = await db
    .select({
      planId: plans.id,
      planName: plans.name,
      renewsAt: subscriptions.renewsAt,
      firstPaidAt: subscriptions.firstPaidAt,
    })
    .from(subscriptions)
    .innerJoin(plans, eq(plans.id, subscriptions.planId))
    .where(eq(subscriptions.userId, userId));
  if (!row) return null;
  const status = subscriptionStatus(row.renewsAt.getTime(), now);
  return { ...row, status, renewsAt: row.renewsAt.toISOString(), firstPaidAt: row.firstPaidAt.toISOString() };
}

/** True for a payment's first use, false for a replay by the same account. */
async function claimPayment(db: Db, userId: string, transactionId: string): Promise<boolean> {
  const transactionHash = hash('sha256', transactionId, 'base64url');
  const claimed = await db
    .insert(receipts)
    .values({ transactionHash, userId })
    .onConflictDoNothing()
    .returning();
  if (claimed.length > 0) return true;
  const [receipt] = await db.select().from(receipts).where(eq(receipts.transactionHash, transactionHash));
  if (receipt?.userId !== userId) throw conflict('receipt_used', texts.receiptUsed);
  return false;
}

interface Activation {
  subscription: Subscription;
  /** To announce to the referrer whose wallet this credited. */
  reward?: Draft;
}

/** Starts or renews a subscription. The receipt, the new date and any referral reward commit together. */
export async function activate(
  core: Core & { notifier: Notifier },
  store: ReceiptVerifier,
  buyer: Profile,
  purchase: Purchase,
): Promise<Activation> {
  const { db, clock } = core;
  const [plan] = await db.select().from(plans).where(eq(plans.storeProductId, purchase.storeProductId));
  if (!plan) throw invalid(texts.unknownProduct, 'storeProductId');
  const payment = await store.verify(plan.storeProductId, purchase.receipt);
  if (!payment) throw invalid(texts.badReceipt, 'receipt');

  return db.transaction(async (tx) => {
    const now = clock.now();
    await lockReferrerOf(tx, buyer.id);
    await lockProfile(tx, buyer.id);
    const before = await subscriptionOf(tx, buyer.id, now);
    if (!(await claimPayment(tx, buyer.id, payment.transactionId))) return { subscription: found(before) };

    const paidUntil = before ? Date.parse(before.renewsAt) : 0;
    // A store's receipts can arrive out of order, and an older one must not shorten the plan.
    const renewsAt = Math.max(
      paidUntil,
      payment.paidUntil ?? periodEnd(Math.max(now, paidUntil), plan.period),
    );
    const terms = { planId: plan.id, renewsAt: new Date(renewsAt) };
    await tx
      .insert(subscriptions)
      .values({ ...terms, userId: buyer.id, firstPaidAt: new Date(now) })
      .onConflictDoUpdate({ target: subscriptions.userId, set: terms });
    const subscription = found(await subscriptionOf(tx, buyer.id, now));
    return {
      subscription,
      reward: subscription.status === 'active' ? await rewardReferrer(core, tx, buyer) : undefined,
    };
  });
}
