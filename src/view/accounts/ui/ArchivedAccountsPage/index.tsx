import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '~/shared/ui';
import { AccountList } from '../AccountList';

export function ArchivedAccountsPage({ initialQuery }: { initialQuery?: string }): ReactElement {
  const { t } = useTranslation('accounts');

  return (
    <Screen title={t('archived.title')}>
      <AccountList
        isArchived
        initialQuery={initialQuery}
        renderEmptyState={(query) => (
          <EmptyState
            icon="archive-outline"
            tone="neutral"
            title={t(query ? 'list.noMatches' : 'archived.empty')}
          />
        )}
      />
    </Screen>
  );
}
