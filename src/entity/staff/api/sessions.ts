import { type ApiClient, hasErrorCode } from '~/shared/api';
import type { StaffSession } from '../model/staffMember';
import { getAllItems } from './getAllItems';

export function getSessions(api: ApiClient): Promise<StaffSession[]> {
  return getAllItems(api, '/sessions');
}

/** A session that has already ended is not an error. */
export async function revokeSession(api: ApiClient, id: string): Promise<void> {
  try {
    await api.delete(`/sessions/${id}`);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
