import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPreview } from '~/entity/spreadsheet';
import { Banner, Text } from '~/shared/ui';
import { IgnoredColumnsBanner } from '../IgnoredColumnsBanner';

export function ReviewNotices({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { accountCount, errorCount, errors } = preview;
  // A column of an inactive currency is ignored too, but its problem gives the right advice.
  const ignoredColumns = preview.ignoredColumns.filter(
    (name) => !errors.some(({ columnName }) => columnName === name)
  );
  const hasNothingToImport = errorCount === 0 && accountCount === 0;

  return (
    <View className="gap-3 px-4 pt-2">
      {hasNothingToImport && <Banner variant="info" message={t('import.nothingNew')} />}
      {!hasNothingToImport && ignoredColumns.length > 0 && (
        <IgnoredColumnsBanner columnNames={ignoredColumns} />
      )}
      {errorCount > 0 && (
        <Banner
          variant="error"
          title={t('import.problemCount', { count: errorCount })}
          message={t('import.problemsHint')}
        />
      )}
      {errorCount > errors.length && (
        <Text size="caption" color="muted">
          {t('import.problemsTruncated', { shown: errors.length })}
        </Text>
      )}
    </View>
  );
}
