import type { ApiSchemas } from '~/shared/api';
import type { IconName } from '../Icon';

export const TRANSACTION_TYPE_ICONS: Record<ApiSchemas['TransactionType'], IconName> = {
  deposit: 'arrow-down',
  withdrawal: 'arrow-up',
  exchange: 'swap-horizontal',
  transfer: 'arrow-redo-outline',
};
