export type { ApprovalRequest } from './model/approvalRequest';
export { useApprovalHistory, usePendingApprovalRequests } from './model/useApprovalRequests';
