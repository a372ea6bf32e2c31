import type { FilePicker } from '../../../app/src/services/device';

type InputAttributes = Partial<
  Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>
>;

/** Opens the browser's file dialog. Resolves with no files on cancel. */
export function chooseFiles(attributes: InputAttributes): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...attributes,
    });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    document.body.append(input);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx' });
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      name: file.name,
      byteCount: file.size,
    };
  },
  releaseFile: async uri => URL.revokeObjectURL(uri),
};
