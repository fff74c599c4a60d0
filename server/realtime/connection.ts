import type { WebSocket } from 'ws';
import { appMessage, type AppMessage, type ServerMessage } from '@shared/api/socket';
import { iso, SECOND_MS } from '@shared/rules/india-time';
import { socketCloses } from '@shared/rules/socket-closes';
import type { Sessions } from '../auth/sessions';
import type { Core } from '../core/core';
import type { Identity } from '../core/http/handlers';
import type { Hub, Peer } from './hub';

const AUTH_WITHIN_MS = 5 * SECOND_MS;
const SOCKETS_PER_ACCOUNT = 10;
const UNREAD_BYTES = 1024 * 1024;
const RATE_WINDOW_MS = 10 * SECOND_MS;
const MESSAGES_PER_WINDOW = 300;

export interface ConnectionNeeds extends Core {
  sessions: Sessions;
  hub: Hub;
}

function parse(text: string): AppMessage | undefined {
  try {
    return appMessage.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** One socket, from its first `auth` message until its token lapses. */
export class Connection {
  identity?: Identity;
  private token = '';
  private peer?: Peer;
  private leaveHub?: () => void;
  private deadline: NodeJS.Timeout;
  private checking?: Promise<void>;
  private window = { endsAt: 0, messages: 0 };

  constructor(
    private readonly socket: WebSocket,
    private readonly needs: ConnectionNeeds,
  ) {
    this.deadline = setTimeout(() => this.close(socketCloses.unauthorised), AUTH_WITHIN_MS);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => this.release());
    socket.on('message', (data: Buffer) => this.receive(data));
  }

  /** Checks the token again, after its profile changed or events were missed. */
  renew(): void {
    if (this.token) this.handle({ type: 'auth', token: this.token });
  }

  close(code: number): void {
    this.release();
    this.socket.close(code);
  }

  private release(): void {
    clearTimeout(this.deadline);
    this.leaveHub?.();
    this.peer = undefined;
  }

  private readonly send = (message: ServerMessage): void => {
    // An app that stops reading would fill the server's memory. It re-fetches when it reconnects.
    if (this.socket.bufferedAmount > UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  };

  private receive(data: Buffer): void {
    if (this.needs.config.rateLimits && this.isFlooding()) return this.close(socketCloses.overLimit);
    const message = parse(data.toString());
    // One bad GPS reading must not cost a mechanic the connection.
    if (message) this.handle(message);
    else if (!this.token) this.close(socketCloses.malformed);
  }

  private isFlooding(): boolean {
    const now = Date.now();
    if (now > this.window.endsAt) this.window = { endsAt: now + RATE_WINDOW_MS, messages: 0 };
    return ++this.window.messages > MESSAGES_PER_WINDOW;
  }

  private handle(message: AppMessage): void {
    if (this.checking) return void this.checking.then(() => this.handle(message));
    if (message.type === 'auth') {
      this.token = message.token;
      this.checking = this.authenticate()
        .catch(() => this.close(socketCloses.restarting))
        .finally(() => (this.checking = undefined));
    } else if (!this.peer) this.close(socketCloses.unauthorised);
    else if (message.type === 'ping') this.send({ type: 'pong', now: iso(this.needs.clock.now()) });
    else this.needs.hub.raise(this.peer, message);
  }

  private async authenticate(): Promise<void> {
    const { sessions, hub, clock } = this.needs;
    const identity = await sessions.identify(this.token);
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (!identity?.profile) return this.close(socketCloses.unauthorised);
    this.release();
    if (hub.peersOf(identity.profile.id).size >= SOCKETS_PER_ACCOUNT)
      return this.close(socketCloses.overLimit);
    this.identity = identity;
    this.peer = { profile: identity.profile, send: this.send };
    this.leaveHub = hub.join(this.peer);
    this.deadline = setTimeout(() => this.close(socketCloses.unauthorised), identity.expiresAt - Date.now());
    this.send({ type: 'ready', now: iso(clock.now()) });
    hub.raise(this.peer, { type: 'ready' });
  }
}
