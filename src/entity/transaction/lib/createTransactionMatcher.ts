import { getDateInZone } from '~/shared/date';
import { createSearchMatcher, normalizeSearchText } from '~/shared/search';
import type { DisplayedTransaction } from '../model/displayedTransaction';
import type { TransactionFilters } from '../model/transaction';

type TransactionMatcher = (transaction: DisplayedTransaction) => boolean;

/** Applies the filters of `GET /transactions` to transactions that are on the phone. */
export function createTransactionMatcher(
  { search, type, currency, staffId, accountId, startDate, endDate }: TransactionFilters,
  timeZone: string
): TransactionMatcher {
  const matchesWords = createSearchMatcher(search ?? '');
  const searchedNumber = /^#*(\d+)$/.exec(normalizeSearchText(search ?? '').trim())?.[1];

  const matchesFields: TransactionMatcher = (transaction) =>
    (!type || transaction.type === type) &&
    (!staffId || transaction.createdBy === staffId) &&
    (!currency || transaction.currency === currency || transaction.toCurrency === currency) &&
    (!accountId || transaction.accountId === accountId || transaction.toAccountId === accountId);

  const matchesDates: TransactionMatcher = ({ postingDate, occurredAt }) => {
    if (!startDate && !endDate) return true;
    const date = postingDate ?? getDateInZone(occurredAt, timeZone);
    return (!startDate || date >= startDate) && (!endDate || date <= endDate);
  };

  const matchesSearch: TransactionMatcher = (transaction) => {
    const { sequenceNumber, memo, accountName, toAccountName } = transaction;
    if (!search || sequenceNumber === Number(searchedNumber)) return true;
    return matchesWords(normalizeSearchText([memo, accountName, toAccountName].join('\n')));
  };

  // Time zones and normalization are too slow to repeat for a long outbox after each sent item.
  const results = new WeakMap<DisplayedTransaction, boolean>();
  return (transaction) => {
    let isMatch = results.get(transaction);
    if (isMatch === undefined) {
      isMatch =
        matchesFields(transaction) && matchesDates(transaction) && matchesSearch(transaction);
      results.set(transaction, isMatch);
    }
    return isMatch;
  };
}
