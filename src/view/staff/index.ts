export { PhonesPage } from './ui/PhonesPage';
export { StaffMemberPage } from './ui/StaffMemberPage';
export { StaffPage } from './ui/StaffPage';
