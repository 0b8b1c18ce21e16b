import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayedAccount } from '~/entity/balance';
import { useIsOffline } from '~/entity/sync';
import { usePermissions } from '~/shared/session';
import { type DiscardGuardHandle, showToast } from '~/shared/ui';
import { type AccountFormValues, buildAccountPatch, buildFormValues } from '../../lib/accountForm';
import { useUpdateAccount } from '../../model/accountMutations';
import { AccountForm } from '../AccountForm';
import { ArchivedBanner } from '../ArchivedBanner';
import { RemoveAccountButton } from './RemoveAccountButton';

export function AccountEditor({ account }: { account: DisplayedAccount }): ReactElement {
  const { t } = useTranslation('accounts');
  const { isOwner } = usePermissions();
  const isOffline = useIsOffline();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const update = useUpdateAccount(account.id);
  // Read once, so that a colleague's later edit does not count as this form's change.
  const [initialValues] = useState(() => buildFormValues(account));

  const closeForm = (): void => {
    guardRef.current?.allowExit();
    router.dismissTo(`/accounts/${account.id}`);
  };

  const saveChanges = (values: AccountFormValues): void => {
    const patch = buildAccountPatch(initialValues, values);
    if (Object.keys(patch).length === 0) return closeForm();
    update.mutate(patch, {
      onSuccess: () => {
        showToast(t('form.saved'));
        closeForm();
      },
    });
  };

  const getDisabledReason = (): string | undefined => {
    if (isOffline) return t('form.needsConnection');
    return account.isPending ? t('form.needsSync') : undefined;
  };

  return (
    <AccountForm
      title={t('detail.edit')}
      accountId={account.id}
      initialValues={initialValues}
      onSubmit={saveChanges}
      submission={update}
      disabledReason={getDisabledReason()}
      guardRef={guardRef}>
      {account.archived && <ArchivedBanner accountId={account.id} />}
      {isOwner && !account.archived && !account.isPending && (
        <RemoveAccountButton
          account={account}
          isDisabled={isOffline}
          onRemoved={() => {
            guardRef.current?.allowExit();
            router.dismissTo('/');
          }}
        />
      )}
    </AccountForm>
  );
}
