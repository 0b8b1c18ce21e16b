import { getLanguageDirection, isolateText } from '~/shared/i18n';
import type { Receipt, ReceiptLine } from './buildReceipt';

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

/** Formats a receipt as plain text for a chat app. */
export function formatReceiptText(receipt: Receipt): string {
  const { businessName, title, notice, details, amounts, results, memo } = receipt;
  const direction = getLanguageDirection(receipt.language);
  // After a right-to-left label, "1 USD = 0.9 EUR" would be reordered unless it is isolated.
  const formatLine = ([label, value]: ReceiptLine): string =>
    `${label}: ${direction === 'rtl' ? isolateText(value) : value}`;

  const paragraphs = [
    // Chat apps take a message's direction from its first letter, and the name can be in any script.
    [DIRECTION_MARKS[direction] + businessName, title],
    notice && [`${notice.title}: ${notice.message}`],
    details.map(formatLine),
    [...amounts, ...results].map(formatLine),
    memo && [formatLine(memo)],
  ];
  return paragraphs.flatMap((lines) => lines?.join('\n') ?? []).join('\n\n');
}
