import { createServer, type AddressInfo } from 'node:net';
import { startServer } from './server';

// Jest's phone environment cannot hold a server, so this process gives each connection one of its own, for as
// long as the connection lasts. One process for the whole run loads the code and makes a blank database once.
const host = createServer(async (connection) => {
  const starting = startServer();
  connection.on('error', () => undefined);
  connection.on('close', async () => (await starting).close()).resume();
  connection.write((await starting).url);
});

host.listen(0, '127.0.0.1', () => console.log(`Listening on ${(host.address() as AddressInfo).port}`));
process.stdin.on('end', () => process.exit()).resume();
