import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiSchemas } from '~/shared/api';
import { useDevice } from '~/shared/device';
import { useLanguage } from '~/shared/i18n';
import { useApi, useSession } from '~/shared/session';
import {
  acceptInvitation,
  changePassword,
  logIn,
  requestPasswordReset,
  resetPassword,
} from '../api/auth';

type AuthMutation<Request> = UseMutationResult<void, Error, Request>;

export function useSignIn(): AuthMutation<ApiSchemas['LoginRequest']> {
  const { publicApi, startSession } = useSession();
  const { deviceName } = useDevice().appInfo;
  return useMutation({
    mutationFn: (request) => logIn(publicApi, { ...request, deviceName }).then(startSession),
  });
}

export function useAcceptInvitation(): AuthMutation<ApiSchemas['AcceptInviteRequest']> {
  const { publicApi, startSession } = useSession();
  const { deviceName } = useDevice().appInfo;
  return useMutation({
    mutationFn: (request) =>
      acceptInvitation(publicApi, { ...request, deviceName }).then(startSession),
  });
}

export function useRequestPasswordReset(): AuthMutation<ApiSchemas['PasswordResetRequest']> {
  const { publicApi } = useSession();
  const language = useLanguage();
  return useMutation({
    mutationFn: (request) => requestPasswordReset(publicApi, { ...request, language }),
  });
}

export function useResetPassword(): AuthMutation<ApiSchemas['ResetPasswordRequest']> {
  const { publicApi } = useSession();
  return useMutation({ mutationFn: (request) => resetPassword(publicApi, request) });
}

export function useChangePassword(): AuthMutation<ApiSchemas['ChangePasswordRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (request) => changePassword(api, request) });
}

/** The user is signed out even if removing stored data fails, so that error is only reported. */
export function useSignOut(): () => void {
  const { endSession } = useSession();
  const { crashReports } = useDevice();
  return () => void endSession().catch(crashReports.reportError);
}
