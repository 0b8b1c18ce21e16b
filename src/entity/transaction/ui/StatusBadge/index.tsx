import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '~/shared/ui';
import { STATUS_STYLES } from '../../lib/statusStyles';
import type { DisplayedTransaction } from '../../model/displayedTransaction';

export function StatusBadge({ status }: Pick<DisplayedTransaction, 'status'>): ReactElement | null {
  const { t } = useTranslation('transactions');
  if (status === 'saved') return null;
  const { icon, tone } = STATUS_STYLES[status];
  return <Badge label={t(`status.${status}`)} icon={icon} tone={tone} />;
}
