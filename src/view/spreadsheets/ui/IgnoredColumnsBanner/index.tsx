import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateText } from '~/shared/i18n';
import { Banner } from '~/shared/ui';

export function IgnoredColumnsBanner({ columnNames }: { columnNames: string[] }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const names = columnNames.map(isolateText).join(', ');

  return (
    <Banner
      variant="warning"
      title={`${t('import.ignored.title', { count: columnNames.length })}: ${names}`}
      message={t('import.ignored.hint')}
    />
  );
}
