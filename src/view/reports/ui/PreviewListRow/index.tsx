import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DescribeEntry } from '~/entity/report';
import { formatDate } from '~/shared/date';
import { useLanguage } from '~/shared/i18n';
import { SectionHeading } from '~/shared/ui';
import type { PreviewRow } from '../../lib/previewRows';
import { ActivityCard } from '../ActivityCard';
import { EntryRow } from '../EntryRow';

interface PreviewListRowProps {
  row: PreviewRow;
  describeEntry: DescribeEntry;
}

export function PreviewListRow({ row, describeEntry }: PreviewListRowProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();

  if (row.kind === 'entry') {
    return <EntryRow entry={row.entry} currency={row.currency} describeEntry={describeEntry} />;
  }
  if (row.kind === 'heading') {
    return <SectionHeading className="px-4 pb-2">{t(`summary.${row.section}`)}</SectionHeading>;
  }
  return (
    <View className="px-4 pb-3">
      <ActivityCard
        title={row.kind === 'day' ? formatDate(row.date, language) : row.name}
        activity={row.activity}
      />
    </View>
  );
}
