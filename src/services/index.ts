export type { MemberServices } from './createMemberServices';
export { createServices, type Services } from './createServices';
export { MemberServicesProvider } from './MemberServicesProvider';
export { ServicesProvider } from './ServicesProvider';
