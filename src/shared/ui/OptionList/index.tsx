import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchMatcher, normalizeSearchText } from '~/shared/search';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import type { ChoiceOption } from '../lib/choice';
import { List } from '../List';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';

const MAX_SHORT_LIST_LENGTH = 7;

export interface SelectOption<Value extends string = string> extends ChoiceOption<Value> {
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
  /** Already normalized. The default is the normalized `label` and `description`. */
  searchText?: string;
}

interface OptionListProps<Value extends string> {
  role: 'radio' | 'checkbox';
  options: readonly SelectOption<Value>[];
  isSelected(value: Value): boolean;
  onPress(value: Value): void;
}

export function isLongList(options: readonly SelectOption[]): boolean {
  return options.length > MAX_SHORT_LIST_LENGTH;
}

function getSearchText({ searchText, label, description = '' }: SelectOption): string {
  return searchText ?? normalizeSearchText(`${label} ${description}`);
}

function useMatchingOptions<Option extends SelectOption>(
  options: readonly Option[],
  query: string
): readonly Option[] {
  // Normalizing waits for the first keystroke, so that it does not delay opening the sheet.
  const hasQuery = query !== '';
  const searchTexts = useMemo(
    () => (hasQuery ? options.map(getSearchText) : null),
    [hasQuery, options]
  );

  return useMemo(() => {
    if (!searchTexts) return options;
    const matchesQuery = createSearchMatcher(query);
    return options.filter((_, index) => matchesQuery(searchTexts[index] ?? ''));
  }, [options, query, searchTexts]);
}

/** The content of a select sheet: a group of rows, or a searchable list if `isLongList`. */
export function OptionList<Value extends string>({
  role,
  options,
  isSelected,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingOptions = useMatchingOptions(options, deferredQuery);

  const renderOption = (
    { value, label, description, icon, isDisabled }: SelectOption<Value>,
    key?: string
  ): ReactElement => (
    <OptionRow
      key={key}
      {...{ role, label, description, icon, isDisabled }}
      isSelected={isSelected(value)}
      onPress={() => onPress(value)}
    />
  );

  if (options.length === 0) {
    return <EmptyState icon="search" tone="neutral" title={t('search.noResults')} />;
  }
  if (!isLongList(options)) {
    return <RowGroup>{options.map((option) => renderOption(option, option.value))}</RowGroup>;
  }

  return (
    <>
      <SearchField
        label={t('search.label')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      <List
        data={matchingOptions}
        scrollResetKey={deferredQuery}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('search.noResults')}
            message={t('search.noResultsHint')}
          />
        }
      />
    </>
  );
}
