import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSearch } from '~/entity/balance';
import { isolateText } from '~/shared/i18n';
import { Button, EmptyState } from '~/shared/ui';

const DIGIT = /\p{Nd}/u;

export function NoMatches({ query }: { query: string }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const archivedCount = useAccountSearch(query, { archived: true }).length;
  const isName = !DIGIT.test(query);

  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('list.noMatches')}
      message={t('common:search.noResultsHint')}>
      {archivedCount > 0 && (
        <Button
          variant="neutral"
          label={t('archived.showMatches', { matchCount: archivedCount })}
          onPress={() => router.navigate({ pathname: '/accounts/archived', params: { query } })}
        />
      )}
      {isName && (
        <Button
          variant="secondary"
          label={t('list.addNamed', { name: isolateText(query) })}
          onPress={() => router.navigate({ pathname: '/accounts/new', params: { name: query } })}
        />
      )}
    </EmptyState>
  );
}
