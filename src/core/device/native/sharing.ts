import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { HtmlDocument, RemoteFile, SharingAdapter } from '../types/external-apps';

const A4_SIZE_POINTS = { width: 595, height: 842 };

// iOS takes its margins from this option; Android takes them from the document's @page rule.
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;

/** `fileName` may contain user input, such as a pet's name. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

async function sharePdf({ html, fileName }: HtmlDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
  const namedFile = getCacheFile(fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
}

async function shareRemoteFile({ url, headers, fileName, mimeType }: RemoteFile): Promise<void> {
  const file = await File.downloadFileAsync(url, getCacheFile(fileName), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

export const nativeSharing: SharingAdapter = { sharePdf, shareRemoteFile };
