import { render, screen } from '@testing-library/react-native';

import { RatingLabel } from './rating-label';

it.each([
  [4.5, 2, '4.5 (2)'],
  [5, 1, '5.0 (1)'],
  [0, 0, 'New'],
  [null, 0, 'New'],
])('renders average %p and count %p as %p', (average, count, expectedText) => {
  render(<RatingLabel average={average} count={count} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
