import { spawn } from 'node:child_process';
import { dirname } from 'node:path';
import { afterAll, beforeAll } from '@jest/globals';
import { outputOf } from '../../../scripts/lib/output-of';
import { peopleOf } from '../../../tests/support/people';

export { OPERATOR_PHONE, PUNE, type Person } from '../../../tests/support/people';

const TUESDAY_AT_TEN = '2027-01-12T04:30:00Z';

/** Makes accounts and jobs on the file's server, beside the app. */
export const people = () => peopleOf(process.env.EXPO_PUBLIC_API_URL!);

export const signIn = (phone: string, name?: string) => people().signIn(phone, name);

/** Runs the real server, with an empty database of its own, for the tests of one file. */
export function withServer(now = TUESDAY_AT_TEN): void {
  let stop: () => Promise<unknown>;
  beforeAll(async () => {
    const cwd = dirname(require.resolve('../../../package.json'));
    const child = spawn(process.execPath, ['--import', 'tsx', 'tests/support/serve.ts', now], { cwd });
    const output = outputOf(child);
    stop = () => (child.stdin.end(), output.exited);
    [, process.env.EXPO_PUBLIC_API_URL] = await output.waitFor(/Listening on (\S+)\n/);
  });
  afterAll(() => stop());
}
