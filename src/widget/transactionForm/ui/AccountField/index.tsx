import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDisplayedAccount } from '~/entity/balance';
import { Banner, SelectField } from '~/shared/ui';
import { AccountPickerSheet } from '~/widget/accountPicker';

interface AccountFieldProps {
  name: 'accountId' | 'toAccountId';
  label: string;
  excludedId?: string;
}

/** Chooses an account and shows its note. */
export function AccountField({ name, label, excludedId }: AccountFieldProps): ReactElement {
  const [{ value: accountId }, { error, touched }, { setValue }] = useField<string>(name);
  const account = useDisplayedAccount(accountId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-2">
      <SelectField
        icon="person-outline"
        label={label}
        value={account?.name}
        error={touched ? error : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {!!account?.note && <Banner variant="note" message={account.note} />}
      <AccountPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedId={accountId}
        excludedId={excludedId}
        onSelect={(selectedId) => void setValue(selectedId)}
      />
    </View>
  );
}
