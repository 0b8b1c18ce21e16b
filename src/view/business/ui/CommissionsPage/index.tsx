import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { isolateLtrText } from '~/shared/i18n';
import { formatMoney, parseScaledDecimal } from '~/shared/money';
import { useGetExponent, useProfile } from '~/shared/session';
import { Row, RowGroup, Screen, ScrollContent, Text, TRANSACTION_TYPE_ICONS } from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';
import { CommissionSheet } from './CommissionSheet';

type TransactionType = ApiSchemas['TransactionType'];

export function CommissionsPage(): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const { defaultCommissions } = useProfile().business;
  const getExponent = useGetExponent();
  const [editedType, setEditedType] = useState<TransactionType | null>(null);

  function formatCommission(type: TransactionType): string {
    const commission = defaultCommissions.find((candidate) => candidate.type === type);
    if (!commission || commission.commissionType === 'none') {
      return t('common:commissionTypes.none');
    }

    const { commissionValue, currency } = commission;
    if (!currency) return isolateLtrText(`${commissionValue}%`);
    const exponent = getExponent(currency);
    const amountMinor = parseScaledDecimal(commissionValue, exponent) ?? 0n;
    return isolateLtrText(formatMoney(amountMinor, currency, exponent));
  }

  return (
    <Screen title={t('commissions.title')}>
      <ScrollContent>
        <OfflineNotice />
        <Text color="muted" className="mb-2">
          {t('commissions.introduction')}
        </Text>
        <RowGroup>
          {TRANSACTION_TYPES.map((type) => (
            <Row
              key={type}
              icon={TRANSACTION_TYPE_ICONS[type]}
              label={t(`common:transactionTypes.${type}`)}
              value={formatCommission(type)}
              onPress={() => setEditedType(type)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {editedType && <CommissionSheet type={editedType} onClose={() => setEditedType(null)} />}
    </Screen>
  );
}
