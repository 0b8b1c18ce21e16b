import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createEntryDescriber } from '~/entity/report';
import { getToday } from '~/shared/date';
import { useDocumentContext } from '~/shared/html';
import { useLanguage } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { ErrorBanner, List, Screen } from '~/shared/ui';
import type { PreviewRow } from '../../lib/previewRows';
import { parseReportOptions } from '../../lib/reportOptions';
import { useReportPreview } from '../../model/useReportPreview';
import { ExportPdfButton } from '../ExportPdfButton';
import { OptionFields } from '../OptionFields';
import { PreviewListRow } from '../PreviewListRow';
import { PreviewHeader } from './PreviewHeader';
import { PreviewPlaceholder } from './PreviewPlaceholder';

const getRowKind = (row: PreviewRow): string => row.kind;

/** The options are the route's parameters, so a link also changes them while the tab is mounted. */
export function ReportsPage({ isTab = true }: { isTab?: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = getToday(useProfile().business.timeZone);
  const options = parseReportOptions(useLocalSearchParams(), today);
  const { request, query, report, currencies, currency, selectCurrency, rows } =
    useReportPreview(options);
  const requestKey = JSON.stringify(request);

  const context = useDocumentContext(useLanguage());
  const describeEntry = useMemo(() => createEntryDescriber(context), [context]);
  const renderRow = useCallback(
    ({ item }: { item: PreviewRow }) => <PreviewListRow row={item} describeEntry={describeEntry} />,
    [describeEntry]
  );

  const header = (
    <View className="gap-3 px-4 pb-3">
      <OptionFields options={options} onChange={(changes) => router.setParams(changes)} />
      {report && (
        <>
          <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />
          <PreviewHeader
            report={report}
            currencies={currencies}
            currency={currency}
            onCurrencyChange={selectCurrency}
          />
        </>
      )}
    </View>
  );

  return (
    <Screen
      isTab={isTab}
      title={t('tabs.reports')}
      // The key abandons an export when the options change, so another customer's is never shared.
      footer={
        request && report && <ExportPdfButton key={requestKey} request={request} query={query} />
      }>
      <List
        data={rows}
        renderItem={renderRow}
        getItemType={getRowKind}
        ListHeaderComponent={header}
        ListEmptyComponent={<PreviewPlaceholder options={options} query={query} />}
        onRefresh={async () => request && query.refetch()}
        scrollResetKey={requestKey}
      />
    </Screen>
  );
}
