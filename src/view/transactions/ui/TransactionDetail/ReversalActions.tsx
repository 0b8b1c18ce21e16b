import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '~/entity/sync';
import { Row, RowGroup } from '~/shared/ui';
import { VoidSheet, type VoidSheetProps } from '../VoidSheet';

export function ReversalActions({
  transaction,
}: Pick<VoidSheetProps, 'transaction'>): ReactElement {
  const { t } = useTranslation('transactions');
  const isOffline = useIsOffline();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);

  return (
    <>
      <RowGroup
        title={t('detail.mistake')}
        footnote={isOffline ? t('detail.needsConnection') : undefined}>
        <Row
          icon="create-outline"
          label={t('detail.correct')}
          description={t('detail.correctHint')}
          isDisabled={isOffline}
          onPress={() => router.push(`/transactions/new?correctId=${transaction.id}`)}
        />
        <Row
          icon="ban-outline"
          label={t('void.action')}
          description={t('void.actionHint')}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setIsVoidSheetOpen(true)}
        />
      </RowGroup>
      {isVoidSheetOpen && (
        <VoidSheet transaction={transaction} onClose={() => setIsVoidSheetOpen(false)} />
      )}
    </>
  );
}
