import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, SearchField } from '~/shared/ui';
import { useAccountSearch } from '../../model/balanceContext';
import { AccountOption } from './AccountOption';

export interface AccountOptionsProps {
  onSelect(accountId: string): void;
  selectedId?: string | null;
  excludedId?: string | null;
  /** Lists archived accounts after the active ones. */
  includeArchived?: boolean;
}

export function AccountOptions({
  onSelect,
  selectedId,
  excludedId,
  includeArchived = false,
}: AccountOptionsProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const activeIds = useAccountSearch(deferredQuery);
  const archivedIds = useAccountSearch(deferredQuery, { archived: true });
  const accountIds = useMemo(
    () => activeIds.concat(includeArchived ? archivedIds : []).filter((id) => id !== excludedId),
    [activeIds, archivedIds, excludedId, includeArchived]
  );

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      <List
        data={accountIds}
        scrollResetKey={deferredQuery}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <AccountOption accountId={id} isSelected={id === selectedId} onSelect={onSelect} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('list.noMatches')}
            message={t(deferredQuery ? 'common:search.noResultsHint' : 'picker.emptyHint')}
          />
        }
      />
    </>
  );
}
