import { limitPhotoSize } from './photo-size';

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [8000, 1, 1600, 1],
])('limits %i x %i to %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(limitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
