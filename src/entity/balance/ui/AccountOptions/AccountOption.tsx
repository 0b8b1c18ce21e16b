import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLtrText } from '~/shared/i18n';
import { OptionRow } from '~/shared/ui';
import { useDisplayedAccount } from '../../model/balanceContext';

interface AccountOptionProps {
  accountId: string;
  isSelected: boolean;
  onSelect(accountId: string): void;
}

export function AccountOption({
  accountId,
  isSelected,
  onSelect,
}: AccountOptionProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  const account = useDisplayedAccount(accountId);
  if (!account) return null;

  const identifier = account.phone ?? account.idNumber;
  const details = [
    account.archived && t('archived.label'),
    identifier && isolateLtrText(identifier),
  ];
  return (
    <OptionRow
      label={account.name}
      description={details.filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={() => onSelect(accountId)}
    />
  );
}
