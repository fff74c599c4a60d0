import { startServer } from './server';

// A test server as a process, for Jest, whose phone environment cannot hold one. It ends with its parent.
const server = await startServer({ now: process.argv[2] });
console.log(`Listening on ${server.url}`);
process.stdin.on('end', () => process.exit()).resume();
