import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBalanceCurrencies } from '~/entity/balance';
import { useProfile } from '~/shared/session';
import { BusinessFormScreen } from '../BusinessFormScreen';
import { CurrencyFields } from '../CurrencyFields';

export function CurrenciesPage(): ReactElement {
  const { t } = useTranslation('business');
  const { currencyExponents } = useProfile();
  const heldCodes = useBalanceCurrencies();

  return (
    <BusinessFormScreen
      title={t('currencies.title')}
      buildPatch={({ mainCurrency, currencies }) => ({ mainCurrency, currencies })}>
      <CurrencyFields codes={Object.keys(currencyExponents)} heldCodes={heldCodes} />
    </BusinessFormScreen>
  );
}
