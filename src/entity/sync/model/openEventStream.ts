import { z } from 'zod';
import type { ApiClient, ApiSchemas } from '~/shared/api';
import type { Network, Socket } from '~/shared/device';
import { calculateBackoffMs, parseJson } from '~/shared/lib';

export type EventType = ApiSchemas['EventType'];

// The server sends a heartbeat every 20 s. A dead connection often produces no close event.
const HEARTBEAT_TIMEOUT_MS = 50_000;

const eventSchema = z.object({ type: z.custom<EventType>((type) => typeof type === 'string') });

interface EventHandlers {
  /** Events may have been missed before this call. */
  onConnect(): void;
  onEvent(type: EventType): void;
  /** The connection was closed or refused, possibly because the session has ended. */
  onDisconnect(): void;
}

interface EventStream {
  /** Skips the remaining backoff delay, if any. */
  reconnectStream(): void;
  closeStream(): void;
}

/** Keeps a WebSocket to `GET /events` open until `closeStream` is called. */
export function openEventStream(
  api: ApiClient,
  network: Network,
  handlers: EventHandlers
): EventStream {
  const url = api.getUri({ url: '/events' }).replace(/^http/, 'ws');
  let status: 'waiting' | 'connecting' | 'connected' | 'closed' = 'waiting';
  let activeSocket: Socket | null = null;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = null;
    socket?.close();
  }

  function scheduleReconnect(): void {
    if (status === 'closed') return;
    handlers.onDisconnect();
    status = 'waiting';
    closeSocket();
    failureCount += 1;
    restartTimer(reconnectStream, calculateBackoffMs(failureCount));
  }

  function handleMessage(text: string): void {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    if (status === 'connecting') {
      status = 'connected';
      failureCount = 0;
      handlers.onConnect();
    }
    const event = parseJson(text, eventSchema);
    if (event) handlers.onEvent(event.type);
  }

  function openSocket(accessToken: string): void {
    if (status === 'closed') return;
    const socket: Socket = network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ accessToken })),
      onMessage: (text) => socket === activeSocket && handleMessage(text),
      onClose: () => socket === activeSocket && scheduleReconnect(),
    });
    activeSocket = socket;
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  function reconnectStream(): void {
    if (status !== 'waiting') return;
    status = 'connecting';
    api.getAccessToken().then(openSocket).catch(scheduleReconnect);
  }

  function closeStream(): void {
    status = 'closed';
    clearTimeout(timer);
    closeSocket();
  }

  reconnectStream();
  return { reconnectStream, closeStream };
}
