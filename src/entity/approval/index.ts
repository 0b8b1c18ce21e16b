export { findApprovalRequest } from './api/approvalRequests';
export { approvalKeys, type ApprovalRequest } from './model/approvalRequest';
export { useApprovalHistory, usePendingApprovalRequests } from './model/useApprovalRequests';
export { useDecideRequest } from './model/useDecideRequest';
export { useUnseenOutcomes } from './model/useUnseenOutcomes';
