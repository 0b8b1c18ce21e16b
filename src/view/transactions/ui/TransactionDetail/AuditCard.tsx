import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '~/shared/date';
import { isolateLtrText } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Card, DetailRow } from '~/shared/ui';
import type { SectionProps } from './sectionProps';

export function AuditCard({ transaction }: SectionProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const { sequenceNumber, createdAt, postingDate, receivedDate } = transaction;

  const fields = [
    ['memo', transaction.memo],
    ['number', sequenceNumber && isolateLtrText(`#${sequenceNumber}`)],
    ['time', formatDateTime(transaction.occurredAt)],
    ['received', receivedDate !== postingDate && createdAt && formatDateTime(createdAt)],
    ['author', transaction.createdByName],
    ['approver', transaction.approvedByName],
  ] as const;

  return (
    <Card>
      {fields.map(
        ([name, value]) =>
          !!value && (
            <DetailRow key={name} label={t(`detail.${name}`)}>
              {value}
            </DetailRow>
          )
      )}
    </Card>
  );
}
