import { getNativeModule } from '@dev/testing/native-modules';

import { nativePermissions } from './permissions';

describe.each([
  ['location', 'ExpoLocation', 'getForegroundPermissionsAsync', 'requestForegroundPermissionsAsync'],
  ['photos', 'ExponentImagePicker', 'getMediaLibraryPermissionsAsync', 'requestMediaLibraryPermissionsAsync'],
  ['camera', 'ExponentImagePicker', 'getCameraPermissionsAsync', 'requestCameraPermissionsAsync'],
  ['notifications', 'ExpoNotificationPermissionsModule', 'getPermissionsAsync', 'requestPermissionsAsync'],
])('%s permission', (kind, moduleName, getMethodName, requestMethodName) => {
  it.each([
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['granted', { status: 'granted', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ])('is %s when the system reports %j', async (expectedStatus, response) => {
    getNativeModule(moduleName)[getMethodName].mockResolvedValue(response);

    expect(await nativePermissions.getStatus(kind)).toBe(expectedStatus);
  });

  it('returns the result of the system prompt', async () => {
    getNativeModule(moduleName)[requestMethodName].mockResolvedValue({
      status: 'granted',
      canAskAgain: true,
    });

    expect(await nativePermissions.requestPermission(kind)).toBe('granted');
  });
});
