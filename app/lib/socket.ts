import { create } from 'zustand';
import type { AppMessage, ServerMessage } from '@shared/api/socket';
import { SECOND_MS } from '@shared/rules/india-time';
import { socketCloses } from '@shared/rules/socket-closes';
import { renewTokens } from './api';
import { backoffMs } from './backoff';
import { setServerTime } from './clock';
import { setOnline, useOnline } from './online';
import { checkConnection } from './reachability';
import { serverAddress } from './server-address';
import { useSession } from './session-store';
import { createSignal, stopAll } from './signal';
import { onWake } from './wake';

const HEARTBEAT_MS = 15 * SECOND_MS;
const MISSED_BEATS_ALLOWED = 2;
/** After so many failures while calls still work, the network is taken to block sockets. */
const BLOCKED_AFTER_FAILURES = 3;

const messages = createSignal<ServerMessage>();

/** Events may have been lost, so whatever is shown should be fetched again. */
export const eventsMissed = createSignal();

/** Whether the socket is open and signed in. */
export const useSocketReady = create<boolean>(() => false);

let socket: WebSocket | undefined;
let failures = 0;
let missedBeats = 0;
let reconnection: ReturnType<typeof setTimeout> | undefined;
let heartbeat: ReturnType<typeof setInterval> | undefined;

/** Returns the function that stops listening. */
export function onSocket<Type extends ServerMessage['type']>(
  type: Type,
  listener: (message: Extract<ServerMessage, { type: Type }>) => void,
): () => void {
  return messages.listen((message) => {
    if (message.type === type) listener(message as Extract<ServerMessage, { type: Type }>);
  });
}

/** Returns false, and queues nothing, when the socket is down. */
export function sendOnSocket(message: AppMessage): boolean {
  const canSend =
    socket?.readyState === WebSocket.OPEN && (useSocketReady.getState() || message.type === 'auth');
  if (canSend) socket?.send(JSON.stringify(message));
  return canSend;
}

function authenticate(): void {
  const token = useSession.getState().credentials?.accessToken;
  if (token) sendOnSocket({ type: 'auth', token });
}

function disconnect(): void {
  clearTimeout(reconnection);
  clearInterval(heartbeat);
  if (socket) {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  socket = undefined;
  useSocketReady.setState(false, true);
}

function reconnectLater(): void {
  disconnect();
  reconnection = setTimeout(connect, backoffMs(failures++));
}

function beat(): void {
  if (missedBeats++ < MISSED_BEATS_ALLOWED) return void sendOnSocket({ type: 'ping' });
  reconnectLater();
  setOnline(false);
}

function receive(message: ServerMessage): void {
  missedBeats = 0;
  if (message.type === 'ready' || message.type === 'pong') setServerTime(message.now);
  if (message.type === 'ready') {
    failures = 0;
    useSocketReady.setState(true, true);
    eventsMissed.emit();
  }
  messages.emit(message);
}

async function recover(closeCode: number | undefined): Promise<void> {
  if (closeCode === socketCloses.overLimit) failures += BLOCKED_AFTER_FAILURES;
  reconnectLater();
  if (closeCode === socketCloses.unauthorised) await renewTokens().catch(() => undefined);
  else if ((await checkConnection()) && failures >= BLOCKED_AFTER_FAILURES) eventsMissed.emit();
}

function connect(): void {
  disconnect();
  const address = serverAddress();
  if (!address) return;
  missedBeats = 0;
  heartbeat = setInterval(beat, HEARTBEAT_MS);
  socket = new WebSocket(`${address.replace(/^http/, 'ws')}/ws`);
  socket.onopen = authenticate;
  socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerMessage);
  // A close always follows an error.
  socket.onerror = () => undefined;
  socket.onclose = ({ code }) => void recover(code);
}

function renewBeforeExpiry(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function schedule(): void {
    clearTimeout(timer);
    const renewAt = useSession.getState().credentials?.renewAt;
    // If this fails, the server closes the socket at expiry and `recover` tries again.
    if (renewAt) timer = setTimeout(() => void renewTokens().catch(() => undefined), renewAt - Date.now());
  }
  schedule();
  const stop = useSession.subscribe(({ credentials }, before) => {
    if (credentials === before.credentials) return;
    schedule();
    authenticate();
  });
  return stopAll(stop, () => clearTimeout(timer));
}

/** Keeps a socket open for the signed-in account, until the returned function is called. */
export function keepSocketOpen(): () => void {
  failures = 0;
  connect();
  return stopAll(
    renewBeforeExpiry(),
    // A socket that slept may look open and be dead, and a new one costs less than finding out.
    onWake(connect),
    useOnline.subscribe((online) => online && !socket && connect()),
    disconnect,
  );
}
