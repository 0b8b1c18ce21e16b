import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { useKeyboardHeight } from '../lib/useKeyboardHeight';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so that it can show `isLoading` and `error`. */
  onConfirm(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  children?: ReactNode;
}

/** Hidden while the keyboard is open: on a small phone, two buttons leave no room for a field. */
function CancelButton(props: ComponentProps<typeof Button>): ReactElement | null {
  return useKeyboardHeight() > 0 ? null : <Button variant="neutral" {...props} />;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      isDismissible={!isLoading}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <CancelButton
            label={cancelLabel ?? t('actions.cancel')}
            isDisabled={isLoading}
            onPress={sheetProps.onClose}
          />
        </>
      }>
      {!!message && <Text color="muted">{message}</Text>}
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
