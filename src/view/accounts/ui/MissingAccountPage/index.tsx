import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '~/shared/ui';
import { FirstLoadGuard } from '../FirstLoadGuard';

export function MissingAccountPage(): ReactElement {
  const { t } = useTranslation('accounts');

  return (
    <Screen>
      <FirstLoadGuard>
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('detail.notFound')}
          message={t('detail.notFoundHint')}>
          <Button
            variant="secondary"
            label={t('detail.showAll')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </FirstLoadGuard>
    </Screen>
  );
}
