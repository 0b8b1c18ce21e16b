import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '~/entity/auth';
import { useCurrencyCodes } from '~/entity/business';
import type { ApiClient } from '~/shared/api';
import { Button, QueryFallback, Screen } from '~/shared/ui';
import { SetupForm } from './SetupForm';

export function BusinessSetupPage({ api }: { api: ApiClient }): ReactElement {
  const { t } = useTranslation(['business', 'auth']);
  const signOut = useSignOut();
  const query = useCurrencyCodes(api);
  const header = {
    title: t('setup.title'),
    hasBackButton: false,
    actions: <Button variant="text" isCompact label={t('auth:signOut.action')} onPress={signOut} />,
  };

  if (query.data) return <SetupForm api={api} currencyCodes={query.data} header={header} />;
  return (
    <Screen {...header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
