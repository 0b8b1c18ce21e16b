import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportProblem } from '~/entity/spreadsheet';
import { isolateText } from '~/shared/i18n';
import { Badge, Text } from '~/shared/ui';

export function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { code, rowNumber, columnName, value, message } = problem;
  const location = [
    rowNumber && t('import.row', { row: rowNumber }),
    columnName && t('import.column', { column: isolateText(columnName) }),
  ].filter(Boolean);

  return (
    <View accessible role="row" className="mx-4 gap-1 border-b border-line py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        {location.length > 0 && (
          <Text font="strong" className="max-w-full">
            {location.join(' · ')}
          </Text>
        )}
        {!!value && value !== columnName && <Badge tone="danger" label={isolateText(value)} />}
      </View>
      {/* A code from a newer server falls back to its English message. */}
      <Text color={location.length > 0 ? 'muted' : 'foreground'}>
        {t(`problems.${code}`, { defaultValue: message })}
      </Text>
    </View>
  );
}
