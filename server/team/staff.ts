import { and, eq, or } from 'drizzle-orm';
import type { MechanicChange } from '@shared/api/team';
import type { Role } from '@shared/rules/profile';
import { vehicleTypes as allTypes, type VehicleType } from '@shared/rules/vehicle';
import type { Core } from '../core/core';
import { refusing } from '../core/database/violations';
import { conflict, found, invalid, notFound, type Refusal } from '../core/errors';
import { mechanics } from '../mechanics/tables';
import { insertProfile, profileChanged } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import { isOpenSql, serviceRequests } from '../requests/tables';
import { teamTexts as texts } from './texts';

interface NewStaff {
  phone: string;
  name: string;
  role: Exclude<Role, 'customer'>;
  /** A mechanic needs one. */
  regionId?: string;
  vehicleTypes?: readonly VehicleType[];
}

const noRegion = (): Refusal => invalid(texts.noRegion, 'regionId');

const refuseUnknownRegion = refusing({ mechanics_region_id_regions_id_fk: noRegion });

const distinctTypes = (types: readonly VehicleType[]): VehicleType[] =>
  allTypes.filter((type) => types.includes(type));

/** Gives a new or a customer's number a staff role, and returns the profile's id. A mechanic starts unverified. */
export async function addStaff({ db, bus, clock }: Core, staff: NewStaff): Promise<string> {
  const { phone, name, role, regionId, vehicleTypes = allTypes } = staff;
  const id = await db.transaction(async (tx) => {
    await insertProfile(tx, { phone, name, role: 'customer', createdAt: new Date(clock.now()) });
    const profile = found(
      (await tx.select().from(profiles).where(eq(profiles.phone, phone)).for('update'))[0],
    );
    if (profile.role !== 'customer') throw conflict('already_staff', texts.alreadyStaff, { field: 'phone' });
    if ((await tx.$count(serviceRequests, and(eq(serviceRequests.customerId, profile.id), isOpenSql))) > 0)
      throw conflict('open_request', texts.openRequest, { field: 'phone' });

    await tx.update(profiles).set({ name, role }).where(eq(profiles.id, profile.id));
    if (role === 'mechanic') {
      if (!regionId) throw noRegion();
      const posting = { regionId, vehicleTypes: distinctTypes(vehicleTypes), verified: false };
      await tx
        .insert(mechanics)
        .values({ profileId: profile.id, ...posting })
        .onConflictDoUpdate({ target: mechanics.profileId, set: posting })
        .catch(refuseUnknownRegion);
    }
    return profile.id;
  });
  bus.publish(profileChanged, id);
  return id;
}

export async function changeMechanic(
  { db, bus }: Core,
  id: string,
  { name, vehicleTypes, ...standing }: MechanicChange,
): Promise<void> {
  await db.transaction(async (tx) => {
    // The row's lock keeps a mechanic who is being removed from ending up a verified customer.
    const [onStaff] = await tx
      .update(profiles)
      .set({ name, role: 'mechanic' })
      .where(and(eq(profiles.id, id), eq(profiles.role, 'mechanic')))
      .returning({ profileId: profiles.id });
    await tx
      .update(mechanics)
      .set({ ...found(onStaff), ...standing, vehicleTypes: vehicleTypes && distinctTypes(vehicleTypes) })
      .where(eq(mechanics.profileId, id))
      .catch(refuseUnknownRegion);
  });
  if (name) bus.publish(profileChanged, id);
}

/** Makes a member of staff a customer again. */
export async function removeStaff({ db, bus }: Core, phone: string): Promise<void> {
  const id = await db.transaction(async (tx) => {
    // Locking every operator stops the last two from being removed at once.
    const locked = await tx
      .select()
      .from(profiles)
      .where(or(eq(profiles.phone, phone), eq(profiles.role, 'operator')))
      .orderBy(profiles.id)
      .for('no key update');
    const profile = locked.find((row) => row.phone === phone);
    if (!profile || profile.role === 'customer') throw notFound(texts.notStaff, 'phone');
    if (profile.role === 'operator' && locked.length === 1)
      throw conflict('last_operator', texts.lastOperator);

    // This waits for an assignment in flight, so the count that follows sees it.
    await tx
      .update(mechanics)
      .set({ verified: false, dutyEndsAt: null })
      .where(eq(mechanics.profileId, profile.id));
    if ((await tx.$count(serviceRequests, and(eq(serviceRequests.mechanicId, profile.id), isOpenSql))) > 0)
      throw conflict('open_request', texts.holdsJobs);
    await tx.update(profiles).set({ role: 'customer' }).where(eq(profiles.id, profile.id));
    return profile.id;
  });
  bus.publish(profileChanged, id);
}
