import { afterAll, onTestFinished } from 'vitest';
import { startServer, type ServerOptions } from './server';

export * from './client';
export * from './database';
export * from './people';
export * from './server';
export * from './socket';

/** One server for a whole file: `const server = await serverForFile()`, at its top. */
export async function serverForFile(options?: ServerOptions) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}

/** A server that closes when the present test ends. */
export async function serverForTest(options?: ServerOptions) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}
