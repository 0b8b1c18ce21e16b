import { database, type Membership, type Session, type User } from './database';
import { refuseRequest } from './errors';

export function isDisabled(user: User): boolean {
  return user.membership?.staffMember.status === 'disabled';
}

export function findSession(accessToken: string): Session | undefined {
  return database.sessions.get(database.sessionIdsByAccessToken.get(accessToken) ?? '');
}

export function requireSession(request: Request): Session {
  const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const session = findSession(accessToken) ?? refuseRequest('unauthenticated');
  return isDisabled(session.user) ? refuseRequest('staff_disabled') : session;
}

export function requireMember(request: Request): Membership {
  return requireSession(request).user.membership ?? refuseRequest('forbidden');
}

export function requireOwner(request: Request): Membership {
  const membership = requireMember(request);
  return membership.staffMember.role === 'owner' ? membership : refuseRequest('forbidden');
}

export function requireVoidPermission(request: Request): Membership {
  const membership = requireMember(request);
  return membership.staffMember.canVoid ? membership : refuseRequest('forbidden');
}
