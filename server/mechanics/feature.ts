import { eq } from 'drizzle-orm';
import type { Duty, mechanicRoutes } from '@shared/api/mechanics';
import { nextClosing } from '@shared/rules/hours';
import type { Sessions } from '../auth/sessions';
import type { Core } from '../core/core';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { regions } from '../coverage/tables';
import { profileByPhone } from '../profiles/profiles';
import type { Hub } from '../realtime/hub';
import { requireServiceOpen } from '../service/require-open';
import { tellOfMechanic } from './duty';
import { averageRating } from './rating';
import { mechanics } from './tables';

export function mechanicFeature({
  db,
  clock,
  hub,
  sessions,
}: Core & { hub: Hub; sessions: Sessions }): Handlers<typeof mechanicRoutes> {
  async function dutyOf(mechanicId: string): Promise<Duty> {
    const { verified, regionId, vehicleTypes, ratingCount, dutyEndsAt } = mechanics;
    const [row] = await db
      .select({
        verified,
        regionId,
        regionName: regions.name,
        vehicleTypes,
        rating: averageRating,
        ratingCount,
        endsAt: dutyEndsAt,
      })
      .from(mechanics)
      .innerJoin(regions, eq(regions.id, regionId))
      .where(eq(mechanics.profileId, mechanicId));
    const { endsAt, ...standing } = found(row);
    const onDuty = endsAt !== null && endsAt.getTime() > clock.now();
    return { ...standing, onDuty, dutyEndsAt: onDuty ? endsAt.toISOString() : null };
  }

  async function setDuty(mechanicId: string, dutyEndsAt: Date | null): Promise<void> {
    await db.update(mechanics).set({ dutyEndsAt }).where(eq(mechanics.profileId, mechanicId));
    tellOfMechanic(hub, mechanicId);
  }

  sessions.onSignOut(async (phone) => {
    const profile = await profileByPhone(db, phone);
    if (profile?.role === 'mechanic') await setDuty(profile.id, null);
  });

  return {
    'GET /duty': ({ caller }) => dutyOf(caller.id),

    async 'POST /duty'({ caller, body: { onDuty } }) {
      const now = clock.now();
      if (onDuty) requireServiceOpen(now);
      await setDuty(caller.id, onDuty ? new Date(nextClosing(now)) : null);
      return dutyOf(caller.id);
    },
  };
}
