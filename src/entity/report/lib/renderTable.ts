import { html, type HtmlValue, type Markup } from '~/shared/html';
import { buildFittingStyle, renderAmountCell } from './amountCells';

const TOTAL_WIDTH = 130;

interface Column {
  heading: string;
  /** In px. Columns without a width share the remainder. */
  width?: number;
  isNumeric?: boolean;
}

interface Table {
  title: string;
  /** Printed opposite the title, so that a loose page can be identified. */
  subject?: string;
  columns: Column[];
  style?: string;
  /** `tbody` elements. */
  bodies: HtmlValue;
}

/** Renders a table whose title and headings repeat on each page. */
export function renderTable({ title, subject, columns, style, bodies }: Table): Markup {
  return html`<table style="${style}">
    <colgroup>
      ${columns.map(({ width }) => html`<col style="width: ${width ? `${width}px` : 'auto'}" />`)}
    </colgroup>
    <thead>
      <tr class="caption">
        <th colspan="${columns.length}">
          <div>
            <h2>${title}</h2>
            <bdi class="muted">${subject}</bdi>
          </div>
        </th>
      </tr>
      <tr class="columns">
        ${columns.map(
          ({ heading, isNumeric }) => html`<th class="${isNumeric && 'number'}">${heading}</th>`
        )}
      </tr>
    </thead>
    ${bodies}
  </table>`;
}

/** Renders a short table that stays on one page. The last of each row's `amounts` is bold. */
export function renderTotalsTable(
  title: string,
  [labelHeading, ...amountHeadings]: [string, ...string[]],
  rows: { label: string; amounts: string[] }[]
): HtmlValue {
  if (rows.length === 0) return null;
  const tableRows = rows.map(
    ({ label, amounts }) =>
      html`<tr class="result" style="${buildFittingStyle(amounts, TOTAL_WIDTH)}">
        <th>${label}</th>
        ${amounts.map((amount) => renderAmountCell(amount))}
      </tr>`
  );

  return renderTable({
    title,
    columns: [
      { heading: labelHeading },
      ...amountHeadings.map((heading) => ({ heading, width: TOTAL_WIDTH, isNumeric: true })),
    ],
    bodies: html`<tbody>
      ${tableRows}
    </tbody>`,
  });
}
