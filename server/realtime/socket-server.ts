import type { Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { MINUTE_MS } from '@shared/rules/india-time';
import { socketCloses } from '@shared/rules/socket-closes';
import { sessionEnded } from '../auth/identities';
import { eventsMissed } from '../core/bus';
import { profileChanged } from '../profiles/profiles';
import { Connection, type ConnectionNeeds } from './connection';

const FRAME_BYTES = 4096;
const GOODBYE_MS = 500;

/** Serves /ws, and returns the function that sends every app to another instance. */
export function serveSockets(server: Server, needs: ConnectionNeeds): () => void {
  const connections = new Map<WebSocket, Connection>();
  const silent = new WeakSet<WebSocket>();
  const sockets = new WebSocketServer({
    server,
    path: '/ws',
    maxPayload: FRAME_BYTES,
    clientTracking: false,
    verifyClient: (_request, answer) => answer(connections.size < needs.config.ceilings.sockets, 503),
  });

  sockets.on('connection', (socket) => {
    connections.set(socket, new Connection(socket, needs));
    socket.on('pong', () => silent.delete(socket)).on('close', () => connections.delete(socket));
  });

  // A phone that loses its signal never says goodbye.
  const dropSilent = setInterval(() => {
    for (const socket of connections.keys()) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, MINUTE_MS);

  const renew = (isConcerned: (connection: Connection) => boolean): void =>
    connections.forEach((connection) => isConcerned(connection) && connection.renew());
  // A socket whose first check is still under way has no identity yet, and may be the one concerned.
  needs.bus.subscribe(sessionEnded, (id) => renew(({ identity }) => !identity || identity.sessionId === id));
  needs.bus.subscribe(profileChanged, (id) =>
    renew(({ identity }) => !identity || identity.profile?.id === id),
  );
  needs.bus.subscribe(eventsMissed, () => renew(() => true));

  return () => {
    clearInterval(dropSilent);
    sockets.close();
    connections.forEach((connection) => connection.close(socketCloses.restarting));
    setTimeout(() => connections.forEach((_, socket) => socket.terminate()), GOODBYE_MS).unref();
  };
}
