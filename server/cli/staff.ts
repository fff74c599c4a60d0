import { Command, Option } from 'commander';
import { desc } from 'drizzle-orm';
import { checkPhone, formatPhone } from '@shared/rules/phone';
import { checkName } from '@shared/rules/profile';
import { vehicleTypes, type VehicleType } from '@shared/rules/vehicle';
import type { Core } from '../core/core';
import { seedRegions } from '../coverage/seed';
import { regions } from '../coverage/tables';
import { audit } from '../operations/audit';
import { profileByPhone } from '../profiles/profiles';
import { addStaff, removeStaff } from '../team/staff';
import { ruledArgument } from './arguments';
import { dataOption, withData, type DataFlag } from './with-data';

interface AddFlags extends DataFlag {
  phone: string;
  name: string;
  role: 'operator' | 'mechanic';
  region?: string;
  vehicleTypes: VehicleType[];
}

const phoneOption = (): Option =>
  new Option('--phone <number>', 'their mobile number')
    .argParser(ruledArgument(checkPhone))
    .makeOptionMandatory();

/** A mechanic starts unverified, so a guessed region sends nobody anywhere before an operator has looked. */
async function regionFor(core: Core, wanted?: string): Promise<{ id: string; name: string }> {
  await seedRegions(core);
  const all = await core.db
    .select({ id: regions.id, name: regions.name, active: regions.active })
    .from(regions)
    .orderBy(desc(regions.seq));
  const [region, namesake] =
    wanted === undefined
      ? [all.find(({ active }) => active) ?? all[0]]
      : all.filter(({ name }) => name.toLowerCase() === wanted.trim().toLowerCase());
  if (namesake)
    throw new Error(`Several regions are named ${namesake.name}. Rename one in the console first.`);
  if (region) return region;
  throw new Error(`--region must be one of: ${all.map(({ name }) => name).join(', ')}.`);
}

export const staffCommand = new Command('staff').description('add and remove operators and mechanics');

staffCommand
  .command('add')
  .description('give a number a staff role')
  .addOption(phoneOption())
  .requiredOption('--name <name>', 'their name', ruledArgument(checkName))
  .addOption(new Option('--role <role>').choices(['operator', 'mechanic']).makeOptionMandatory())
  .option('--region <name>', 'a mechanic’s region (default: the newest active one)')
  .addOption(
    new Option('--vehicle-types <type...>', 'what a mechanic repairs, parted by spaces')
      .choices(vehicleTypes)
      .default(vehicleTypes),
  )
  .addOption(dataOption())
  .action((flags: AddFlags) =>
    withData(flags, async (core) => {
      const { phone, name, role } = flags;
      const region = role === 'mechanic' ? await regionFor(core, flags.region) : undefined;
      const posting = region && { regionId: region.id, vehicleTypes: [...new Set(flags.vehicleTypes)] };
      const customer = await profileByPhone(core.db, phone);
      const subjectId = await addStaff(core, { phone, name, role, ...posting });
      await audit(core, { actorId: null, action: 'staff add', subjectId, input: { role, ...posting } });
      console.log(`${name} can sign in with ${formatPhone(phone)} as ${role}.`);
      if (customer)
        console.log(`That was the customer ${customer.name}. If it is the wrong number, use staff remove.`);
      if (region) console.log(`They get jobs in ${region.name} once an operator verifies them.`);
    }),
  );

staffCommand
  .command('remove')
  .description('take a staff role away; the account stays, as a customer’s')
  .addOption(phoneOption())
  .addOption(dataOption())
  .action((flags: DataFlag & { phone: string }) =>
    withData(flags, async (core) => {
      const profile = await profileByPhone(core.db, flags.phone);
      await removeStaff(core, flags.phone);
      await audit(core, {
        actorId: null,
        action: 'staff remove',
        subjectId: profile?.id ?? null,
        input: profile,
      });
      console.log(`${formatPhone(flags.phone)} is no longer staff.`);
    }),
  );
