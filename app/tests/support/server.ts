import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { afterAll, beforeAll } from '@jest/globals';
import { peopleOf } from '../../../tests/support/people';

export { PUNE, type Person } from '../../../tests/support/people';

/** Makes accounts and jobs on the file's server, beside the app. */
export const people = () => peopleOf(process.env.EXPO_PUBLIC_API_URL!);

export const signIn = (phone: string, name?: string) => people().signIn(phone, name);

/** Runs the real server, with an empty database of its own, for the tests of one file. It is Tuesday at ten. */
export function withServer(): void {
  let lease: Socket;
  beforeAll(async () => {
    lease = connect(Number(process.env.SERVER_HOST_PORT), '127.0.0.1');
    process.env.EXPO_PUBLIC_API_URL = String(await once(lease, 'data'));
  });
  afterAll(() => void lease.end());
}
