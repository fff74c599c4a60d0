import { execFile, execFileSync, spawn } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';
import { outputOf } from './output-of';
import { isRoot, locate, postgres } from './tools';

export interface ThrowawayPostgres {
  /** A superuser's URL, for the `postgres` database. */
  url: string;
  /** Ends it with no checkpoint, as a crash would. */
  kill(): Promise<void>;
  /** Kills it if it runs, and starts it on the same data and port. */
  restart(): Promise<void>;
  /** Ends it and deletes its data. */
  stop(): Promise<void>;
}

const withoutDurability = { fsync: 'off', synchronous_commit: 'off', full_page_writes: 'off' };

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } {
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL of its own on loopback. Only a durable one keeps every commit through `kill`. */
export async function startPostgres({ durable = false } = {}): Promise<ThrowawayPostgres> {
  const programs = locate(postgres);
  const folder = await mkdtemp(join(tmpdir(), 'roadside-postgres-'));
  const user = isRoot ? unprivilegedUser() : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C', PGDATA: folder } };

  const initFlags = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'];
  await promisify(execFile)(join(programs, 'initdb'), initFlags, options);

  const port = await freePort();
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...(durable ? { shared_buffers: '512MB' } : withoutDurability),
  };
  const flags = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);

  async function launch(): Promise<() => Promise<unknown>> {
    const child = spawn(join(programs, 'postgres'), flags, options);
    const output = outputOf(child);
    const quit = (): boolean => child.kill('SIGQUIT');
    process.once('exit', quit);
    await output.waitFor(/ready to accept connections/);
    return () => {
      process.off('exit', quit);
      quit();
      return output.exited;
    };
  }

  let end = await launch();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async kill() {
      await end();
    },
    async restart() {
      await end();
      end = await launch();
    },
    async stop() {
      await end();
      await rm(folder, { recursive: true });
    },
  };
}
