import type { StaffMember } from '../model/staffMember';

/** The last four describe the invitation of a member who has not accepted it. */
export type AccessStatus =
  'owner' | 'active' | 'disabled' | 'queued' | 'delayed' | 'sent' | 'expired';

export function getAccessStatus({ role, status, invitationMailStatus }: StaffMember): AccessStatus {
  if (role === 'owner') return 'owner';
  return status === 'invited' ? (invitationMailStatus ?? 'expired') : status;
}
