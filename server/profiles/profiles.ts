import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import { busTopic } from '../core/bus';
import type { Db } from '../core/database/driver';
import { profiles } from './tables';

// No 0, O, 1, I or L: codes are read aloud and retyped.
const CODE_SIGNS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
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
  const referralCode = Array.from(
    { length: CODE_LENGTH },
    () => CODE_SIGNS[randomInt(CODE_SIGNS.length)],
  ).join('');
  const [row] = await db
    .insert(profiles)
    .values({ ...values, referralCode })
    .onConflictDoNothing()
    .returning();
  if (row) return toProfile(row);
  return (await profileByPhone(db, values.phone)) ? null : insertProfile(db, values);
}
