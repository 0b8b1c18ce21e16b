import type { Documents, LocalFile } from '~/shared/device';
import type { FakeStorage, FileContent } from './FakeStorage';

interface Spreadsheet {
  name: string;
  content: FileContent;
  mimeType?: string;
  /** Defaults to the size of `content`. */
  byteCount?: number | null;
}

/** The phone's document picker, PDF printer and share sheet. A PDF's content is its HTML. */
export class FakeDocuments {
  /** The file that the user picks. Null cancels the picker. */
  spreadsheet: Spreadsheet | null = null;
  readonly printedPdfs: { html: string; fileName: string }[] = [];
  readonly sharedFiles: (LocalFile & { content: FileContent })[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly storage: FakeStorage) {}

  readonly adapter: Documents = {
    pickSpreadsheet: async () => {
      if (!this.spreadsheet) return null;
      const { content, ...fields } = this.spreadsheet;
      const uri = this.storage.createTemporaryFile(fields.name, content);
      return { uri, mimeType: 'text/csv', byteCount: Buffer.byteLength(content), ...fields };
    },
    printToPdf: async (html, fileName) => {
      this.printedPdfs.push({ html, fileName });
      const uri = this.storage.createTemporaryFile(fileName, html);
      return { uri, name: fileName, mimeType: 'application/pdf' };
    },
    shareFile: async (file) => {
      this.sharedFiles.push({ ...file, content: this.storage.readUri(file.uri) });
    },
    shareText: async (text) => {
      this.sharedTexts.push(text);
    },
  };
}
