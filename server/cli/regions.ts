import { readFile, stat } from 'node:fs/promises';
import { Command } from 'commander';
import { boundaryTooLarge, checkRegionName, MAX_BOUNDARY_BYTES } from '@shared/rules/region';
import { audit } from '../operations/audit';
import type { ImportedRegion } from '../regions/import-region';
import { ruledArgument } from './arguments';
import { dataOption, withData, type DataFlag } from './with-data';

interface Flags extends DataFlag {
  name: string;
  active?: boolean;
  replace?: boolean;
}

function report({ name, active, areaKm2, wards, replaced, overlaps }: ImportedRegion): void {
  console.log(
    `${replaced ? 'Redrew' : 'Added'} ${name}: ${Math.round(areaKm2)} km², from ${wards} shape(s).`,
  );
  if (!active) console.log('It is switched off until an operator switches it on in the console.');
  if (overlaps.length > 0)
    console.log(`It overlaps ${overlaps.join(', ')}. To redraw one of those, give its name with --replace.`);
}

export const regionsCommand = new Command('regions').description('manage the covered regions');

regionsCommand
  .command('import <file>')
  .description('add a region from a GeoJSON or KML file')
  .requiredOption('--name <name>', 'the region’s name', ruledArgument(checkRegionName))
  .option('--active', 'switch it on at once')
  .option('--replace', 'redraw the region of that name, in place of adding one')
  .addOption(dataOption())
  .action(async (file: string, flags: Flags) => {
    if ((await stat(file)).size > MAX_BOUNDARY_BYTES) throw new Error(boundaryTooLarge.en);
    const text = await readFile(file, 'utf8');
    const { importRegion } = await import('../regions/import-region');
    await withData(flags, async (core) => {
      const region = await importRegion(core, { ...flags, text });
      await audit(core, { actorId: null, action: 'regions import', subjectId: region.name, input: region });
      report(region);
    });
  });
