import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '~/shared/ui';
import type { SectionProps } from './sectionProps';

/** Links to the customers, and between an original and its correction. */
export function DetailLinks({ transaction }: SectionProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { accountId, accountName, toAccountId, toAccountName } = transaction;
  const { replacedTransactionId, replacementTransactionId } = transaction;

  return (
    <RowGroup>
      {replacementTransactionId && (
        <Row
          icon="create-outline"
          label={t('detail.openReplacement')}
          onPress={() => router.push(`/transactions/${replacementTransactionId}`)}
        />
      )}
      <Row
        icon="person-outline"
        label={accountName}
        description={t(toAccountId ? 'detail.sender' : 'detail.customer')}
        onPress={() => router.push(`/accounts/${accountId}`)}
      />
      {toAccountName && (
        <Row
          icon="person-outline"
          label={toAccountName}
          description={t('detail.receiver')}
          onPress={() => router.push(`/accounts/${toAccountId}`)}
        />
      )}
      {replacedTransactionId && (
        <Row
          icon="create-outline"
          label={t('detail.openOriginal')}
          description={t('detail.correctionHint')}
          onPress={() => router.push(`/transactions/${replacedTransactionId}`)}
        />
      )}
    </RowGroup>
  );
}
