import { randomUUID } from 'node:crypto';
import { requireSession } from '../access';
import { database } from '../database';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { issueCode, normalizeEmail, redeemCode } from '../oneTimeCodes';
import { refreshSession, revokeSessions, startSession } from '../sessions';

function checkPasswordLength(password: string, field: string): void {
  if (password.length < 12 || password.length > 128) refuseRequest('invalid_request', field);
}

export const authHandlers = [
  http.post('/auth/login', async ({ request, response }) => {
    const { email, password, deviceName } = await request.json();
    const user = database.usersByEmail.get(normalizeEmail(email));
    if (!user || user.password !== password) refuseRequest('invalid_credentials');
    return response(200).json(startSession(user, deviceName));
  }),

  http.post('/auth/refresh', async ({ request, response }) => {
    const { refreshToken } = await request.json();
    return response(200).json(refreshSession(refreshToken));
  }),

  http.post('/auth/logout', async ({ request, response }) => {
    const { refreshToken } = await request.json();
    revokeSessions(({ id }) => id === database.refreshTokens.get(refreshToken)?.sessionId);
    return response(204).empty();
  }),

  http.post('/auth/accept-invite', async ({ request, response }) => {
    const { oneTimeCode, displayName, password, deviceName } = await request.json();
    checkPasswordLength(password, 'password');
    const { email, membership = null } = redeemCode(oneTimeCode, 'invitation');
    if (database.usersByEmail.has(email)) refuseRequest('email_in_use');

    const user = { id: randomUUID(), email, password, displayName, membership };
    database.usersByEmail.set(email, user);
    if (membership) {
      const { staffMember, office } = membership;
      staffMember.authSubject = user.id;
      staffMember.displayName = displayName;
      staffMember.status = 'active';
      staffMember.invitationMailStatus = null;
      publishEvents(office, 'staff');
    }
    return response(200).json(startSession(user, deviceName));
  }),

  http.post('/auth/request-password-reset', async ({ request, response }) => {
    const email = normalizeEmail((await request.json()).email);
    if (database.usersByEmail.has(email)) issueCode({ purpose: 'password_reset', email });
    return response(204).empty();
  }),

  http.post('/auth/reset-password', async ({ request, response }) => {
    const { oneTimeCode, password } = await request.json();
    checkPasswordLength(password, 'password');
    const { email } = redeemCode(oneTimeCode, 'password_reset');
    const user = database.usersByEmail.get(email) ?? refuseRequest('invalid_one_time_code');
    user.password = password;
    revokeSessions((session) => session.user === user);
    return response(204).empty();
  }),

  http.post('/auth/change-password', async ({ request, response }) => {
    const { id, user } = requireSession(request);
    const { currentPassword, newPassword } = await request.json();
    checkPasswordLength(newPassword, 'newPassword');
    if (currentPassword !== user.password) refuseRequest('invalid_credentials', 'currentPassword');
    user.password = newPassword;
    revokeSessions((session) => session.user === user && session.id !== id);
    return response(204).empty();
  }),
];
