import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountOptions, type AccountOptionsProps } from '~/entity/balance';
import { Sheet, type SheetControlProps } from '~/shared/ui';

/** Chooses one of the phone's accounts and closes. It reads no account while it is closed. */
export function AccountPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...optionProps
}: SheetControlProps & AccountOptionsProps): ReactElement {
  const { t } = useTranslation('accounts');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('picker.title')} isFullHeight>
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
