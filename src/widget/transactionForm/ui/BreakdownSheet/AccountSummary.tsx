import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AccountNote } from '~/entity/account';
import type { DisplayedAccount } from '~/entity/balance';
import { Icon, Text } from '~/shared/ui';

interface AccountSummaryProps {
  account: DisplayedAccount;
  /** The account's side of a transfer. */
  label?: string;
}

export function AccountSummary({ account, label }: AccountSummaryProps): ReactElement {
  return (
    <View className="gap-2">
      <View accessible className="flex-row items-center gap-2">
        {label ? (
          <Text color="muted" className="min-w-10">
            {label}
          </Text>
        ) : (
          <Icon name="person-outline" size={20} color="muted" />
        )}
        <Text size="large" font="strong" className="flex-1">
          {account.name}
        </Text>
      </View>
      <AccountNote note={account.note} />
    </View>
  );
}
