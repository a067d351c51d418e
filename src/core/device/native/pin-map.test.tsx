import '@dev/testing/native-modules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { NativePinMap } from './pin-map';

const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: 52, longitude: -2 } } };

function renderPinMap() {
  const props = { accessibilityLabel: 'Clinic', position: { lat: 51, lng: -3 }, onPositionChange: jest.fn() };
  render(<NativePinMap {...props} />);
  const mapView = screen.UNSAFE_getByType('RNMapsMapView');
  fireEvent(mapView, 'mapReady');
  return { props, mapView };
}

it('reports the position where the pin is dropped', () => {
  const { props } = renderPinMap();

  fireEvent(screen.getByLabelText('Map pin'), 'dragEnd', COORDINATE_EVENT);

  expect(props.onPositionChange).toHaveBeenCalledWith({ lat: 52, lng: -2 });
});

it('reports the position where the map is tapped', () => {
  const { props, mapView } = renderPinMap();

  fireEvent.press(mapView, COORDINATE_EVENT);

  expect(props.onPositionChange).toHaveBeenCalledWith({ lat: 52, lng: -2 });
});

it('centres the camera on a new position', () => {
  const { props } = renderPinMap();

  screen.rerender(<NativePinMap {...props} position={{ lat: 53, lng: -1 }} />);

  expect(animateCamera).toHaveBeenLastCalledWith({ center: { latitude: 53, longitude: -1 } });
});
