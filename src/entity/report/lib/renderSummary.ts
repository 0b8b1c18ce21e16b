import { formatDate, formatDateRange } from '~/shared/date';
import { type DocumentContext, html, type HtmlValue, type Markup } from '~/shared/html';
import { formatAmount } from '~/shared/money';
import { ACTIVITY_KINDS, type CurrencyActivity, type DailySummary } from '../model/report';
import { buildFittingStyle, renderAmountCell } from './amountCells';
import { formatCurrencyLabel } from './formatCurrencyLabel';
import { renderTable, renderTotalsTable } from './renderTable';

const AMOUNT_WIDTH = 91;

interface ActivityGroup {
  heading?: string;
  currencies: CurrencyActivity[];
}

function renderActivityRow(activity: CurrencyActivity, exponent: number): Markup {
  const commission = formatAmount(activity.commissionMinor, exponent);
  const turnover = ACTIVITY_KINDS.map((kind) => ({
    count: activity[kind].count,
    amount: formatAmount(activity[kind].amountMinor, exponent),
  }));
  const amounts = [commission, ...turnover.map(({ amount }) => amount)];
  const turnoverCells = turnover.map(({ count, amount }) =>
    count === 0
      ? html`<td class="number muted">–</td>`
      : renderAmountCell(amount, html`<small>${count}×</small>`)
  );

  return html`<tr class="result" style="${buildFittingStyle(amounts, AMOUNT_WIDTH)}">
    <th>${activity.currency}</th>
    ${turnoverCells}${renderAmountCell(commission)}
  </tr>`;
}

function renderActivityTable(
  caption: { title: string; subject?: string },
  groups: ActivityGroup[],
  { i18n, language, getExponent }: DocumentContext
): HtmlValue {
  const t = i18n.getFixedT(language, 'reports');
  const amountHeadings = [
    ...ACTIVITY_KINDS.map((kind) => t(`activity.${kind}`)),
    t('summary.commission'),
  ];

  return renderTable({
    ...caption,
    columns: [
      { heading: t('currency') },
      ...amountHeadings.map((heading) => ({ heading, width: AMOUNT_WIDTH, isNumeric: true })),
    ],
    bodies: groups.map(
      ({ heading, currencies }) =>
        html`<tbody>
          ${
            heading &&
            html`<tr class="subheading">
              <th colspan="${amountHeadings.length + 1}"><bdi>${heading}</bdi></th>
            </tr>`
          }
          ${currencies.map((row) => renderActivityRow(row, getExponent(row.currency)))}
        </tbody>`
    ),
  });
}

function renderTurnover(summary: DailySummary, context: DocumentContext): HtmlValue {
  const { i18n, language } = context;
  const t = i18n.getFixedT(language, 'reports');
  const subject = formatDateRange(summary, language);
  const days = summary.days.map((day) => ({ ...day, heading: formatDate(day.date, language) }));
  const staff = summary.staff.map((member) => ({ ...member, heading: member.displayName }));

  return [
    renderActivityTable({ title: t('summary.totals') }, [{ currencies: summary.totals }], context),
    html`<p class="footnote">${t('summary.legend')} ${t('summary.countLegend')}</p>`,
    // The only day of a range would repeat its totals.
    summary.startDate !== summary.endDate &&
      renderActivityTable({ title: t('summary.days'), subject }, days, context),
    renderActivityTable({ title: t('summary.staff'), subject }, staff, context),
  ];
}

function renderOpeningBalances({ totals }: DailySummary, context: DocumentContext): HtmlValue {
  const t = context.i18n.getFixedT(context.language, 'reports');
  const rows = totals
    .filter(({ openingBalances }) => openingBalances.count > 0)
    .map(({ currency, openingBalances: { count, amountMinor } }) => ({
      label: formatCurrencyLabel(currency, context.language),
      amounts: [String(count), formatAmount(amountMinor, context.getExponent(currency))],
    }));

  return renderTotalsTable(
    t('activity.openingBalances'),
    [t('currency'), t('columns.count'), t('summary.net')],
    rows
  );
}

function renderPositions(
  { positions, endDate }: DailySummary,
  context: DocumentContext
): HtmlValue {
  const t = context.i18n.getFixedT(context.language, 'reports');
  const rows = positions.map(({ currency, ...sums }) => ({
    label: formatCurrencyLabel(currency, context.language),
    amounts: [sums.owedToCustomersMinor, sums.owedByCustomersMinor, sums.netMinor].map((sum) =>
      formatAmount(sum, context.getExponent(currency))
    ),
  }));

  return renderTotalsTable(
    t('summary.positions', { date: formatDate(endDate, context.language) }),
    [t('currency'), t('summary.owedToCustomers'), t('summary.owedByCustomers'), t('summary.net')],
    rows
  );
}

export function renderSummary(summary: DailySummary, context: DocumentContext): HtmlValue {
  return [
    summary.days.length > 0 && renderTurnover(summary, context),
    renderOpeningBalances(summary, context),
    renderPositions(summary, context),
  ];
}
