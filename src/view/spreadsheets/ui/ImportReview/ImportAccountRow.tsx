import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportAccount } from '~/entity/spreadsheet';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, Text } from '~/shared/ui';

export function ImportAccountRow({ account }: { account: ImportAccount }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { name, phone, idNumber, rowNumber, balances } = account;
  const identifiers = [phone, idNumber].flatMap((text) => (text ? [isolateLtrText(text)] : []));

  return (
    <View
      accessible
      role="row"
      className="mx-4 flex-row flex-wrap justify-end gap-x-3 gap-y-0.5 border-b border-line py-3">
      <View className="grow basis-32 gap-0.5">
        <Text font="strong">{name}</Text>
        <Text size="caption" color="muted">
          {[t('import.row', { row: rowNumber }), ...identifiers].join(' · ')}
        </Text>
      </View>
      <View className="max-w-full items-end gap-0.5">
        {balances.map(({ currency, amountMinor }) => (
          <Amount key={currency} amountMinor={amountMinor} currency={currency} font="regular" />
        ))}
      </View>
    </View>
  );
}
