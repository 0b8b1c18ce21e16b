import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountPickerSheet, useDisplayedAccount } from '~/entity/balance';
import { SegmentedControl, SelectField } from '~/shared/ui';
import { REPORT_TYPES, type ReportOptions } from '../../lib/reportOptions';
import { PeriodField } from './PeriodField';

interface OptionFieldsProps {
  options: ReportOptions;
  onChange(changes: Partial<ReportOptions>): void;
}

export function OptionFields({ options, onChange }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation('reports');
  const { type, accountId, ...range } = options;
  const account = useDisplayedAccount(accountId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('options.type')}
        options={REPORT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={type}
        onChange={(value) => onChange({ type: value })}
      />
      {type === 'statement' && (
        <SelectField
          icon="person-outline"
          label={t('options.account')}
          placeholder={t('options.chooseAccount')}
          value={account?.name}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PeriodField range={range} onChange={onChange} />
      <AccountPickerSheet
        includeArchived
        isOpen={isPickerOpen}
        selectedId={accountId}
        onSelect={(selectedId) => onChange({ accountId: selectedId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
