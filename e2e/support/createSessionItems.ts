import { fetchProfile, writeStoredSession } from '../../src/shared/session/profile';
import type { KeyValueStorage } from '../../src/shared/device';
import type { Member } from '../../test/server';

/** Starts a session for `member` and returns the localStorage items that the app would store. */
export async function createSessionItems(member: Member): Promise<Record<string, string>> {
  const { api, email, password } = member;
  const { data: tokens } = await api.post('/auth/login', { email, password });
  const items: Record<string, string> = { 'secure:refreshToken': tokens.refreshToken };
  const storage: Pick<KeyValueStorage, 'setItem'> = {
    async setItem(key, value) {
      items[`key-value:${key}`] = value;
    },
  };
  await writeStoredSession(storage as KeyValueStorage, await fetchProfile(api));
  return items;
}
