import '@dev/testing/native-modules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { NativeMarkerMap } from './marker-map';

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockImplementation();

const MARKER = {
  id: 'vet-1',
  position: { lat: 51, lng: -3 },
  accessibilityLabel: 'Dr Okafor',
  content: null,
};
const MAP_PROPS = { accessibilityLabel: 'Vets', markers: [MARKER], userPosition: { lat: 52, lng: -2 } };

function getMapView() {
  return screen.UNSAFE_getByType('RNMapsMapView');
}

beforeEach(() => {
  fitToCoordinates.mockClear();
});

it('fits the markers and the user position when the map is ready', () => {
  render(<NativeMarkerMap {...MAP_PROPS} />);

  fireEvent(getMapView(), 'mapReady');

  expect(fitToCoordinates).toHaveBeenCalledWith(
    [
      { latitude: 51, longitude: -3 },
      { latitude: 52, longitude: -2 },
    ],
    expect.anything(),
  );
});

it('sets no padding before the map is ready', () => {
  render(<NativeMarkerMap {...MAP_PROPS} edgePadding={{ top: 150, right: 0, bottom: 250, left: 0 }} />);

  expect(getMapView().props.mapPadding).toBeUndefined();
});

it.each([
  ['keeps the viewport when a marker is selected', { isSelected: true }, 1],
  ['fits the viewport again when a marker moves', { position: { lat: 50, lng: -3 } }, 2],
])('%s', (_title, markerChange, expectedFitCount) => {
  render(<NativeMarkerMap {...MAP_PROPS} />);
  fireEvent(getMapView(), 'mapReady');

  screen.rerender(<NativeMarkerMap {...MAP_PROPS} markers={[{ ...MARKER, ...markerChange }]} />);

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

it('reports a press on a marker', () => {
  const onPress = jest.fn();
  render(<NativeMarkerMap {...MAP_PROPS} markers={[{ ...MARKER, onPress }]} />);
  fireEvent(getMapView(), 'mapReady');

  fireEvent.press(screen.getByLabelText('Dr Okafor'));

  expect(onPress).toHaveBeenCalled();
});
