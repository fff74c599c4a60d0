import { z } from 'zod';
import type { EtaSource } from '../rules/geo';
import type { Status } from '../rules/status';
import { id, instant, point } from './fields';
import type { Position } from './requests';

export const appMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('ack'), id }),
  point.extend({ type: z.literal('position'), accuracyM: z.number().min(0).nullish(), at: instant }),
]);
export type AppMessage = z.output<typeof appMessage>;

/** What a `changed` message asks an app to fetch again. */
export type Topic =
  'me' | 'vehicles' | 'duty' | 'inbox' | 'calls' | 'regions' | 'team' | 'plans' | 'wallet' | 'assistant';

export type ServerMessage =
  /** Follows each `auth`, and is repeated when events may have been lost. Fetch everything again. */
  | { type: 'ready'; now: string }
  | { type: 'pong'; now: string }
  /** Sent to customer and mechanic on every change to a request, also one that keeps the status. */
  | {
      type: 'request.status';
      requestId: string;
      status: Status;
      etaMin: number | null;
      at: string;
      version: number;
    }
  | ({ type: 'mechanic.position'; requestId: string; etaMin: number; etaSource: EtaSource } & Position)
  | {
      type: 'notification';
      id: string;
      title: string;
      body: string;
      requestId: string | null;
      callId: string | null;
    }
  | { type: 'changed'; topic: Topic }
  /** To operators, coalesced: some request has changed. */
  | { type: 'queue.changed' }
  /** To operators, every few seconds: the mechanics who have moved. */
  | { type: 'mechanics.moved'; items: ({ mechanicId: string } & Position)[] };
