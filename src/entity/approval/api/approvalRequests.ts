import type { ApiClient, ApiQuery, ApiSchemas } from '~/shared/api';
import type { ApprovalRequest, ApprovalRequestPage } from '../model/approvalRequest';

export async function getApprovalRequests(
  api: ApiClient,
  params: ApiQuery<'/approval-requests'>
): Promise<ApprovalRequestPage> {
  const { data } = await api.get<ApprovalRequestPage>('/approval-requests', { params });
  return data;
}

export async function findApprovalRequest(
  api: ApiClient,
  clientId: string
): Promise<ApprovalRequest | null> {
  const { items } = await getApprovalRequests(api, { clientId });
  return items[0] ?? null;
}

export async function approveRequest(api: ApiClient, id: string): Promise<void> {
  await api.post(`/approval-requests/${id}/approve`);
}

export async function declineRequest(
  api: ApiClient,
  id: string,
  request: ApiSchemas['DeclineRequest']
): Promise<void> {
  await api.post(`/approval-requests/${id}/decline`, request);
}
