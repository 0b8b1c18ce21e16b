import { html, type Markup } from '~/shared/html';

const MAX_FONT_SIZE = 11;
/** The average advance of the digits and separators of a bold amount, in em. */
const CHARACTER_WIDTH = 0.56;
const CELL_PADDING = 12;

function estimateWidthInEm(amounts: string[]): number {
  return Math.max(...amounts.map(({ length }) => length)) * CHARACTER_WIDTH;
}

/** Returns the width in px of a column that holds each of `amounts` at the full font size. */
export function calculateColumnWidth(amounts: string[]): number {
  return Math.ceil(estimateWidthInEm(amounts) * MAX_FONT_SIZE + CELL_PADDING);
}

/** Returns the style of a row or table that shrinks its amounts to fit `columnWidth` px. */
export function buildFittingStyle(amounts: string[], columnWidth: number): string {
  const fittedSize = (columnWidth - CELL_PADDING) / estimateWidthInEm(amounts);
  return `--amount-size: ${Math.min(fittedSize, MAX_FONT_SIZE).toFixed(1)}px`;
}

export function renderAmountCell(amount: string, caption?: Markup): Markup {
  return amount.startsWith('-')
    ? html`<td class="number negative">${amount}${caption}</td>`
    : html`<td class="number">${amount}${caption}</td>`;
}
