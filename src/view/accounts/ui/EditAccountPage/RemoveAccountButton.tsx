import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayedAccount } from '~/entity/balance';
import { ConfirmSheet, Row, RowGroup, showToast } from '~/shared/ui';
import { hasUnsyncedChanges } from '../../lib/hasUnsyncedChanges';
import { useRemoveAccount } from '../../model/accountMutations';

interface RemoveAccountButtonProps {
  account: DisplayedAccount;
  isDisabled: boolean;
  onRemoved(): void;
}

export function RemoveAccountButton({
  account,
  isDisabled,
  onRemoved,
}: RemoveAccountButtonProps): ReactElement {
  const { t } = useTranslation('accounts');
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveAccount(account);
  const operation = account.hasTransactions ? 'archive' : 'delete';
  // The server would refuse the pending transactions of an archived account.
  const isUnsynced = hasUnsyncedChanges(account);

  const removeAccount = (): void =>
    removal.mutate(undefined, {
      onSuccess: ({ deleted }) => {
        setIsConfirming(false);
        showToast(t(deleted ? 'delete.done' : 'archive.done'));
        onRemoved();
      },
    });

  return (
    <>
      <RowGroup footnote={isUnsynced ? t('archive.needsSync') : undefined}>
        <Row
          isDestructive
          icon={account.hasTransactions ? 'archive-outline' : 'trash-outline'}
          label={t(`${operation}.action`)}
          isDisabled={isDisabled || isUnsynced}
          onPress={() => {
            removal.reset();
            setIsConfirming(true);
          }}
        />
      </RowGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`${operation}.title`)}
        message={t(`${operation}.message`)}
        confirmLabel={t(`${operation}.confirm`)}
        onConfirm={removeAccount}
        isLoading={removal.isPending}
        error={removal.error}
      />
    </>
  );
}
