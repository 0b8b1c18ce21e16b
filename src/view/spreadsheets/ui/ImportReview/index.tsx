import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview } from '~/entity/spreadsheet';
import { List, SectionHeading, Text } from '~/shared/ui';
import { buildReviewRows, type ReviewRow } from '../../lib/buildReviewRows';
import { ImportAccountRow } from './ImportAccountRow';
import { ImportTotals } from './ImportTotals';
import { ProblemRow } from './ProblemRow';
import { ReviewNotices } from './ReviewNotices';

export function ImportReview({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const rows = useMemo(() => buildReviewRows(preview), [preview]);

  const renderRow = ({ item: row }: { item: ReviewRow }): ReactElement => {
    switch (row.kind) {
      case 'problem':
        return <ProblemRow problem={row.problem} />;
      case 'totals':
        return <ImportTotals preview={preview} />;
      case 'account':
        return <ImportAccountRow account={row.account} />;
      case 'sampleHeading':
        return <SectionHeading className="mt-2 px-4">{t('import.sample')}</SectionHeading>;
      case 'skippedHeading':
        return (
          <View className="mt-2 px-4">
            <SectionHeading>
              {t('import.skipped', { total: preview.skippedAccounts.length })}
            </SectionHeading>
            <Text size="caption" color="muted">
              {t('import.skippedHint')}
            </Text>
          </View>
        );
    }
  };

  return (
    <List
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      ListHeaderComponent={<ReviewNotices preview={preview} />}
    />
  );
}
