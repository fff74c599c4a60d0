import type { Profile } from '@shared/api/profiles';
import type { AppMessage, ServerMessage } from '@shared/api/socket';
import { busTopic } from '../core/bus';
import type { Core } from '../core/core';

/** An open, signed-in socket. */
export interface Peer {
  readonly profile: Profile;
  send: (message: ServerMessage) => void;
}

/** `ready` is raised each time that a socket is told so. */
type PeerEvent = Extract<AppMessage, { type: 'ack' | 'position' }> | { type: 'ready' };
type Listener<Event> = (peer: Peer, event: Event) => Promise<unknown> | void;

/** A profile's id, `operators` or `everyone`. */
export type Audience = string;

export interface Hub {
  /** Sends to an audience's sockets on every instance. */
  tell: (audience: Audience, message: ServerMessage) => void;
  /** An audience's sockets on this instance, for events that every instance hears anyway. */
  peersOf: (audience: Audience) => ReadonlySet<Peer>;
  on: <Type extends PeerEvent['type']>(
    type: Type,
    listener: Listener<Extract<PeerEvent, { type: Type }>>,
  ) => void;
  raise: (peer: Peer, event: PeerEvent) => void;
  /** Returns the function that takes the socket out again. */
  join: (peer: Peer) => () => void;
}

export const audiences = { operators: 'operators', everyone: 'everyone' } as const;

const told = busTopic<[Audience, ServerMessage]>('told');
const NOBODY: ReadonlySet<Peer> = new Set();

export function createHub({ bus, chores }: Core): Hub {
  const peers = new Map<Audience, Set<Peer>>();
  const listeners: Record<PeerEvent['type'], Listener<never>[]> = { ack: [], position: [], ready: [] };
  const peersOf = (audience: Audience): ReadonlySet<Peer> => peers.get(audience) ?? NOBODY;

  bus.subscribe(told, ([audience, message]) => peersOf(audience).forEach((peer) => peer.send(message)));

  return {
    tell: (audience, message) => bus.publish(told, [audience, message]),
    peersOf,
    on: (type, listener) => void listeners[type].push(listener),
    raise(peer, event) {
      for (const listener of listeners[event.type]) {
        const work = listener(peer, event as never);
        if (work) chores.inBackground(event.type, work);
      }
    },
    join(peer) {
      const { id, role } = peer.profile;
      const joined = [id, audiences.everyone, ...(role === 'operator' ? [audiences.operators] : [])];
      for (const audience of joined) peers.set(audience, (peers.get(audience) ?? new Set<Peer>()).add(peer));
      return () => {
        for (const audience of joined)
          if (peers.get(audience)?.delete(peer) && peersOf(audience).size === 0) peers.delete(audience);
      };
    },
  };
}
