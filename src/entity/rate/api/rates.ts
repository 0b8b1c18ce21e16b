import type { ApiClient, ApiResponse, ApiSchemas } from '~/shared/api';
import type { PairRate, RateSnapshot } from '../model/rate';

export async function getRates(api: ApiClient): Promise<RateSnapshot> {
  const { data } = await api.get<RateSnapshot>('/rates');
  return data;
}

export async function saveRates(
  api: ApiClient,
  snapshot: ApiSchemas['NewRateSnapshot']
): Promise<RateSnapshot> {
  const { data } = await api.put<RateSnapshot>('/rates', snapshot);
  return data;
}

export async function getPairRates(api: ApiClient): Promise<PairRate[]> {
  const { data } = await api.get<ApiResponse<'/pair-rates'>>('/pair-rates');
  return data.items;
}

export async function savePairRates(
  api: ApiClient,
  request: ApiSchemas['PairRatesRequest']
): Promise<PairRate[]> {
  const { data } = await api.put<ApiResponse<'/pair-rates'>>('/pair-rates', request);
  return data.items;
}
