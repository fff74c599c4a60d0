import { eq } from 'drizzle-orm';
import type { Db } from '../core/database/driver';
import { unauthorised } from '../core/errors';
import { profiles } from './tables';

/** Makes the caller's transactions take turns, and stops one whose account has just been deleted. */
export async function lockProfile(tx: Db, id: string): Promise<void> {
  const locked = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, id))
    .for('no key update');
  if (locked.length === 0) throw unauthorised();
}

/** Deleting a referrer locks them and then their friends. Whoever needs both takes this first, or would deadlock. */
export async function lockReferrerOf(tx: Db, id: string): Promise<void> {
  const referrer = tx.select({ id: profiles.referredBy }).from(profiles).where(eq(profiles.id, id));
  await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, referrer)).for('key share');
}
