import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/shared/session';
import { EmptyState, QueryFallback, Screen } from '~/shared/ui';

interface RateFormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  renderForm(data: Data): ReactElement;
}

/** Renders a rate form once `query` has data and the business has two currencies. */
export function RateFormLoader<Data>({
  title,
  query,
  renderForm,
}: RateFormLoaderProps<Data>): ReactElement {
  const { t } = useTranslation('rates');
  const { currencies } = useProfile().business;

  if (currencies.length < 2) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="cash-outline"
          title={t('singleCurrency.title')}
          message={t('singleCurrency.message')}
        />
      </Screen>
    );
  }
  if (query.data !== undefined) return renderForm(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
