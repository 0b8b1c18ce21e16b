import { LIGHT_COLORS } from '~/shared/theme';
import { html } from './html';

const { accent, accentSoft, danger, foreground, line, muted, surface } = LIGHT_COLORS;

export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 36pt;
    @bottom-center {
      content: counter(page) ' / ' counter(pages);
      color: ${muted};
      direction: ltr;
      font: 10px sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    /* A4 less its margins. A fixed width gives Android and iOS the same scale. */
    width: 697px;
    color: ${foreground};
    font-family:
      -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', 'Noto Sans Hebrew', sans-serif;
    font-size: 11px;
    line-height: 1.5;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 32px;
    padding-bottom: 12px;
    border-bottom: 2px solid ${accent};
  }
  header p {
    color: ${accent};
    font-size: 22px;
    font-weight: 700;
    line-height: 1.3;
  }
  h1 {
    font-size: 16px;
    font-weight: 400;
    white-space: nowrap;
  }
  table {
    width: 100%;
    margin-top: 24px;
    border-spacing: 0;
    table-layout: fixed;
  }
  tbody,
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5px 6px;
    border-bottom: 1px solid ${line};
    font-weight: inherit;
    text-align: start;
    vertical-align: top;
  }
  .total > * {
    border-bottom: 0;
    background: ${accentSoft};
    font-weight: 700;
  }
  .subheading > * {
    background: ${surface};
    font-weight: 700;
  }
  .muted {
    color: ${muted};
  }
  .negative {
    color: ${danger};
  }
</style>`;
