import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../device';
import { deletePath, toFilePath } from './fileSystem';

// Android's providers also label a CSV file as plain text or as an .xls file.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/** Uses the system picker, which needs no permission on either platform. */
export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file] = await pick({
      type: SPREADSHEET_TYPES,
      // A Google Sheet on Android has no bytes until it is converted.
      allowVirtualFiles: true,
    }).catch(ignoreCancellation);
    if (!file) return null;

    // Android gives a content URI, and the uploader needs a path.
    const [copy] = await keepLocalCopy({
      destination: 'cachesDirectory',
      files: [
        {
          uri: file.uri,
          fileName: 'spreadsheet',
          convertVirtualFileToType: file.isVirtual ? types.xlsx : undefined,
        },
      ],
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name: file.name ?? 'Spreadsheet',
      byteCount: file.size,
    };
  },

  releaseFile: uri => deletePath(toFilePath(uri)),
};
