import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type GetAccountStatus, useGetAccountStatus } from '~/entity/balance';
import { TEXT_LIMITS } from '~/shared/api';
import { type GetExponent, useGetExponent, useProfile } from '~/shared/session';
import { type FieldIssue, parseFormValues } from '../lib/parseFormValues';
import type { FormValues } from './formValues';

const NAMESPACES = ['transactionForm', 'errors', 'common'] as const;

interface SchemaOptions {
  t: TFunction<typeof NAMESPACES>;
  isCorrection: boolean;
  currencies: readonly string[];
  getAccountStatus: GetAccountStatus;
  getExponent: GetExponent;
}

function translateIssue(issue: FieldIssue, t: SchemaOptions['t']): string {
  if (issue.code === 'required') return t('common:validation.required');
  if (issue.code === 'thousands_separator') return t('validation.thousandsSeparator');
  if (issue.code !== 'too_many_decimals') return t(`errors:${issue.code}`);
  const max = issue.maxDecimalCount;
  return max === 0 ? t('validation.noDecimals') : t('validation.tooManyDecimals', { max });
}

function findSelectionErrors(
  { type, accountId, toAccountId, currency, toCurrency }: FormValues,
  { t, currencies, getAccountStatus }: SchemaOptions
): Partial<Record<keyof FormValues, string>> {
  const accountErrors = {
    active: undefined,
    archived: t('errors:account_archived'),
    missing: t('validation.accountRequired'),
  };
  const findCurrencyError = (code: string): string | undefined =>
    code && !currencies.includes(code) ? t('errors:currency_inactive') : undefined;
  const isSameAccount = toAccountId !== '' && toAccountId === accountId;

  return {
    accountId: accountErrors[getAccountStatus(accountId)],
    currency: findCurrencyError(currency),
    ...(type === 'exchange' && { toCurrency: findCurrencyError(toCurrency) }),
    ...(type === 'transfer' && {
      toAccountId: isSameAccount
        ? t('errors:same_account')
        : accountErrors[getAccountStatus(toAccountId)],
    }),
  };
}

function createFormSchema(options: SchemaOptions): z.ZodType {
  const textSchema = z.looseObject({
    memo: z.string().max(TEXT_LIMITS.memo),
    reason: z
      .string()
      .max(TEXT_LIMITS.reason)
      .refine(
        (reason) => !options.isCorrection || reason.trim() !== '',
        options.t('correction.reasonRequired')
      ),
  });

  const transactionSchema = z.custom<FormValues>().superRefine((values, context) => {
    for (const [field, message] of Object.entries(findSelectionErrors(values, options))) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    const result = parseFormValues(values, options.getExponent);
    for (const issue of 'issues' in result ? result.issues : []) {
      const message = translateIssue(issue, options.t);
      context.addIssue({ code: 'custom', path: [issue.field], message });
    }
  });
  return transactionSchema.and(textSchema);
}

export function useFormSchema(isCorrection: boolean): z.ZodType {
  const { t } = useTranslation(NAMESPACES);
  const { currencies } = useProfile().business;
  const getAccountStatus = useGetAccountStatus();
  const getExponent = useGetExponent();
  return useMemo(
    () => createFormSchema({ t, isCorrection, currencies, getAccountStatus, getExponent }),
    [t, isCorrection, currencies, getAccountStatus, getExponent]
  );
}
