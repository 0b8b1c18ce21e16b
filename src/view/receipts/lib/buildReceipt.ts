import { type DisplayedTransaction, formatRate, getBalanceEffects } from '~/entity/transaction';
import { formatDateTime, getDateInZone } from '~/shared/date';
import type { DocumentContext } from '~/shared/html';
import { isolateLtrText, type Language } from '~/shared/i18n';
import { formatMoney, type MinorUnits } from '~/shared/money';

export type ReceiptLine = [label: string, value: string];

interface ReceiptNotice {
  title: string;
  message: string;
  /** True if the transaction will not change a balance. False if it is only waiting. */
  isInvalid: boolean;
}

/** The wording of a receipt, which the screen, the PDF and the chat text share. */
export interface Receipt {
  language: Language;
  businessName: string;
  title: string;
  fileName: string;
  notice: ReceiptNotice | null;
  details: ReceiptLine[];
  amounts: ReceiptLine[];
  results: ReceiptLine[];
  memo: ReceiptLine | null;
}

function omitEmptyLines(lines: [label: string, value: string | null][]): ReceiptLine[] {
  return lines.filter((line): line is ReceiptLine => !!line[1]);
}

function buildNotice(
  transaction: DisplayedTransaction,
  context: DocumentContext
): ReceiptNotice | null {
  const { status, isApprovalRequest, voidedAt } = transaction;
  if (status === 'saved') return null;

  const t = context.i18n.getFixedT(context.language, 'receipts');
  const name = status === 'pending' && isApprovalRequest ? 'awaiting_approval' : status;
  const time = voidedAt ? formatDateTime(voidedAt, context.timeZone, context.language) : '';
  return {
    title: t(`notices.${name}.title`),
    message: t(`notices.${name}.message`, { time }),
    isInvalid: name !== 'pending' && name !== 'awaiting_approval',
  };
}

function buildDetails(transaction: DisplayedTransaction, context: DocumentContext): ReceiptLine[] {
  const t = context.i18n.getFixedT(context.language, 'transactions');
  const { sequenceNumber } = transaction;

  return omitEmptyLines([
    [t('detail.number'), sequenceNumber ? isolateLtrText(`#${sequenceNumber}`) : null],
    [t('detail.time'), formatDateTime(transaction.occurredAt, context.timeZone, context.language)],
    [t(transaction.toAccountId ? 'detail.sender' : 'detail.customer'), transaction.accountName],
    [t('detail.receiver'), transaction.toAccountName],
    [t('detail.author'), transaction.createdByName],
  ]);
}

function buildFigures(
  transaction: DisplayedTransaction,
  { i18n, language, getExponent }: DocumentContext
): Pick<Receipt, 'amounts' | 'results'> {
  const t = i18n.getFixedT(language, ['receipts', 'transactions']);
  const formatSum = (sum: MinorUnits, currency = transaction.currency): string =>
    formatMoney(sum, currency, getExponent(currency));
  const percent = `${transaction.commissionValue}%`;
  const commissionLabel =
    transaction.commissionType === 'percent'
      ? t('transactions:detail.percentCommission', { percent: isolateLtrText(percent) })
      : t('transactions:detail.commission');

  return {
    amounts: omitEmptyLines([
      [t('transactions:detail.amount'), formatSum(transaction.amountMinor)],
      [t('transactions:detail.rate'), formatRate(transaction)],
      [commissionLabel, formatSum(transaction.commissionMinor)],
    ]),
    results: getBalanceEffects(transaction).map(({ accountId, amountMinor, currency }) => {
      if (amountMinor < 0n) return [t('debited'), formatSum(-amountMinor, currency)];
      const isOwnAccount = accountId === transaction.accountId;
      return [
        t(isOwnAccount ? 'credited' : 'creditedToReceiver'),
        formatSum(amountMinor, currency),
      ];
    }),
  };
}

/** A receipt is built from the transaction alone, so it cannot hold the account's private note. */
export function buildReceipt(
  transaction: DisplayedTransaction,
  businessName: string,
  context: DocumentContext
): Receipt {
  const { i18n, language, timeZone } = context;
  const { type, isOpeningBalance, sequenceNumber, accountName, occurredAt, memo } = transaction;
  const t = i18n.getFixedT(language, ['receipts', 'transactions']);
  const notice = buildNotice(transaction, context);
  const fileNameParts = [
    t('title'),
    sequenceNumber,
    notice?.title,
    accountName,
    getDateInZone(occurredAt, timeZone),
  ];

  return {
    language,
    businessName,
    title: t(`titles.${isOpeningBalance ? 'opening_balance' : type}`),
    fileName: `${fileNameParts.filter(Boolean).join(' - ')}.pdf`,
    notice,
    details: buildDetails(transaction, context),
    ...buildFigures(transaction, context),
    memo: memo ? [t('transactions:detail.memo'), memo] : null,
  };
}
