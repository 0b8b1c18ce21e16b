import type { ApiClient, ApiResponse } from '~/shared/api';

export async function isServerHealthy(api: ApiClient): Promise<boolean> {
  try {
    const { data } = await api.get<ApiResponse<'/health'>>('/health');
    return data.status === 'ok';
  } catch {
    return false;
  }
}
