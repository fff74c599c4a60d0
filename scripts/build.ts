import { buildServer } from './lib/build-server';
import { buildWeb } from './lib/build-web';

const only = process.argv[2];

if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
