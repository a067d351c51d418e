import { getEnclosingRegion, getStreetLevelRegion } from './map-region';

it('encloses the markers and the user position', () => {
  const markers = [{ position: { lat: 51, lng: -3 } }, { position: { lat: 52, lng: -2 } }];

  const region = getEnclosingRegion(markers, { lat: 53, lng: -2.5 });

  expect(region).toEqual({ latitude: 52, longitude: -2.5, latitudeDelta: 2, longitudeDelta: 1 });
});

it('shows a single marker at street level', () => {
  const position = { lat: 51, lng: -3 };

  expect(getEnclosingRegion([{ position }])).toEqual(getStreetLevelRegion(position));
});

it('returns undefined when there is no position', () => {
  expect(getEnclosingRegion([])).toBeUndefined();
});
