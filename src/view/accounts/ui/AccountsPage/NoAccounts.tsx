import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '~/shared/session';
import { Button, EmptyState } from '~/shared/ui';

export function NoAccounts(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { isOwner } = usePermissions();

  return (
    <EmptyState icon="people-outline" title={t('list.empty')} message={t('list.emptyHint')}>
      <Button
        icon="add"
        label={t('common:actions.add')}
        onPress={() => router.navigate('/accounts/new')}
      />
      {isOwner && (
        <Button
          variant="text"
          label={t('list.import')}
          onPress={() => router.navigate('/import')}
        />
      )}
    </EmptyState>
  );
}
