import { type ReactElement, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useErrorMessage } from '~/shared/i18n';
import { Banner } from '../Banner';
import { IsInSheetContext } from '../SheetHost';

interface ErrorBannerProps {
  /** Nothing is rendered while `error` is null or undefined. */
  error: unknown;
  onRetry?(): void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isShownInSheet = useContext(IsInSheetContext) && !!error;

  // Above the keyboard, a sheet may have room only for its focused field.
  useEffect(() => {
    if (isShownInSheet) Keyboard.dismiss();
  }, [isShownInSheet]);

  if (!error) return null;

  return (
    <Banner
      variant="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
