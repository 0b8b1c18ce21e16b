import type { ApiSchemas } from '~/shared/api';
import type { Socket, SocketHandlers } from '~/shared/device';
import { findSession, isDisabled } from './access';
import { database, type Office, type Session } from './database';

type EventType = ApiSchemas['EventType'];

const subscribers = new Map<SocketHandlers, Session>();

/** A real socket never calls a handler synchronously. A promise also works under fake timers. */
function deferCall(callback: () => void): void {
  void Promise.resolve().then(callback);
}

function sendEvent(handlers: SocketHandlers, type: EventType): void {
  const event: ApiSchemas['ServerEvent'] = { type };
  deferCall(() => handlers.onMessage(JSON.stringify(event)));
}

function closeSocket(handlers: SocketHandlers): void {
  subscribers.delete(handlers);
  deferCall(handlers.onClose);
}

function isSessionActive(session: Session): boolean {
  return database.sessions.has(session.id) && !isDisabled(session.user);
}

export function closeInactiveSockets(): void {
  for (const [handlers, session] of subscribers) {
    if (!isSessionActive(session)) closeSocket(handlers);
  }
}

export function publishEvents(office: Office, ...types: EventType[]): void {
  for (const [handlers, { user }] of subscribers) {
    if (user.membership?.office === office) types.forEach((type) => sendEvent(handlers, type));
  }
}

export function sendHeartbeat(): void {
  for (const handlers of subscribers.keys()) sendEvent(handlers, 'heartbeat');
}

export function openSocket(handlers: SocketHandlers): Socket {
  deferCall(handlers.onOpen);
  return {
    send(text) {
      const session = findSession(JSON.parse(text).accessToken);
      if (!session || !isSessionActive(session)) return closeSocket(handlers);
      subscribers.set(handlers, session);
      sendEvent(handlers, 'heartbeat');
    },
    close: () => closeSocket(handlers),
  };
}
