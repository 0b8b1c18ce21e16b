import { randomBytes } from 'node:crypto';
import { database, type OneTimeCode } from './database';
import { refuseRequest } from './errors';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function findCode(email: string): string | undefined {
  return [...database.oneTimeCodes].find(([, details]) => details.email === email)?.[0];
}

export function revokeCode(email: string): void {
  database.oneTimeCodes.delete(findCode(email) ?? '');
}

export function issueCode(details: OneTimeCode): string {
  const code = randomBytes(16).toString('hex');
  revokeCode(details.email);
  database.oneTimeCodes.set(code, details);
  return code;
}

export function redeemCode(code: string, purpose: OneTimeCode['purpose']): OneTimeCode {
  const details = database.oneTimeCodes.get(code.trim());
  if (details?.purpose !== purpose) refuseRequest('invalid_one_time_code', 'oneTimeCode');
  revokeCode(details.email);
  return details;
}
