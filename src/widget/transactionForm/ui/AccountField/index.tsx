import { useField } from 'formik';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AccountOptions, useDisplayedAccount } from '~/entity/balance';
import { Banner, SelectField, Sheet } from '~/shared/ui';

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

  const selectAccount = (selectedId: string): void => {
    setIsPickerOpen(false);
    void setValue(selectedId);
  };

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
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        isFullHeight>
        <AccountOptions selectedId={accountId} excludedId={excludedId} onSelect={selectAccount} />
      </Sheet>
    </View>
  );
}
