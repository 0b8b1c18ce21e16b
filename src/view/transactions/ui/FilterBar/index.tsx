import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountPickerSheet, useDisplayedAccount } from '~/entity/balance';
import type { TransactionFilters } from '~/entity/transaction';
import { useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { Chip, ChipRow, DateRangeSheet, SelectSheet, type SheetControlProps } from '~/shared/ui';
import { useFilterOptions } from '../../model/useFilterOptions';
import { CurrencySheet } from './CurrencySheet';

const FILTER_NAMES = ['type', 'dateRange', 'accountId', 'currency', 'staffId'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

interface FilterBarProps {
  filters: TransactionFilters;
  onChange(filters: TransactionFilters): void;
}

/** One chip per filter. An unset chip opens its sheet, and a set one removes its filter. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { timeZone } = useProfile().business;
  const { formatDateRange } = useDateFormatter(timeZone);
  const options = useFilterOptions();
  const account = useDisplayedAccount(filters.accountId);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);

  const { type, currency, staffId, accountId, startDate, endDate } = filters;
  const dateRange = startDate && endDate ? { startDate, endDate } : null;
  const valueLabels: Record<FilterName, string | null | undefined> = {
    type: type && t(`common:transactionTypes.${type}`),
    dateRange: dateRange && formatDateRange(dateRange),
    // The chip stays removable after its account is deleted.
    accountId: accountId && (account?.name ?? t('filters.accountId')),
    currency,
    staffId: options.staffId.find(({ value }) => value === staffId)?.label,
  };

  const applyFilters = (changes: TransactionFilters): void => onChange({ ...filters, ...changes });
  const removeFilter = (name: FilterName): void =>
    applyFilters(
      name === 'dateRange' ? { startDate: undefined, endDate: undefined } : { [name]: undefined }
    );
  const closeSheet = (): void => setOpenFilterName(null);
  const getSheetControl = (name: FilterName): SheetControlProps => ({
    isOpen: openFilterName === name,
    onClose: closeSheet,
  });

  return (
    <>
      {/* The chips wrap while a filter is set, so that none is active out of view. */}
      <ChipRow aria-label={t('filters.title')} isScrollable={!Object.values(filters).some(Boolean)}>
        {FILTER_NAMES.map((name) => (
          <View key={name} className={name === 'accountId' ? 'max-w-44' : 'max-w-full'}>
            <Chip
              label={valueLabels[name] ?? t(`filters.${name}`)}
              isRemovable={!!valueLabels[name]}
              onPress={() => (valueLabels[name] ? removeFilter(name) : setOpenFilterName(name))}
            />
          </View>
        ))}
      </ChipRow>
      {(['type', 'staffId'] as const).map((name) => (
        <SelectSheet
          key={name}
          {...getSheetControl(name)}
          title={t(`filters.${name}`)}
          options={options[name]}
          value={filters[name]}
          onChange={(value) => applyFilters({ [name]: value })}
        />
      ))}
      {openFilterName === 'currency' && (
        <CurrencySheet
          value={currency}
          onChange={(code) => applyFilters({ currency: code })}
          onClose={closeSheet}
        />
      )}
      <DateRangeSheet
        {...getSheetControl('dateRange')}
        value={dateRange}
        timeZone={timeZone}
        onChange={applyFilters}
      />
      <AccountPickerSheet
        {...getSheetControl('accountId')}
        includeArchived
        onSelect={(selectedId) => applyFilters({ accountId: selectedId })}
      />
    </>
  );
}
