import { useTranslation } from 'react-i18next';
import { useStaff } from '~/entity/staff';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import { useProfile } from '~/shared/session';
import { type SelectOption, TRANSACTION_TYPE_ICONS } from '~/shared/ui';

export function useFilterOptions(): Record<'type' | 'staffId', SelectOption[]> {
  const { t } = useTranslation();
  const { staffMember } = useProfile();
  const { data: staff = [staffMember] } = useStaff();

  return {
    type: TRANSACTION_TYPES.map((type) => ({
      value: type,
      label: t(`transactionTypes.${type}`),
      icon: TRANSACTION_TYPE_ICONS[type],
    })),
    staffId: staff
      .filter(({ displayName }) => displayName !== '')
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
  };
}
