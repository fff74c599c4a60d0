import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expo } from './expo';
import { filesUnder, inProject } from './project';
import { whenStale } from './when-stale';

const output = 'dist/web';
const compressible = /\.(js|css|html|json|svg|ttf|ico)$/;
const compressors = { gz: promisify(gzip), br: promisify(brotliCompress) };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await Promise.all(
    Object.entries(compressors).map(async ([suffix, pack]) =>
      writeFile(`${file}.${suffix}`, await pack(bytes, { level: 9 })),
    ),
  );
}

export function buildWeb(): Promise<void> {
  const sources = [
    ...filesUnder('app', ['node_modules', 'tests', 'dist', 'android', 'ios']),
    ...filesUnder('shared'),
    'package-lock.json',
  ];
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

  return whenStale({ output, sources, settings }, async () => {
    console.log('Building the web app…');
    // Expo writes only inside its own project.
    const exported = inProject('app/.expo/web-export');
    await expo(['export', '--platform', 'web', '--output-dir', exported], { NODE_ENV: 'production' });
    await cp(exported, inProject(output), { recursive: true });
    await rm(exported, { recursive: true });
    const texts = filesUnder(output).filter((file) => compressible.test(file));
    await Promise.all(texts.map((file) => compress(inProject(file))));
  });
}
