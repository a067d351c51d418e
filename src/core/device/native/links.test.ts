import { Linking, Platform } from 'react-native';

import { nativeLinks } from './links';

it.each([
  ['(0117) 496-0123', 'tel:01174960123'],
  ['+44 (0)117 496 0123', 'tel:+441174960123'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await nativeLinks.callPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it("opens directions in the platform's maps app", async () => {
  await nativeLinks.openDirections({ lat: 51.45, lng: -2.59 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.45,-2.59',
      android: 'https://www.google.com/maps/dir/?api=1&destination=51.45,-2.59',
    }),
  );
});
