import axios from 'axios';
import type { Sharing, Uploader } from '../../../app/src/services/device';
import { fetchBlob } from './blobs';
import { assertSwitchedOnline } from './network';

export const uploader: Uploader = {
  async uploadFile({
    url,
    headers,
    fieldName,
    fileUri,
    fileName,
    signal,
    onProgress,
  }) {
    const form = new FormData();
    form.append(fieldName, await fetchBlob(fileUri), fileName ?? 'photo.jpg');
    const response = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: event => onProgress(event.progress ?? 0),
    });
    return { status: response.status, body: response.data };
  },
};

/** A browser download stands in for the share sheet. */
export const sharing: Sharing = {
  async shareDownload({ url, headers, fileName }) {
    assertSwitchedOnline();
    const response = await fetch(url, { headers });
    if (!response.ok)
      return { status: response.status, body: await response.text() };
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    return { status: response.status, body: '' };
  },
};
