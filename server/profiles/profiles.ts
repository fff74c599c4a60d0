import { eq } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import { busTopic } from '../core/bus';
import type { Db } from '../core/database/driver';
import { randomCode } from '../core/random-code';
import { profiles } from './tables';

const CODE_LENGTH = 8;

/** Publish with a profile's id after changing or deleting it: tokens and sockets follow at once. */
export const profileChanged = busTopic<string>('profile-changed');

export type ProfileRow = typeof profiles.$inferSelect;

export const toProfile = ({ referredBy: _, createdAt, ...rest }: ProfileRow): Profile => ({
  ...rest,
  createdAt: createdAt.toISOString(),
});

export async function profileByPhone(db: Db, phone: string): Promise<Profile | null> {
  const [row] = await db.select().from(profiles).where(eq(profiles.phone, phone));
  return row ? toProfile(row) : null;
}

/** Gives null when the phone has a profile already. */
export async function insertProfile(
  db: Db,
  values: Omit<typeof profiles.$inferInsert, 'referralCode'>,
): Promise<Profile | null> {
  const [row] = await db
    .insert(profiles)
    .values({ ...values, referralCode: randomCode(CODE_LENGTH) })
    .onConflictDoNothing()
    .returning();
  if (row) return toProfile(row);
  return (await profileByPhone(db, values.phone)) ? null : insertProfile(db, values);
}
