import type { ComponentProps, ReactElement } from 'react';
import { Amount } from '~/shared/ui';
import { type DisplayedTransaction, isCountedInBalance } from '../../model/displayedTransaction';

type AmountProps = ComponentProps<typeof Amount>;

interface EffectAmountProps extends Pick<AmountProps, 'size' | 'hasPlusSign'> {
  transaction: DisplayedTransaction;
  effect: Pick<AmountProps, 'amountMinor' | 'currency'>;
}

/** An effect of `transaction`: gray if no balance includes it, and struck through if voided. */
export function EffectAmount({
  transaction,
  effect,
  size,
  hasPlusSign = true,
}: EffectAmountProps): ReactElement {
  return (
    <Amount
      amountMinor={effect.amountMinor}
      currency={effect.currency}
      size={size}
      hasPlusSign={hasPlusSign}
      color={isCountedInBalance(transaction) ? undefined : 'muted'}
      isStruckThrough={transaction.status === 'voided'}
    />
  );
}
