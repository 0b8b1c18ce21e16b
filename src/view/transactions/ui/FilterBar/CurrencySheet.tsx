import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBalanceCurrencies } from '~/entity/balance';
import { getCurrencyName, useLanguage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { SelectSheet } from '~/shared/ui';

interface CurrencySheetProps {
  value: string | undefined;
  onChange(currency: string): void;
  onClose(): void;
}

/**
 * Lists the active currencies, then the deactivated ones that have transactions. Mounted only while
 * open, because finding those reads every account.
 */
export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('transactions');
  const language = useLanguage();
  const { currencies: activeCurrencies } = useProfile().business;
  const usedCurrencies = useBalanceCurrencies({ includeZero: true });
  const options = [...new Set([...activeCurrencies, ...usedCurrencies])].map((currency) => ({
    value: currency,
    label: currency,
    description: getCurrencyName(currency, language),
  }));

  return <SelectSheet isOpen title={t('filters.currency')} options={options} {...props} />;
}
