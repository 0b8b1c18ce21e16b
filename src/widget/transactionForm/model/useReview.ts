import {
  type BalanceChange,
  type DisplayedAccount,
  exceedsBalanceLimit,
  isOverdraft,
  useBalanceChanges,
  useDisplayedAccount,
} from '~/entity/balance';
import { isRateFarFromQuote, type PairQuote, usePairQuote } from '~/entity/rate';
import type { Transaction } from '~/entity/transaction';
import { usePermissions } from '~/shared/session';
import type { ParsedTransaction } from './formValues';

export type ReviewStatus =
  | 'ready'
  | 'ownerOverdraft'
  | 'staffOverdraft'
  | 'staffCorrectionOverdraft'
  | 'overLimit'
  | 'alreadyVoided';

export interface Review {
  status: ReviewStatus;
  account: DisplayedAccount | null;
  toAccount: DisplayedAccount | null;
  balanceChanges: BalanceChange[];
  /** The owner's quote, if the entered rate is too far from it. */
  distantQuote: PairQuote | null;
}

/** Checks `transaction` against the current balances and quote. `original` is what it corrects. */
export function useReview(transaction: ParsedTransaction, original?: Transaction): Review {
  const { accountId, toAccountId, currency, toCurrency, rate, rateDirection } = transaction.fields;
  const { isOwner } = usePermissions();
  const account = useDisplayedAccount(accountId);
  const toAccount = useDisplayedAccount(toAccountId);
  const quote = usePairQuote(currency, toCurrency);

  // The balances already include the reversal of a voided original.
  const isVoided = original?.status === 'voided';
  const recorded = { ...transaction.fields, ...transaction.breakdown };
  const balanceChanges = useBalanceChanges(isVoided ? {} : { recorded, voided: original });
  const isRateFar = !!rate && !!rateDirection && isRateFarFromQuote({ rate, rateDirection }, quote);

  function getStatus(): ReviewStatus {
    if (isVoided) return 'alreadyVoided';
    if (balanceChanges.some(exceedsBalanceLimit)) return 'overLimit';
    if (!balanceChanges.some(isOverdraft)) return 'ready';
    if (isOwner) return 'ownerOverdraft';
    // An approval request cannot void the original.
    return original ? 'staffCorrectionOverdraft' : 'staffOverdraft';
  }

  const distantQuote = isRateFar ? quote : null;
  return { status: getStatus(), account, toAccount, balanceChanges, distantQuote };
}
