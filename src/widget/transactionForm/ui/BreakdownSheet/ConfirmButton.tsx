import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/shared/ui';
import type { ReviewStatus } from '../../model/useReview';

interface ConfirmButtonProps {
  status: ReviewStatus;
  isLoading: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ConfirmButton({ status, ...buttonProps }: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation(['transactionForm', 'common']);

  switch (status) {
    // The void may be this correction's own, with its response lost. A repeat then completes it.
    case 'alreadyVoided':
    case 'ready':
      return <Button {...buttonProps} label={t('common:actions.confirm')} />;
    case 'ownerOverdraft':
      return <Button {...buttonProps} variant="danger" label={t('review.confirmOverdraft')} />;
    case 'staffOverdraft':
      return <Button {...buttonProps} variant="secondary" icon="send" label={t('approval.send')} />;
    case 'staffCorrectionOverdraft':
    case 'overLimit':
      return <Button {...buttonProps} isDisabled label={t('common:actions.confirm')} />;
  }
}
