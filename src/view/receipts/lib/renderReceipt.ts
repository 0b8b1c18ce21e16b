import { html, type Markup, renderDocument } from '~/shared/html';
import { LIGHT_COLORS } from '~/shared/theme';
import type { Receipt, ReceiptLine } from './buildReceipt';

const { danger, dangerSoft, muted, note, noteSoft, surface } = LIGHT_COLORS;

const RECEIPT_STYLES = html`<style>
  body {
    font-size: 14px;
  }
  th,
  td {
    padding: 10px 12px;
    vertical-align: middle;
  }
  th {
    width: 240px;
    color: ${muted};
  }
  td {
    text-align: end;
  }
  .total th {
    color: inherit;
  }
  .total td {
    font-size: 20px;
  }
  .invalid .total > * {
    background: ${surface};
  }
  .invalid td {
    text-decoration: line-through;
  }
  section {
    margin: 24px 12px 0;
    font-size: 13px;
  }
  aside {
    margin-top: 24px;
    padding: 12px 16px;
    border: 2px solid;
    border-radius: 8px;
    background: ${noteSoft};
    color: ${note};
  }
  aside.invalid {
    background: ${dangerSoft};
    color: ${danger};
  }
  h2 {
    font-size: 18px;
  }
</style>`;

function renderLines(lines: ReceiptLine[], className?: string): Markup[] {
  return lines.map(
    ([label, value]) =>
      html`<tr class="${className}">
        <th>${label}</th>
        <td><bdi>${value}</bdi></td>
      </tr>`
  );
}

function renderMemo([label, text]: ReceiptLine): Markup {
  return html`<section>
    <p class="muted">${label}</p>
    <p><bdi>${text}</bdi></p>
  </section>`;
}

/** Returns the HTML of a receipt's PDF. */
export function renderReceipt(receipt: Receipt): string {
  const { language, businessName, title, notice, details, amounts, results, memo } = receipt;
  const statusClass = notice?.isInvalid && 'invalid';

  const content = [
    notice &&
      html`<aside class="${statusClass}">
        <h2>${notice.title}</h2>
        <p>${notice.message}</p>
      </aside>`,
    html`<table>
        <tbody>
          ${renderLines(details)}
        </tbody>
      </table>
      <table class="${statusClass}">
        <tbody>
          ${renderLines(amounts)}${renderLines(results, 'total')}
        </tbody>
      </table>`,
    memo && renderMemo(memo),
  ];
  return renderDocument({ language, businessName, title, styles: RECEIPT_STYLES, content });
}
