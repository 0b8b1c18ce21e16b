import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScrollContent } from '~/shared/ui';
import { useHomeNavigation } from '../../model/useHomeNavigation';

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation('auth');
  const { leaveScreen } = useHomeNavigation();

  return (
    <Screen hasBackButton={false}>
      <ScrollContent>
        <EmptyState
          icon="unlink-outline"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}>
          <Button label={t('notFound.action')} onPress={leaveScreen} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
