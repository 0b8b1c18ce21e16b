import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '~/entity/sync';
import { isolateLtrText, useErrorMessage } from '~/shared/i18n';
import { Banner } from '~/shared/ui';
import type { FormSource } from '../../model/formValues';

/** Explains why the form is prefilled. */
export function SourceBanner({ source }: { source: FormSource }): ReactElement | null {
  const { t } = useTranslation('transactionForm');
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (source.kind === 'new') return null;
  if (source.kind === 'retry') {
    const message = getErrorMessage(source.item.failure);
    return <Banner variant="info" title={t('retry.title')} message={message} />;
  }

  const { status, sequenceNumber } = source.original;
  if (status === 'voided') {
    return <Banner variant="warning" message={t('warnings.alreadyVoided')} />;
  }
  if (isOffline) return <Banner variant="warning" message={t('correction.needsConnection')} />;
  const number = isolateLtrText(`#${sequenceNumber}`);
  return <Banner variant="info" message={t('correction.notice', { number })} />;
}
