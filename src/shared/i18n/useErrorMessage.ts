import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ApiError, type ApiErrorCode } from '~/shared/api';
import { errors } from './locales/en';

const codedErrorSchema = z.object({ code: z.string(), message: z.string().optional() });

function isKnownErrorCode(code: string): code is ApiErrorCode {
  return Object.hasOwn(errors, code);
}

/**
 * Returns a function that translates an ApiError or a `{code, message}`. A code from a newer server
 * falls back to `message`. Any other error gets a generic sentence, since its text is technical.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      const isInternalError = error instanceof Error && !(error instanceof ApiError);
      const { data } = codedErrorSchema.safeParse(error);
      if (isInternalError || !data) return t('unknown');
      return isKnownErrorCode(data.code) ? t(data.code) : data.message || t('unknown');
    },
    [t]
  );
}
