export { html, type HtmlValue, type Markup } from './html';
export { renderDocument } from './renderDocument';
export { type DocumentContext, useDocumentContext } from './useDocumentContext';
