import { getBackoffDelay, type Scheduler, SYSTEM_SCHEDULER } from './backoff';
import { parseJsonObject } from './reply';

const LIVE_EVENTS = ['ready', 'dataChanged', 'entitlementChanged'] as const;
export type LiveEvent = (typeof LIVE_EVENTS)[number];

/** The server sends a heartbeat every 25 s. Android's WebSocket has no read timeout of its own. */
const IDLE_TIMEOUT_MS = 60_000;
const CLOSE_UNAUTHENTICATED = 4401;

export interface LiveOptions {
  apiUrl: string;
  token: string;
  /** `ready` follows every connection, and events may have been missed before it. */
  onEvent(event: LiveEvent): void;
  scheduler?: Scheduler;
}

/** Stays connected to /live until the session ends or the returned function is called. */
export function connectLive({
  apiUrl,
  token,
  onEvent,
  scheduler = SYSTEM_SCHEDULER,
}: LiveOptions): () => void {
  let socket: WebSocket | undefined;
  let cancelTimer: (() => void) | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = scheduler.startTimer(callback, delayMs);
  }

  function disconnect(): void {
    cancelTimer?.();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnectAfterBackoff(): void {
    disconnect();
    replaceTimer(connect, getBackoffDelay(++failureCount, scheduler));
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    replaceTimer(reconnectAfterBackoff, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) =>
      code === CLOSE_UNAUTHENTICATED ? disconnect() : reconnectAfterBackoff();
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      replaceTimer(reconnectAfterBackoff, IDLE_TIMEOUT_MS);
      const { type } = parseJsonObject(data);
      const event = LIVE_EVENTS.find((candidate) => candidate === type);
      if (event) onEvent(event);
    };
  }

  connect();
  return disconnect;
}
