export { ApprovalBanner } from './ui/ApprovalBanner';
