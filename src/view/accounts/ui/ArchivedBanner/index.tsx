import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '~/shared/session';
import { Banner, ErrorBanner, showToast } from '~/shared/ui';
import { useUpdateAccount } from '../../model/accountMutations';

export function ArchivedBanner({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const { isOwner } = usePermissions();
  const update = useUpdateAccount(accountId);

  const restoreAccount = (): void =>
    update.mutate({ archived: false }, { onSuccess: () => showToast(t('restore.done')) });

  return (
    <>
      <Banner
        variant="info"
        icon="archive"
        message={t('archived.notice')}
        action={isOwner ? { label: t('restore.action'), onPress: restoreAccount } : undefined}
      />
      <ErrorBanner error={update.error} />
    </>
  );
}
