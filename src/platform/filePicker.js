import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import {sanitizeFileName} from './fileSystem';

// Some document providers label a CSV file as plain text.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.plainText];

async function pickDocument() {
  try {
    const [document] = await pick({type: SPREADSHEET_TYPES});
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const filePicker = {
  async pickSpreadsheet() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    const name = document.name ?? 'spreadsheet';
    // An import uploads twice (preview, then write), and the picker's own URI is short-lived.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: sanitizeFileName(name)}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Could not copy the picked file: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name,
      // Android refuses to send a multipart file that has no content type.
      type: document.type ?? 'application/octet-stream',
      size: document.size,
    };
  },
};
