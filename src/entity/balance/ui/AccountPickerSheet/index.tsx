import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControlProps } from '~/shared/ui';
import { AccountOptions, type AccountOptionsProps } from '../AccountOptions';

/** Chooses one of the phone's accounts and closes. It reads no account while it is closed. */
export function AccountPickerSheet({
  isOpen,
  onClose,
  onSelect,
  title,
  ...optionProps
}: SheetControlProps & AccountOptionsProps & { title?: string }): ReactElement {
  const { t } = useTranslation('accounts');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('picker.title')} isFullHeight>
      <AccountOptions
        {...optionProps}
        onSelect={(accountId) => {
          onClose();
          onSelect(accountId);
        }}
      />
    </Sheet>
  );
}
