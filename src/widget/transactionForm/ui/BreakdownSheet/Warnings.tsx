import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRate } from '~/entity/transaction';
import { isolateLtrText } from '~/shared/i18n';
import { Banner } from '~/shared/ui';
import type { ParsedTransaction } from '../../model/formValues';
import type { Review } from '../../model/useReview';

interface WarningsProps extends Pick<ParsedTransaction, 'fields'> {
  review: Review;
}

export function Warnings({ review, fields }: WarningsProps): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { status, distantQuote } = review;
  const quotedRate = distantQuote && isolateLtrText(formatRate({ ...fields, ...distantQuote }));

  return (
    <>
      {status !== 'ready' && <Banner variant="warning" message={t(`warnings.${status}`)} />}
      {!!quotedRate && (
        <Banner variant="warning" message={t('warnings.distantRate', { rate: quotedRate })} />
      )}
    </>
  );
}
