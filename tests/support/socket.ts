import { WebSocket, type ClientOptions } from 'ws';
import type { ServerMessage } from '@shared/api/socket';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

const WAIT_MS = 20_000;

/** Connects and waits for `ready`. */
export async function openSocket(url: string, token: string, options?: ClientOptions) {
  const raw = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const messages: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  const send = (message: object) => raw.send(JSON.stringify(message));
  raw.on('open', () => send({ type: 'auth', token })).on('error', () => undefined);
  raw.on('message', (data) => messages.push(JSON.parse(String(data))));

  /** The first such message that no earlier call has returned. */
  const next = <Type extends ServerMessage['type']>(
    type: Type,
    matches: (message: MessageOf<Type>) => boolean = () => true,
  ) =>
    new Promise<MessageOf<Type>>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`No ${type} in ${JSON.stringify(messages)}`)), WAIT_MS);
      const look = () => {
        const found = messages.find(
          (message) => message.type === type && !taken.has(message) && matches(message as never),
        );
        if (!found) return;
        taken.add(found);
        clearTimeout(timer);
        raw.off('message', look);
        resolve(found as never);
      };
      raw.on('message', look);
      look();
    });

  const closed = new Promise<number>((resolve) => raw.on('close', resolve));
  await next('ready');
  return {
    raw,
    send,
    next,
    closed,
    close: () => raw.terminate(),
    all: <Type extends ServerMessage['type']>(type: Type) =>
      messages.filter((message) => message.type === type) as MessageOf<Type>[],
    /** Resolves once the server has read everything sent so far. */
    roundTrip: () => (send({ type: 'ping' }), next('pong')),
  };
}
