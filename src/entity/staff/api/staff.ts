import type { ApiClient } from '~/shared/api';
import type { StaffMember } from '../model/staffMember';
import { getAllItems } from './getAllItems';

export function getStaff(api: ApiClient): Promise<StaffMember[]> {
  return getAllItems(api, '/staff');
}
