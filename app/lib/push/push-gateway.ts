import type { InboxItem } from '@shared/api/notifications';

export type PushMessage = Pick<InboxItem, 'id' | 'title' | 'body' | 'requestId' | 'callId'>;

/** `undecided` is a browser that has not been asked. It alerts inside the app, but not from a hidden tab. */
export type PushPermission = 'granted' | 'denied' | 'undecided';

export interface PushGateway {
  /** Asks for leave to alert the user. */
  register(): Promise<PushPermission>;
  /** Calls back once for each message that should alert the user. Returns the function that stops it. */
  onMessage(callback: (message: PushMessage) => void): () => void;
}
