import type { ApiClient, ApiQuery, ApiResponse, ApiSchemas } from '~/shared/api';

/** Searches the requests that the member may read, newest first, optionally of one `status`. */
export async function findApprovalRequest(
  api: ApiClient,
  clientId: string,
  status?: ApiSchemas['ApprovalStatus']
): Promise<ApiSchemas['ApprovalRequest'] | null> {
  const params: ApiQuery<'/approval-requests'> = { status };
  do {
    const { data } = await api.get<ApiResponse<'/approval-requests'>>('/approval-requests', {
      params,
    });
    const approval = data.items.find((item) => item.clientId === clientId);
    if (approval) return approval;
    params.cursor = (data.hasMore && data.nextCursor) || undefined;
  } while (params.cursor);
  return null;
}
