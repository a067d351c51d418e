import { getNativeModule } from '@dev/testing/native-modules';

import { nativeSharing } from './sharing';

const printModule = getNativeModule('ExpoPrint');
const sharingModule = getNativeModule('ExpoSharing');
const fileSystemModule = getNativeModule('FileSystem');

const EXPORT_FILE = {
  url: 'https://api.test/me/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.zip',
  mimeType: 'application/zip',
};

printModule.printToFileAsync.mockImplementation(async () => {
  const printedFile = new fileSystemModule.FileSystemFile('file:///mock/cache/printed.pdf');
  printedFile.create();
  return { uri: printedFile.uri };
});

it('prints the document on A4 pages', async () => {
  await nativeSharing.sharePdf({ html: '<h1>Biscuit</h1>', fileName: 'Biscuit.pdf' });

  expect(printModule.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<h1>Biscuit</h1>', width: 595, height: 842 }),
  );
});

it.each([
  ['Biscuit.pdf', 'file:///mock/cache/Biscuit.pdf'],
  ['AC/DC?.pdf', 'file:///mock/cache/AC-DC-.pdf'],
])('shares the PDF named %s from %s', async (fileName, expectedUri) => {
  await nativeSharing.sharePdf({ html: '<h1>Summary</h1>', fileName });

  expect(sharingModule.shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/pdf' });
});

it('downloads a remote file with its headers', async () => {
  await nativeSharing.shareRemoteFile(EXPORT_FILE);

  const [url, , options] = fileSystemModule.downloadFileAsync.mock.lastCall;
  expect(url).toBe(EXPORT_FILE.url);
  expect(options.headers).toEqual(EXPORT_FILE.headers);
});

it('shares the downloaded file', async () => {
  await nativeSharing.shareRemoteFile(EXPORT_FILE);

  expect(sharingModule.shareAsync).toHaveBeenCalledWith('file:///mock/cache/export.zip', {
    mimeType: 'application/zip',
  });
});

it('rejects when the download fails', async () => {
  fileSystemModule.downloadFileAsync.mockRejectedValueOnce(new Error('response has status 500'));

  await expect(nativeSharing.shareRemoteFile(EXPORT_FILE)).rejects.toThrow('status 500');
});
