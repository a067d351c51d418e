import { getNativeModule } from '@dev/testing/native-modules';

import { nativePhotos } from './photos';

const pickerModule = getNativeModule('ExponentImagePicker');
const manipulatorModule = getNativeModule('ExpoImageManipulator');
const imageModule = getNativeModule('ExpoImage');
const startUpload = jest.spyOn(getNativeModule('FileSystem').FileSystemUploadTask.prototype, 'start');

const UPLOAD_URL = 'https://api.test/uploads?purpose=pet';

function mockImageManipulator(originalSize) {
  let size = originalSize;
  const saveAsync = jest.fn(async () => ({ uri: 'file:///resized.jpg', ...size }));
  const context = {
    resize: (nextSize) => {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  manipulatorModule.manipulate.mockReturnValue(context);
  return { saveAsync };
}

it('resizes a library photo to a long edge of 1600 px', async () => {
  pickerModule.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });
  mockImageManipulator({ width: 3024, height: 4032 });

  expect(await nativePhotos.pickPhotos(1, jest.fn())).toEqual([
    { uri: 'file:///resized.jpg', width: 1200, height: 1600 },
  ]);
});

it('saves a camera photo as JPEG at quality 0.8', async () => {
  pickerModule.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.jpg' }] });
  const { saveAsync } = mockImageManipulator({ width: 4032, height: 3024 });

  await nativePhotos.takePhoto(jest.fn());

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('passes the selection limit to the system picker', async () => {
  pickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await nativePhotos.pickPhotos(3, jest.fn());

  expect(pickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('returns null when the user cancels the camera', async () => {
  pickerModule.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.takePhoto(jest.fn())).toBeNull();
});

it('reports no resize when the user cancels the library', async () => {
  pickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResizeStart = jest.fn();

  await nativePhotos.pickPhotos(1, onResizeStart);

  expect(onResizeStart).not.toHaveBeenCalled();
});

it('uploads the file with the headers of the request in a foreground session', async () => {
  const request = new Request(UPLOAD_URL, { method: 'POST', headers: { authorization: 'Bearer token' } });

  await nativePhotos.uploadPhoto(request, 'file:///resized.jpg');

  expect(startUpload).toHaveBeenCalledWith(
    UPLOAD_URL,
    expect.objectContaining({ uri: 'file:///resized.jpg' }),
    expect.objectContaining({
      httpMethod: 'POST',
      headers: { authorization: 'Bearer token' },
      sessionType: 'foreground',
    }),
  );
});

it('returns the status and body of a refused upload', async () => {
  startUpload.mockResolvedValueOnce({ status: 413, body: '{"code":"payload_too_large"}', headers: {} });

  const response = await nativePhotos.uploadPhoto(new Request(UPLOAD_URL), 'file:///resized.jpg');

  expect(response.status).toBe(413);
  expect(await response.json()).toEqual({ code: 'payload_too_large' });
});

it('reports upload progress as a fraction', async () => {
  const onProgress = jest.fn();
  const upload = nativePhotos.uploadPhoto(new Request(UPLOAD_URL), 'file:///resized.jpg', onProgress);
  const [uploadTask] = startUpload.mock.contexts;

  uploadTask.emit('progress', { bytesSent: 50, totalBytes: 200 });
  await upload;

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('clears the memory and disk image caches', async () => {
  await nativePhotos.clearImageCache();

  expect(imageModule.clearMemoryCache).toHaveBeenCalled();
  expect(imageModule.clearDiskCache).toHaveBeenCalled();
});
