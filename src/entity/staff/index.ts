export type { StaffMember } from './model/staffMember';
export { useStaff } from './model/useStaff';
