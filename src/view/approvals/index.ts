export { ApprovalAlerts } from './ui/ApprovalAlerts';
export { ApprovalsPage } from './ui/ApprovalsPage';
