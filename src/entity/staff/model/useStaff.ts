import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getStaff } from '../api/staff';
import type { StaffMember } from './staffMember';

const QUERY_KEY = ['staff'];

/** Includes invited members, whose `displayName` is empty until they accept. */
export function useStaff(): UseQueryResult<StaffMember[]> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getStaff(api), ...OFFLINE_QUERY_OPTIONS });
}
