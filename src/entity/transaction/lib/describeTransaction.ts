import type { TFunction } from 'i18next';
import { isolateText } from '~/shared/i18n';
import type { DisplayedTransaction } from '../model/displayedTransaction';

/** Describes `transaction` from the side of `accountId`: "Deposit", "Transfer from Dana". */
export function describeTransaction(
  transaction: DisplayedTransaction,
  accountId: string,
  t: TFunction<['transactions', 'common']>
): string {
  const { type, accountName, toAccountId, toAccountName, isOpeningBalance } = transaction;
  if (isOpeningBalance) return t('openingBalance');
  if (toAccountId === accountId) return t('transferFrom', { name: isolateText(accountName) });
  if (toAccountName) return t('transferTo', { name: isolateText(toAccountName) });
  return t(`common:transactionTypes.${type}`);
}
