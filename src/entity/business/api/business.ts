import { type ApiClient, type ApiResponse, type ApiSchemas, hasErrorCode } from '~/shared/api';

export async function getCurrencyCodes(api: ApiClient): Promise<string[]> {
  const { data } = await api.get<ApiResponse<'/currencies'>>('/currencies');
  return data.items.map(({ code }) => code);
}

export type SetupOutcome = 'created' | 'already_exists';

/** "already_exists" follows a different setup: on another phone, or with a lost response. */
export async function createBusiness(
  api: ApiClient,
  business: ApiSchemas['NewBusiness']
): Promise<SetupOutcome> {
  try {
    await api.post('/business', business);
    return 'created';
  } catch (error) {
    if (hasErrorCode(error, 'forbidden')) return 'already_exists';
    throw error;
  }
}

export async function updateBusiness(
  api: ApiClient,
  patch: ApiSchemas['BusinessPatch']
): Promise<void> {
  await api.patch('/business', patch);
}
