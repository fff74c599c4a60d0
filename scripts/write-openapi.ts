import { writeFile } from 'node:fs/promises';
import { openApiDocument } from '../server/operations/openapi';
import { inProject } from './lib/project';

await writeFile(inProject('docs/openapi.json'), `${JSON.stringify(openApiDocument(), null, 2)}\n`);
