import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents } from '~/shared/device';
import { moveToTemporaryFile } from './temporaryFiles';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

// Android's document providers label a CSV file with any of the last four.
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  UNKNOWN_MIME_TYPE,
];

const A4_SIZE_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 36;

export const documents: Documents = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
      byteCount: asset.size ?? null,
    };
  },

  async printToPdf(html, fileName) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS only. Android takes the margins from the document's @page rule.
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
      // Android would otherwise scale the text by the phone's font size setting.
      textZoom: 100,
    });
    // The share sheet shows the name on disk, which expo-print sets to a UUID.
    const file = await moveToTemporaryFile(uri, fileName);
    return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
