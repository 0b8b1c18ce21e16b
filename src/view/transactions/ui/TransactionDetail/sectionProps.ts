import type { DisplayedTransaction } from '~/entity/transaction';

export interface SectionProps {
  transaction: DisplayedTransaction;
}
