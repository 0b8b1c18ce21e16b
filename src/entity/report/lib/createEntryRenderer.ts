import { type DocumentContext, html, type Markup } from '~/shared/html';
import { formatAmount } from '~/shared/money';
import type { CurrencyStatement, StatementEntry } from '../model/report';
import { renderAmountCell } from './amountCells';
import { createEntryDescriber, type DescribeEntry } from './createEntryDescriber';

const BATCH_SIZE = 1_000;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function renderEntry(
  entry: StatementEntry,
  exponent: number,
  describeEntry: DescribeEntry
): Markup {
  const { date, title, details } = describeEntry(entry);
  const movementCells = [entry.commissionMinor, entry.debitMinor, entry.creditMinor].map((sum) =>
    renderAmountCell(sum && sum !== '0' ? formatAmount(sum, exponent) : '')
  );
  const hasSecondRow = details.length > 0 || !!entry.memo;
  const secondRow =
    hasSecondRow &&
    html`<tr class="details">
      <td colspan="2"></td>
      <td colspan="5">
        ${details.length > 0 && html`<p>${details.join(' · ')}</p>`}
        ${entry.memo && html`<bdi>${entry.memo}</bdi>`}
      </td>
    </tr>`;

  return html`<tbody>
    <tr class="${hasSecondRow && 'continued'} ${entry.voidPostingDate && 'voided'}">
      <td>${date}</td>
      <td>${entry.sequenceNumber}</td>
      <td>${title}</td>
      ${movementCells}${renderAmountCell(formatAmount(entry.balanceMinor, exponent))}
    </tr>
    ${secondRow}
  </tbody>`;
}

/** The returned function yields between batches, so that the screen stays responsive. */
export function createEntryRenderer(
  context: DocumentContext,
  onBatchEnd: (renderedCount: number) => void
): (section: CurrencyStatement) => Promise<Markup[]> {
  const describeEntry = createEntryDescriber(context);
  let renderedCount = 0;

  return async ({ currency, entries }) => {
    const exponent = context.getExponent(currency);
    const bodies = [];
    for (const entry of entries) {
      bodies.push(renderEntry(entry, exponent, describeEntry));
      renderedCount += 1;
      if (renderedCount % BATCH_SIZE === 0) {
        onBatchEnd(renderedCount);
        await yieldToEventLoop();
      }
    }
    return bodies;
  };
}
