import { z } from 'zod';
import type { ApiClient, ApiResponse, ApiSchemas } from '~/shared/api';
import type { KeyValueStorage } from '~/shared/device';
import { parseJson } from '~/shared/lib';

/** What the app needs to know about the signed-in member before any request succeeds. */
export interface Profile {
  staffMember: ApiSchemas['StaffMember'];
  business: ApiSchemas['Business'];
  /** Decimal places of every currency that the server knows, by ISO 4217 code. */
  currencyExponents: Record<string, number>;
}

const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

const storedSessionSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  profile: z.custom<Profile | null>((value) => typeof value === 'object'),
});

/** Resolves to null for an owner who has not set up the business yet. */
export async function fetchProfile(api: ApiClient): Promise<Profile | null> {
  const [me, currencies] = await Promise.all([
    api.get<ApiResponse<'/me'>>('/me'),
    api.get<ApiResponse<'/currencies'>>('/currencies'),
  ]);
  const currencyExponents = Object.fromEntries(
    currencies.data.items.map(({ code, exponent }) => [code, exponent])
  );
  const { staffMember, business } = me.data;
  return staffMember && business ? { staffMember, business, currencyExponents } : null;
}

/** Resolves to null if nobody is signed in. */
export async function readStoredSession(
  storage: KeyValueStorage
): Promise<{ profile: Profile | null } | null> {
  return parseJson(await storage.getItem(SESSION_KEY), storedSessionSchema);
}

export function writeStoredSession(
  storage: KeyValueStorage,
  profile: Profile | null
): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, profile }));
}

export function removeStoredSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
