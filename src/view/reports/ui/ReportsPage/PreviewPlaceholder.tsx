import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayedAccount } from '~/entity/balance';
import { isReportEmpty, isStatementTooLong, type Report } from '~/entity/report';
import { EmptyState, QueryFallback } from '~/shared/ui';
import type { ReportOptions } from '../../lib/reportOptions';

interface PreviewPlaceholderProps {
  options: ReportOptions;
  query: UseQueryResult<Report>;
}

/** Says why the preview has no rows. */
export function PreviewPlaceholder({ options, query }: PreviewPlaceholderProps): ReactElement {
  const { t } = useTranslation('reports');
  const account = useDisplayedAccount(options.accountId);
  const { data: report, error } = query;

  if (options.type === 'statement' && !options.accountId) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('preview.noAccount')}
        message={t('preview.noAccountHint')}
      />
    );
  }
  if (options.type === 'statement' && account?.isPending) {
    return (
      <EmptyState
        icon="time-outline"
        tone="note"
        title={t('preview.pendingAccount')}
        message={t('preview.pendingAccountHint')}
      />
    );
  }
  if (isStatementTooLong(error)) {
    return (
      <EmptyState
        icon="calendar-outline"
        tone="note"
        title={t('preview.tooLong')}
        message={t('preview.tooLongHint')}
      />
    );
  }
  if (report) {
    const hint = isReportEmpty(report) ? 'emptyHint' : 'emptyCurrencyHint';
    return <EmptyState icon="receipt-outline" title={t('empty')} message={t(`preview.${hint}`)} />;
  }
  return <QueryFallback query={query} />;
}
