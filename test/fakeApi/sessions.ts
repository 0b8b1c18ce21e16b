import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '~/shared/api';
import { isDisabled } from './access';
import { database, getCurrentTime, type Session, type User } from './database';
import { refuseRequest } from './errors';
import { closeInactiveSockets } from './events';

type TokenPair = ApiSchemas['TokenPair'];

function issueTokens(sessionId: string, generation: number): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  database.sessionIdsByAccessToken.set(tokens.accessToken, sessionId);
  database.refreshTokens.set(tokens.refreshToken, { sessionId, generation });
  return tokens;
}

export function revokeSessions(isRevoked: (session: Session) => boolean): void {
  for (const session of database.sessions.values()) {
    if (isRevoked(session)) database.sessions.delete(session.id);
  }
  closeInactiveSockets();
}

export function startSession(user: User, deviceName: string | null = null): TokenPair {
  if (isDisabled(user)) refuseRequest('staff_disabled');
  const id = randomUUID();
  const createdAt = getCurrentTime();
  const session = { id, user, deviceName, createdAt, lastUsedAt: createdAt, usedGeneration: 0 };
  database.sessions.set(id, session);
  return issueTokens(id, 1);
}

/** A token stays valid until one of a later generation is used. Reuse then revokes the session. */
export function refreshSession(refreshToken: string): TokenPair {
  const token = database.refreshTokens.get(refreshToken) ?? refuseRequest('unauthenticated');
  const session = database.sessions.get(token.sessionId) ?? refuseRequest('unauthenticated');
  if (isDisabled(session.user)) refuseRequest('staff_disabled');
  if (token.generation < session.usedGeneration) {
    revokeSessions(({ id }) => id === session.id);
    refuseRequest('unauthenticated');
  }
  session.usedGeneration = token.generation;
  session.lastUsedAt = getCurrentTime();
  return issueTokens(session.id, token.generation + 1);
}
