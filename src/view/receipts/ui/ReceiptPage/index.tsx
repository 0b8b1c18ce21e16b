import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayedTransaction } from '~/entity/sync';
import type { DisplayedTransaction } from '~/entity/transaction';
import { useDocumentContext } from '~/shared/html';
import { LANGUAGE_OPTIONS } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { QueryFallback, Screen, ScrollContent, SegmentedControl } from '~/shared/ui';
import { buildReceipt } from '../../lib/buildReceipt';
import { useReceiptLanguage } from '../../model/useReceiptLanguage';
import { ReceiptCard } from '../ReceiptCard';
import { ShareButtons } from '../ShareButtons';

function LoadedReceiptPage({ transaction }: { transaction: DisplayedTransaction }): ReactElement {
  const { t } = useTranslation('receipts');
  const { business } = useProfile();
  const [language, changeLanguage] = useReceiptLanguage(transaction.accountId);
  const receipt = buildReceipt(transaction, business.name, useDocumentContext(language));

  return (
    <Screen title={t('title')} footer={<ShareButtons receipt={receipt} />}>
      <ScrollContent>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
        <ReceiptCard receipt={receipt} />
      </ScrollContent>
    </Screen>
  );
}

export function ReceiptPage({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('receipts');
  const query = useDisplayedTransaction(clientId);
  if (query.data) return <LoadedReceiptPage transaction={query.data} />;

  return (
    <Screen title={t('title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
