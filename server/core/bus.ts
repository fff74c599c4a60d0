import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Driver } from './database/driver';
import type { Log } from './log';

const CHANNEL = 'roadside';
const BATCH_MS = 15;
const RETRY_MS = 500;
const NOTIFY_BYTES = 7900;

/** A kind of event. Its payload is JSON, well under 8,000 bytes. */
export interface BusTopic<Payload> {
  name: string;
  /** Never set: it carries the payload's type. */
  payload?: Payload;
}

export const busTopic = <Payload = null>(name: string): BusTopic<Payload> => ({ name });

/** Carries events to every instance. Publish only after commit; delivery elsewhere is best effort. */
export interface Bus {
  /** This instance's subscribers run at once. Of unsent events with the same `replaces`, others get the last. */
  publish: <Payload>(topic: BusTopic<Payload>, payload: Payload, replaces?: string) => void;
  subscribe: <Payload>(topic: BusTopic<Payload>, listener: (payload: Payload) => void) => void;
  close: () => Promise<void>;
}

/** Raised on an instance that may have missed events: whatever it remembers must be read again. */
export const eventsMissed = busTopic('events-missed');

/** An instance that stops in good order has sent everything, so its going is no gap. */
const leaving = busTopic<string>('leaving');

type Envelope = [topic: string, payload: unknown];

function pack(sender: string, envelopes: Iterable<Envelope>): string[] {
  const batches: string[][] = [];
  let room = 0;
  for (const envelope of envelopes) {
    const json = JSON.stringify(envelope);
    const bytes = Buffer.byteLength(json) + 1;
    if (bytes > room) {
      batches.push([]);
      room = NOTIFY_BYTES;
    }
    batches.at(-1)?.push(json);
    room -= bytes;
  }
  return batches.map((batch) => `${sender}[${batch.join()}]`);
}

export async function openBus({ query, listen }: Driver, log: Log): Promise<Bus> {
  const sender = randomUUID();
  const listeners = new Map<string, ((payload: never) => void)[]>();
  let unsent = new Map<string | number, Envelope>();
  let sending: Promise<void> | undefined;
  let closed = false;
  let present: string[] = [];
  const left = new Set<string>();

  function deliver([topic, payload]: Envelope): void {
    for (const listener of listeners.get(topic) ?? []) {
      try {
        listener(payload as never);
      } catch (err) {
        log.error({ err, topic }, 'Subscriber failed');
      }
    }
  }

  // NOTIFY takes a database-wide lock, so it stays out of the writes themselves and goes in batches.
  async function sendBatches(): Promise<void> {
    while (unsent.size > 0) {
      await sleep(BATCH_MS);
      const payloads = pack(sender, unsent.values());
      unsent = new Map();
      await query({ text: 'select pg_notify($1, unnest($2::text[]))', values: [CHANNEL, payloads] }).catch(
        async (err: unknown) => {
          log.warn({ err }, 'Events did not reach other instances');
          if (closed) return;
          unsent.set(eventsMissed.name, [eventsMissed.name, null]);
          await sleep(RETRY_MS);
        },
      );
    }
    sending = undefined;
  }

  await listen?.({
    channel: CHANNEL,
    name: sender,
    onMessage(payload) {
      if (!payload.startsWith(sender))
        (JSON.parse(payload.slice(sender.length)) as Envelope[]).forEach(deliver);
    },
    onRecovered: () => deliver([eventsMissed.name, null]),
    // A killed instance may have committed a change and never announced it.
    onRollCall(names) {
      const killed = present.filter((name) => !names.includes(name) && !left.delete(name));
      present = names;
      if (killed.length > 0) deliver([eventsMissed.name, null]);
    },
  });

  const bus: Bus = {
    publish({ name }, payload, replaces) {
      const envelope: Envelope = [name, payload];
      if (listen) {
        unsent.set(replaces === undefined ? unsent.size : name + replaces, envelope);
        sending ??= sendBatches();
      }
      deliver(envelope);
    },
    subscribe: ({ name }, listener) => void listeners.set(name, [...(listeners.get(name) ?? []), listener]),
    async close() {
      closed = true;
      bus.publish(leaving, sender);
      await sending;
    },
  };
  bus.subscribe(leaving, (name) => left.add(name));
  return bus;
}
