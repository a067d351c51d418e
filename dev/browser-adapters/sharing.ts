import type { HtmlDocument, RemoteFile, SharingAdapter } from '@/core/device/types/external-apps';

import { downloadBlob } from './download-blob';

/** Opens the document in a new tab, from which the browser can print it. */
async function sharePdf({ html }: HtmlDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

async function shareRemoteFile({ url, headers, fileName }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  downloadBlob(await response.blob(), fileName);
}

export const browserSharing: SharingAdapter = { sharePdf, shareRemoteFile };
