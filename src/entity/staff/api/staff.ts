import type { ApiClient, ApiSchemas } from '~/shared/api';
import type { StaffMember } from '../model/staffMember';
import { getAllItems } from './getAllItems';

export function getStaff(api: ApiClient): Promise<StaffMember[]> {
  return getAllItems(api, '/staff');
}

/** Inviting the same address again replaces its invitation. */
export async function inviteStaffMember(
  api: ApiClient,
  request: ApiSchemas['NewStaffMember']
): Promise<StaffMember> {
  const { data } = await api.post<StaffMember>('/staff', request);
  return data;
}

export async function updateStaffMember(
  api: ApiClient,
  id: string,
  patch: ApiSchemas['StaffMemberPatch']
): Promise<StaffMember> {
  const { data } = await api.patch<StaffMember>(`/staff/${id}`, patch);
  return data;
}
