import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountNote } from '~/entity/account';
import type { ApprovalRequest } from '~/entity/approval';
import { useBalanceChanges } from '~/entity/balance';
import { convertApprovalRequest, formatRate } from '~/entity/transaction';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, DetailRow, Spinner } from '~/shared/ui';

/** The terms of `approval`, and the debited balance as it stands now and after an approval. */
export function BalancePreview({ approval }: { approval: ApprovalRequest }): ReactElement {
  const { t } = useTranslation('approvals');
  const { accountId, currency, rate } = approval.request;
  const debit = useBalanceChanges({ recorded: convertApprovalRequest(approval) }).find(
    (change) => change.account.id === accountId && change.currency === currency
  );
  if (!debit) return <Spinner />;

  const { account, beforeMinor, afterMinor } = debit;

  return (
    <View className="gap-2 px-4 py-2">
      <AccountNote note={account.note} />
      <View>
        {!!rate && (
          <DetailRow label={t('rate')}>{isolateLtrText(formatRate(approval.request))}</DetailRow>
        )}
        {approval.commissionMinor > 0 && (
          <DetailRow label={t('commission')}>
            <Amount amountMinor={approval.commissionMinor} currency={currency} font="regular" />
          </DetailRow>
        )}
        <DetailRow label={t('balanceBefore')}>
          <Amount amountMinor={beforeMinor} currency={currency} font="regular" />
        </DetailRow>
        <DetailRow label={t('balanceAfter')} isStrong>
          <Amount amountMinor={afterMinor} currency={currency} />
        </DetailRow>
      </View>
    </View>
  );
}
