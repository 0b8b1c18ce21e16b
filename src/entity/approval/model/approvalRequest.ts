import type { ApiResponse, ApiSchemas } from '~/shared/api';

export type ApprovalRequest = ApiSchemas['ApprovalRequest'];
export type ApprovalRequestPage = ApiResponse<'/approval-requests'>;

export const approvalKeys = {
  all: ['approval_requests'],
  pending: ['approval_requests', 'pending'],
  history: ['approval_requests', 'history'],
  getClientIdKey: (clientId: string) => ['approval_requests', 'detail', { clientId }] as const,
} as const;
