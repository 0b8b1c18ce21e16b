import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '~/shared/device';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** A route file exports this as `ErrorBoundary`. It works outside `UiProvider` too. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReports } = useDevice();

  useEffect(() => {
    crashReports.reportError(error);
  }, [crashReports, error]);

  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button label={t('actions.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
