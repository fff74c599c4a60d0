import { Command } from 'commander';
import { dataOption, roadsFolderOf, type DataFlag } from './with-data';

export const roadsCommand = new Command('roads').description('manage the road data behind ETAs and maps');

roadsCommand
  .command('import <file.osm.pbf>')
  .description('build the road graph and street index, in ROADS_DIR')
  .addOption(dataOption())
  .action(async (file: string, flags: DataFlag) => {
    const folder = roadsFolderOf(flags);
    const { importRoads } = await import('../routing/import-roads');
    const { streets } = await importRoads(file, folder, (step) => console.log(`${step}…`));
    console.log(`Imported ${streets} streets into ${folder}. A running server takes them up within seconds.`);
  });
