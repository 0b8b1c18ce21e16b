import { formatDate } from '~/shared/date';
import { type DocumentContext, html, type HtmlValue, type Markup } from '~/shared/html';
import { formatAmount } from '~/shared/money';
import type { CurrencyStatement, Statement } from '../model/report';
import { buildFittingStyle, calculateColumnWidth, renderAmountCell } from './amountCells';
import { createEntryRenderer } from './createEntryRenderer';
import { formatCurrencyLabel } from './formatCurrencyLabel';
import { renderTable, renderTotalsTable } from './renderTable';

const AMOUNT_COLUMNS = ['commission', 'debit', 'credit', 'balance'] as const;
// Arabic and Hebrew dates spell out the month.
const DATE_WIDTHS = { en: 82, ar: 98, he: 110 };
const NUMBER_WIDTH = 60;
const MIN_AMOUNT_WIDTH = 76;
const MAX_AMOUNT_WIDTH = 108;

function renderOverview(statement: Statement, context: DocumentContext): HtmlValue {
  const t = context.i18n.getFixedT(context.language, 'reports');
  const rows = statement.currencies.map(({ currency, ...sums }) => ({
    label: formatCurrencyLabel(currency, context.language),
    amounts: [sums.openingMinor, sums.debitMinor, sums.creditMinor, sums.closingMinor].map((sum) =>
      formatAmount(sum, context.getExponent(currency))
    ),
  }));
  const amountHeadings = (['opening', 'debits', 'credits', 'closing'] as const).map((name) =>
    t(`statement.${name}`)
  );

  return [
    renderTotalsTable(t('statement.overview'), [t('currency'), ...amountHeadings], rows),
    rows.length > 0 && html`<p class="footnote">${t('statement.legend')}</p>`,
  ];
}

/** No debit or credit is longer than its column's total, but a running balance can be. */
function findLongestBalance({ openingMinor, entries }: CurrencyStatement): string {
  return entries.reduce(
    (longest, { balanceMinor }) => (balanceMinor.length > longest.length ? balanceMinor : longest),
    openingMinor
  );
}

function renderLedger(
  statement: Statement,
  section: CurrencyStatement,
  entryBodies: HtmlValue,
  { i18n, language, getExponent }: DocumentContext
): Markup {
  const t = i18n.getFixedT(language, 'reports');
  const formatSum = (sum: string): string => formatAmount(sum, getExponent(section.currency));
  const { commissionMinor, debitMinor, creditMinor, closingMinor } = section;
  const totals = [commissionMinor, debitMinor, creditMinor, closingMinor].map(formatSum);
  const longestAmounts = [...totals, formatSum(findLongestBalance(section))];
  const fullWidth = calculateColumnWidth(longestAmounts);
  const width = Math.min(Math.max(fullWidth, MIN_AMOUNT_WIDTH), MAX_AMOUNT_WIDTH);

  return renderTable({
    title: formatCurrencyLabel(section.currency, language),
    subject: statement.account.name,
    columns: [
      // Beside the widest amounts, a date wraps to leave room for the description.
      {
        heading: t('columns.date'),
        width: fullWidth > width ? DATE_WIDTHS.en : DATE_WIDTHS[language],
      },
      { heading: t('columns.number'), width: NUMBER_WIDTH },
      { heading: t('columns.description') },
      ...AMOUNT_COLUMNS.map((name) => ({ heading: t(`columns.${name}`), width, isNumeric: true })),
    ],
    style: buildFittingStyle(longestAmounts, width),
    bodies: html`<tbody>
        <tr class="subheading">
          <td>${formatDate(statement.startDate, language)}</td>
          <td></td>
          <th colspan="4">${t('statement.opening')}</th>
          ${renderAmountCell(formatSum(section.openingMinor))}
        </tr>
      </tbody>
      ${entryBodies}
      <tbody>
        <tr class="total">
          <td>${formatDate(statement.endDate, language)}</td>
          <td></td>
          <th>${t('statement.closing')}</th>
          ${totals.map((total) => renderAmountCell(total))}
        </tr>
      </tbody>`,
  });
}

export async function renderStatement(
  statement: Statement,
  context: DocumentContext,
  onProgress: (fraction: number) => void
): Promise<HtmlValue> {
  const renderEntries = createEntryRenderer(context, (renderedCount) =>
    onProgress(renderedCount / statement.entryCount)
  );
  const content = [renderOverview(statement, context)];
  for (const section of statement.currencies) {
    content.push(renderLedger(statement, section, await renderEntries(section), context));
  }
  return content;
}
