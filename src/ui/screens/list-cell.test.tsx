import { render, screen } from '@testing-library/react-native';

import { ListCell } from './list-cell';

it('passes a late layout event to the latest handler', () => {
  const handledIndexes: number[] = [];
  render(<ListCell testID="cell" onLayout={() => handledIndexes.push(1)} />);
  const deliverLayoutEvent = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<ListCell testID="cell" onLayout={() => handledIndexes.push(0)} />);

  deliverLayoutEvent();

  expect(handledIndexes).toEqual([0]);
});
