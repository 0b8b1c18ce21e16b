import { html } from '~/shared/html';
import { LIGHT_COLORS } from '~/shared/theme';

const { foreground, muted, surface } = LIGHT_COLORS;

export const REPORT_STYLES = html`<style>
  dl {
    display: flex;
    gap: 32px;
    margin-top: 16px;
  }
  dl > :first-child {
    flex: 1;
  }
  dl > :first-child > dd:first-of-type {
    font-size: 15px;
    font-weight: 700;
  }
  tbody {
    line-height: 16px;
  }
  .caption th {
    padding: 0 0 4px;
    border-bottom: 0;
  }
  .caption div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 32px;
  }
  h2 {
    flex: none;
    font-size: 13px;
  }
  .columns th {
    border-bottom-color: ${foreground};
    color: ${muted};
    font-size: 10px;
    vertical-align: bottom;
  }
  /* Amounts align on their last digit in either direction. */
  .number {
    text-align: right;
  }
  td.number {
    direction: ltr;
    font-size: var(--amount-size);
    font-feature-settings: 'tnum';
    white-space: nowrap;
  }
  small {
    display: block;
    color: ${muted};
    font-size: 9px;
    line-height: 11px;
  }
  .result > :last-child {
    font-weight: 700;
  }
  .continued td {
    padding-bottom: 0;
    border-bottom: 0;
  }
  .details td {
    padding-top: 0;
    color: ${muted};
    font-size: 10px;
  }
  /* The description and the amounts. The running balance still includes a voided entry. */
  .voided td:nth-child(n + 3):not(:last-child) {
    color: ${muted};
    text-decoration: line-through;
  }
  .empty {
    margin-top: 24px;
    padding: 24px;
    border-radius: 8px;
    background: ${surface};
    font-size: 15px;
    text-align: center;
  }
  .footnote {
    margin-top: 6px;
    color: ${muted};
    font-size: 10px;
    break-before: avoid;
  }
</style>`;
