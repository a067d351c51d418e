import { getNativeModule } from '@dev/testing/native-modules';

import { nativeLocation } from './location';

const locationModule = getNativeModule('ExpoLocation');

jest.useFakeTimers();

it('returns a recently cached position', async () => {
  locationModule.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 51, longitude: -2 } });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ lat: 51, lng: -2 });
});

it('requests a new position when none is cached', async () => {
  locationModule.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 52, longitude: -1 } });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ lat: 52, lng: -1 });
});

it('returns null when location services are off', async () => {
  locationModule.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));

  expect(await nativeLocation.getCurrentPosition()).toBeNull();
});

it('returns null when no position arrives within 5 seconds', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const position = nativeLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await position).toBeNull();
});

it("does not open Android's location settings dialog", async () => {
  await nativeLocation.getCurrentPosition();

  expect(locationModule.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
