import { formatDate } from '~/shared/date';
import type { DocumentContext } from '~/shared/html';
import { isolateLtrText, isolateText } from '~/shared/i18n';
import { formatMoney } from '~/shared/money';
import type { StatementEntry } from '../model/report';

interface EntryText {
  date: string;
  /** "Deposit", "Transfer to Dana", "Reversal: Exchange to EUR". */
  title: string;
  /** Both sides of an exchange and its rate, the day of a void and of a late arrival. */
  details: string[];
}

export type DescribeEntry = (entry: StatementEntry) => EntryText;

/** Returns the wording of an entry, which the preview and the PDF share. */
export function createEntryDescriber(context: DocumentContext): DescribeEntry {
  const { i18n, language, getExponent } = context;
  const t = i18n.getFixedT(language, 'reports');
  // Translating and formatting dates would take most of a long statement's time, and texts repeat.
  const textsByKey = new Map<string, string>();

  function getCachedText(key: string, createText: () => string): string {
    const text = textsByKey.get(key) ?? createText();
    textsByKey.set(key, text);
    return text;
  }

  function describeDate(date: string): string {
    return getCachedText(date, () => formatDate(date, language));
  }

  function describeKind({ kind, isReversal, otherAccountName, exchange }: StatementEntry): string {
    const currency = kind === 'exchange_in' ? exchange?.currency : exchange?.toCurrency;
    return getCachedText(`${kind} ${isReversal} ${currency ?? otherAccountName}`, () => {
      const name = isolateText(otherAccountName ?? '');
      const title = t(`entryKinds.${kind}`, { name, currency: currency ?? '' });
      return isReversal ? `${t('statement.reversal')}: ${title}` : title;
    });
  }

  function listDetails({ exchange, voidPostingDate, receivedDate }: StatementEntry): string[] {
    const details = [];
    if (exchange) {
      const { amountMinor, currency, toAmountMinor, toCurrency } = exchange;
      const source = formatMoney(amountMinor, currency, getExponent(currency));
      const target = formatMoney(toAmountMinor, toCurrency, getExponent(toCurrency));
      const rate = `1 ${exchange.rateBase} = ${exchange.rate} ${exchange.rateQuote}`;
      details.push(isolateLtrText(`${source} → ${target}`), isolateLtrText(rate));
    }
    if (receivedDate) details.push(t('statement.received', { date: describeDate(receivedDate) }));
    if (voidPostingDate) {
      details.push(t('statement.voided', { date: describeDate(voidPostingDate) }));
    }
    return details;
  }

  return (entry) => ({
    date: describeDate(entry.postingDate),
    title: describeKind(entry),
    details: listDetails(entry),
  });
}
