import { Platform } from 'react-native';
import { getLanguageDirection, type Language } from '~/shared/i18n';
import { DOCUMENT_STYLES } from './documentStyles';
import { html, type HtmlValue, type Markup } from './html';
import { PAGINATION_SCRIPT } from './paginationScript';

interface PrintableDocument {
  language: Language;
  businessName: string;
  title: string;
  /** A `style` element. */
  styles: Markup;
  /** Top-level blocks and tables. A page breaks only between blocks or `tbody` elements. */
  content: HtmlValue;
}

/** Returns the HTML of an A4 document under the business's letterhead. */
export function renderDocument(options: PrintableDocument): string {
  const { language, businessName, title, styles, content } = options;

  return html`<!doctype html>
    <html lang="${language}" dir="${getLanguageDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'unsafe-inline'" />
        <title>${title} · ${businessName}</title>
        ${DOCUMENT_STYLES} ${styles}
      </head>
      <body>
        <header>
          <p><bdi>${businessName}</bdi></p>
          <h1>${title}</h1>
        </header>
        ${content} ${Platform.OS === 'ios' && PAGINATION_SCRIPT}
      </body>
    </html>`.toString();
}
