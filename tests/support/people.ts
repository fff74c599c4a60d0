import type { Tokens } from '@shared/api/auth';
import type { Profile } from '@shared/api/profiles';
import type { NewRequest } from '@shared/api/requests';
import type { Status } from '@shared/rules/status';
import type { VehicleType } from '@shared/rules/vehicle';
import { clientOf, type Client } from './client';
import { openSocket } from './socket';

export const OPERATOR_PHONE = '+919000000001';
export const PUNE = { lat: 18.5308, lng: 73.8475 };

export interface Person extends Client, Tokens {
  id: string;
  phone: string;
  profile: Profile;
  socket: () => ReturnType<typeof openSocket>;
}

let phones = 0;
export const newPhone = () => `+9181${String(++phones).padStart(8, '0')}`;

export const requestBody = (vehicleId: string, details: Partial<NewRequest> = {}) => ({
  vehicleId,
  category: 'flat_tyre' as const,
  description: 'The rear tyre is flat',
  address: 'Shivajinagar, Pune',
  ...PUNE,
  ...details,
});

/** Makes accounts and jobs through the API of any demo-mode server that has the operator. */
export function peopleOf(url: string, knownPuneId?: string) {
  const nobody = clientOf(url);

  async function signIn(phone: string, name = 'Test Customer', referralCode?: string): Promise<Person> {
    const { profile: existing, ...tokens } = await nobody.call('POST /auth/otp/verify', {
      body: { phone, code: '123456' },
    });
    const client = clientOf(url, tokens.accessToken);
    const profile = existing ?? (await client.call('POST /me', { body: { name, referralCode } }));
    return {
      ...client,
      ...tokens,
      id: profile.id,
      phone,
      profile,
      socket: () => openSocket(url, tokens.accessToken),
    };
  }

  let signingIn: Promise<Person> | undefined;
  const operator = () => (signingIn ??= signIn(OPERATOR_PHONE));

  /** A customer with one saved vehicle. `ask` submits a request in Pune. */
  async function customer({
    name,
    type = 'bike',
    regNo = 'MH12AB1234',
  }: { name?: string; type?: VehicleType; regNo?: string } = {}) {
    const person = await signIn(newPhone(), name);
    const vehicle = await person.call('POST /vehicles', {
      body: { type, make: 'Honda', model: 'Activa', year: 2021, regNo },
    });
    const ask = (details?: Partial<NewRequest>) =>
      person.call('POST /requests', { body: requestBody(vehicle.id, details) });
    return { ...person, vehicle, ask };
  }

  const puneId = async (): Promise<string> =>
    knownPuneId ?? (await (await operator()).attempt('GET /geo/address', { query: PUNE })).body.regionId;

  /** A verified mechanic in Pune, off duty. */
  async function mechanic({
    name = 'Test Mechanic',
    verified = true,
    vehicleTypes = ['bike', 'car'] as VehicleType[],
    regionId = '',
  } = {}) {
    const staff = await operator();
    const phone = newPhone();
    const { id } = await staff.call('POST /operator/mechanics', {
      body: { phone, name, vehicleTypes, regionId: regionId || (await puneId()) },
    });
    if (verified) await staff.call('PATCH /operator/mechanics/:id', { params: { id }, body: { verified } });
    return signIn(phone);
  }

  const assign = async (request: { id: string }, to: { id: string }) =>
    (await operator()).call('POST /operator/requests/:id/assign', {
      params: request,
      body: { mechanicId: to.id },
    });

  /** A new customer's request, taken as far as `status` by a new mechanic. */
  async function job(status: Exclude<Status, 'requested' | 'cancelled' | 'expired'> = 'assigned') {
    const [rider, worker] = await Promise.all([customer(), mechanic()]);
    let request = await assign(await rider.ask(), worker);
    for (const step of ['en_route', 'arrived', 'in_progress', 'completed'] as const) {
      if (request.status !== status)
        request = await worker.call('POST /requests/:id/status', { params: request, body: { status: step } });
    }
    return { customer: rider, mechanic: worker, request };
  }

  return { nobody, signIn, operator, customer, mechanic, assign, job, puneId };
}
