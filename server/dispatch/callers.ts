import { and, desc, eq } from 'drizzle-orm';
import type { Caller } from '@shared/api/dispatch';
import type { VehicleDetails } from '@shared/api/vehicles';
import { phrases } from '@shared/phrase';
import type { Db } from '../core/database/driver';
import { found, notFound } from '../core/errors';
import { profiles } from '../profiles/tables';
import { isOpenSql, serviceRequests } from '../requests/tables';
import { vehicles } from '../vehicles/tables';

const texts = phrases({
  unknown: {
    en: 'No customer is registered with this number.',
    mr: 'या क्रमांकावर कोणताही ग्राहक नोंदलेला नाही.',
    hi: 'इस नंबर से कोई ग्राहक पंजीकृत नहीं है।',
  },
});

const MOST_VEHICLES = 100;

const { id, type, make, model, year, regNo } = vehicles;
const vehicleFields = { id, type, make, model, year, regNo };

export async function findCustomer(
  db: Db,
  by: 'id' | 'phone',
  value: string,
): Promise<Pick<Caller, 'id' | 'name' | 'phone'>> {
  const [customer] = await db
    .select({ id: profiles.id, name: profiles.name, phone: profiles.phone })
    .from(profiles)
    .where(and(eq(profiles[by], value), eq(profiles.role, 'customer')));
  if (!customer) throw notFound(texts.unknown, by === 'id' ? 'customerId' : by);
  return customer;
}

export async function findCaller(db: Db, phone: string): Promise<Caller> {
  const customer = await findCustomer(db, 'phone', phone);
  const owned = await db
    .select(vehicleFields)
    .from(vehicles)
    .where(eq(vehicles.ownerId, customer.id))
    .orderBy(desc(vehicles.seq))
    .limit(MOST_VEHICLES);
  const [open] = await db
    .select({ id: serviceRequests.id })
    .from(serviceRequests)
    .where(and(eq(serviceRequests.customerId, customer.id), isOpenSql));
  return { ...customer, vehicles: owned, openRequestId: open?.id ?? null };
}

export async function saveCallerVehicle(
  db: Db,
  ownerId: string,
  details: VehicleDetails,
  now: number,
): Promise<Caller['vehicles'][number]> {
  await findCustomer(db, 'id', ownerId);
  const [saved] = await db
    .insert(vehicles)
    .values({ ...details, ownerId, createdAt: new Date(now) })
    .onConflictDoUpdate({ target: [vehicles.ownerId, regNo], set: { ownerId } })
    .returning(vehicleFields);
  return found(saved);
}
