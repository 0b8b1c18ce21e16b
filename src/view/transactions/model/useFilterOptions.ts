import { useTranslation } from 'react-i18next';
import { useStaff } from '~/entity/staff';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import { getCurrencyName, useLanguage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { type SelectOption, TRANSACTION_TYPE_ICONS } from '~/shared/ui';

export function useFilterOptions(): Record<'type' | 'currency' | 'staffId', SelectOption[]> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { business, staffMember } = useProfile();
  const { data: staff = [staffMember] } = useStaff();

  return {
    type: TRANSACTION_TYPES.map((type) => ({
      value: type,
      label: t(`transactionTypes.${type}`),
      icon: TRANSACTION_TYPE_ICONS[type],
    })),
    currency: business.currencies.map((currency) => ({
      value: currency,
      label: currency,
      description: getCurrencyName(currency, language),
    })),
    staffId: staff
      .filter(({ displayName }) => displayName !== '')
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  };
}
