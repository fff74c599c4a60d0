import { availableParallelism } from 'node:os';
import concurrently, { type CloseEvent } from 'concurrently';
import { buildServer } from './lib/build-server';
import { inProject } from './lib/project';
import { fonts, installMissing, postgres, remedyFor, testBrowser, type Tool } from './lib/tools';

const projectsNeeding = new Map([
  [postgres, ['api-postgres', 'system', 'browser']],
  ...[testBrowser, ...fonts].map((tool): [Tool, string[]] => [tool, ['browser']]),
]);

const missing = installMissing([...projectsNeeding.keys()]);
const skipped = [...new Set(missing.flatMap((tool) => projectsNeeding.get(tool) ?? []))];
const projects = ['rules', 'api-pglite', 'api-postgres', 'system', 'browser'].filter(
  (name) => !skipped.includes(name),
);
const remedies = missing.map((tool) => `${tool.name} was not found: ${remedyFor(tool)}.`).join('\n');

if (missing.length > 0 && process.env.CI === 'true') {
  console.error(`${remedies}\nWith CI=true nothing may be skipped.`);
  process.exit(1);
}

// Vitest is by far the longest, so it starts first and the others take turns beside it.
const checks = [
  { name: 'vitest', command: `vitest run ${projects.map((name) => `--project=${name}`).join(' ')}` },
  { name: 'format', command: 'prettier --check --cache --log-level warn .' },
  { name: 'server types', command: 'tsc' },
  { name: 'app types', command: 'tsc -p app' },
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'phone bundles', command: 'tsx scripts/export-phones.ts' },
  { name: 'jest', command: 'jest', cwd: inProject('app') },
];

await buildServer();
const results = await concurrently(checks, {
  cwd: inProject(),
  maxProcesses: Math.max(2, Math.floor(availableParallelism() / 2)),
  prefix: 'name',
}).result.catch((failures: CloseEvent[]) => failures);

console.log();
for (const { command, exitCode, timings } of results) {
  const seconds = `${Math.round(timings.durationSeconds)} s`;
  console.log(`${exitCode === 0 ? 'passed' : 'FAILED'}  ${command.name.padEnd(14)}${seconds.padStart(6)}`);
}
if (missing.length > 0) console.log(`SKIPPED ${skipped.join(', ')}\n${remedies}`);
process.exitCode = results.every(({ exitCode }) => exitCode === 0) ? 0 : 1;
