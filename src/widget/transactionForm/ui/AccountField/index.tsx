import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AccountNote } from '~/entity/account';
import { AccountPickerSheet, useDisplayedAccount } from '~/entity/balance';
import { SelectField } from '~/shared/ui';

interface AccountFieldProps {
  label: string;
  accountId: string;
  excludedId?: string;
  error?: string;
  onChange(accountId: string): void;
}

/** Chooses an account and shows its note. */
export function AccountField({
  label,
  accountId,
  excludedId,
  error,
  onChange,
}: AccountFieldProps): ReactElement {
  const account = useDisplayedAccount(accountId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-2">
      <SelectField
        icon="person-outline"
        label={label}
        value={account?.name}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <AccountNote note={account?.note} />
      <AccountPickerSheet
        isOpen={isPickerOpen}
        title={label}
        selectedId={accountId}
        excludedId={excludedId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
