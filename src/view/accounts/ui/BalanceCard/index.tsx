import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DisplayedAccount, DisplayedBalance } from '~/entity/balance';
import { MainCurrencyTotal } from '~/entity/rate';
import { isolateLtrText } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Amount, Badge, Card, Divider, Text } from '~/shared/ui';
import { UnsyncedBadge } from '../UnsyncedBadge';

/** Omits synced zero balances. An account with no other shows zero in `mainCurrency`. */
function getVisibleBalances(account: DisplayedAccount, mainCurrency: string): DisplayedBalance[] {
  const balances = account.balances.filter(
    ({ amountMinor, isUnsynced }) => amountMinor !== 0n || isUnsynced
  );
  if (balances.length > 0) return balances;
  return [{ currency: mainCurrency, amountMinor: 0n, isUnsynced: account.isPending }];
}

export function BalanceCard({ account }: { account: DisplayedAccount }): ReactElement {
  const { t } = useTranslation('accounts');
  const { mainCurrency } = useProfile().business;
  const balances = getVisibleBalances(account, mainCurrency);

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text size="caption" font="strong" color="muted">
          {t('detail.balances')}
        </Text>
        {!!account.idNumber && (
          <Text size="caption" color="muted" className="max-w-full">
            {t('detail.idNumber', { idNumber: isolateLtrText(account.idNumber) })}
          </Text>
        )}
      </View>
      <View role="table" aria-label={t('detail.balances')} className="gap-1">
        {balances.map(({ currency, amountMinor, isUnsynced }) => (
          <View
            key={currency}
            accessible
            role="row"
            className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Amount size="display" amountMinor={amountMinor} currency={currency} className="grow" />
            {amountMinor < 0n && <Badge tone="danger" label={t('detail.owes')} />}
            {isUnsynced && <UnsyncedBadge />}
          </View>
        ))}
      </View>
      {account.hasTransactions && (
        <View className="gap-3 pt-1">
          <Divider />
          <MainCurrencyTotal balances={balances} />
        </View>
      )}
    </Card>
  );
}
