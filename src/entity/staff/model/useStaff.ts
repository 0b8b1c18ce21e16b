import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ApiSchemas, OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { useApi } from '~/shared/session';
import { getStaff, inviteStaffMember, updateStaffMember } from '../api/staff';
import type { StaffMember } from './staffMember';

const QUERY_KEY = ['staff'];

type StaffMutation<Request> = UseMutationResult<StaffMember, Error, Request>;

/** Includes invited members, whose `displayName` is empty until they accept. */
export function useStaff(): UseQueryResult<StaffMember[]> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getStaff(api), ...OFFLINE_QUERY_OPTIONS });
}

function useStaffMutation<Request>(
  mutationFn: (request: Request) => Promise<StaffMember>
): StaffMutation<Request> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (saved) => {
      queryClient.setQueryData<StaffMember[]>(QUERY_KEY, (members) =>
        members?.map((member) => (member.id === saved.id ? saved : member))
      );
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  });
}

/** Takes an email address. The mail is written in the inviter's language. */
export function useInviteStaffMember(): StaffMutation<string> {
  const api = useApi();
  const language = useLanguage();
  return useStaffMutation((email) => inviteStaffMember(api, { email, language }));
}

export function useUpdateStaffMember(id: string): StaffMutation<ApiSchemas['StaffMemberPatch']> {
  const api = useApi();
  return useStaffMutation((patch) => updateStaffMember(api, id, patch));
}
