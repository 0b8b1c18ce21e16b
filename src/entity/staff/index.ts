export { type AccessStatus, getAccessStatus } from './lib/getAccessStatus';
export type { StaffMember, StaffSession } from './model/staffMember';
export { useInviteStaffMember, useStaff, useUpdateStaffMember } from './model/useStaff';
export { useRevokeSession, useStaffSessions } from './model/useStaffSessions';
export { MemberIdentity } from './ui/MemberIdentity';
