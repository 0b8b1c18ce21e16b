import type { AxiosInstance } from 'axios';
import type { ApiClient, ApiSchemas } from '~/shared/api';

type TokenPair = ApiSchemas['TokenPair'];

export async function logIn(
  publicApi: AxiosInstance,
  request: ApiSchemas['LoginRequest']
): Promise<TokenPair> {
  const { data } = await publicApi.post<TokenPair>('/auth/login', request);
  return data;
}

export async function acceptInvitation(
  publicApi: AxiosInstance,
  request: ApiSchemas['AcceptInviteRequest']
): Promise<TokenPair> {
  const { data } = await publicApi.post<TokenPair>('/auth/accept-invite', request);
  return data;
}

export async function requestPasswordReset(
  publicApi: AxiosInstance,
  request: ApiSchemas['PasswordResetRequest']
): Promise<void> {
  await publicApi.post('/auth/request-password-reset', request);
}

export async function resetPassword(
  publicApi: AxiosInstance,
  request: ApiSchemas['ResetPasswordRequest']
): Promise<void> {
  await publicApi.post('/auth/reset-password', request);
}

export async function changePassword(
  api: ApiClient,
  request: ApiSchemas['ChangePasswordRequest']
): Promise<void> {
  await api.post('/auth/change-password', request);
}
