import type { Documents } from '~/shared/device';
import { pickFiles } from './pickFiles';
import { readBlob } from './readBlob';
import { createElement, showSystemDialog } from './systemDialog';

const SHARE_SHEET_TITLE = 'Share sheet';

function createDocumentViewer(html: string, title: string): Node[] {
  const frame = createElement('iframe', { srcdoc: html, title });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  const printDocument = (): void => frame.contentWindow?.print();
  return [frame, createElement('button', { type: 'button', onclick: printDocument }, 'Print')];
}

export const documents: Documents = {
  async pickSpreadsheet() {
    const [file] = await pickFiles({ accept: '.xlsx,.csv,.tsv,.txt', multiple: false });
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return { uri, name: file.name, mimeType: file.type, byteCount: file.size };
  },

  // A page cannot create a PDF, so the file holds the HTML and the share sheet prints it.
  async printToPdf(html, fileName) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    return { uri, name: fileName, mimeType: 'application/pdf' };
  },

  async shareFile({ uri, name }) {
    const blob = await readBlob(uri);
    const content =
      blob.type === 'text/html'
        ? createDocumentViewer(await blob.text(), name)
        : [createElement('a', { href: uri, download: name }, 'Download')];
    await showSystemDialog(SHARE_SHEET_TITLE, [createElement('p', {}, name), ...content]);
  },

  async shareText(text) {
    await showSystemDialog(SHARE_SHEET_TITLE, [createElement('p', {}, text)]);
  },
};
