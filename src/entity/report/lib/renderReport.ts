import { formatDateRange, formatDateTime } from '~/shared/date';
import { type DocumentContext, html, type Markup, renderDocument } from '~/shared/html';
import { isolateLtrText, isolateText } from '~/shared/i18n';
import { isReportEmpty, type Report } from '../model/report';
import { renderStatement } from './renderStatement';
import { renderSummary } from './renderSummary';
import { REPORT_STYLES } from './reportStyles';

function renderField(label: string, ...lines: (string | null)[]): Markup {
  return html`<div>
    <dt class="muted">${label}</dt>
    ${lines.map((line) => line && html`<dd><bdi>${line}</bdi></dd>`)}
  </div>`;
}

function renderMetadata(report: Report, { i18n, language, timeZone }: DocumentContext): Markup {
  const t = i18n.getFixedT(language, 'reports');
  const account = report.type === 'statement' && report.account;
  const customerField =
    account &&
    renderField(
      t('statement.customer'),
      account.name,
      account.phone && t('statement.phone', { phone: isolateLtrText(account.phone) }),
      account.idNumber && t('statement.idNumber', { idNumber: isolateText(account.idNumber) })
    );

  return html`<dl>
    ${customerField} ${renderField(t('period'), formatDateRange(report, language))}
    ${renderField(t('issued'), formatDateTime(report.generatedAt, timeZone, language))}
  </dl>`;
}

function buildFileName(report: Report, title: string): string {
  const { startDate, endDate } = report;
  const subject = report.type === 'statement' ? report.account.name : report.businessName;
  const dates = startDate === endDate ? endDate : `${startDate}_${endDate}`;
  return `${title} - ${subject} - ${dates}.pdf`;
}

/** Resolves to the HTML `source` of the report's PDF, and the PDF's name. */
export async function renderReport(
  report: Report,
  context: DocumentContext,
  onProgress: (fraction: number) => void
): Promise<{ source: string; fileName: string }> {
  const t = context.i18n.getFixedT(context.language, 'reports');
  const title = t(`types.${report.type}`);
  const source = renderDocument({
    language: context.language,
    businessName: report.businessName,
    title,
    styles: REPORT_STYLES,
    content: [
      renderMetadata(report, context),
      isReportEmpty(report) && html`<p class="empty">${t('empty')}</p>`,
      report.type === 'statement'
        ? await renderStatement(report, context, onProgress)
        : renderSummary(report, context),
    ],
  });
  return { source, fileName: buildFileName(report, title) };
}
