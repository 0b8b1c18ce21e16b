import { requireOwner, requireSession } from '../access';
import { database } from '../database';
import { refuseRequest } from '../errors';
import { http } from '../http';
import { paginateItems } from '../paginate';
import { revokeSessions } from '../sessions';

export const sessionHandlers = [
  http.get('/sessions', ({ request, query, response }) => {
    const { office } = requireOwner(request);
    const currentSession = requireSession(request);
    const sessions = [...database.sessions.values()].reverse().flatMap((session) => {
      const { id, deviceName, createdAt, lastUsedAt, user } = session;
      if (user.membership?.office !== office) return [];
      const { id: staffId, displayName } = user.membership.staffMember;
      const isCurrent = session === currentSession;
      return { id, staffId, displayName, deviceName, createdAt, lastUsedAt, isCurrent };
    });
    return response(200).json(paginateItems(sessions, query));
  }),

  http.delete('/sessions/{id}', ({ request, params, response }) => {
    const { office } = requireOwner(request);
    const session = database.sessions.get(params.id);
    if (session?.user.membership?.office !== office) refuseRequest('not_found');
    revokeSessions(({ id }) => id === params.id);
    return response(204).empty();
  }),
];
