import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from './text-field';

it.each([
  ['Limp', '4/5'],
  ['Limps', '5/5'],
  ['Limping', '7/5 · 2 too many'],
])('renders the counter for %p as %p', (value, expectedCounter) => {
  render(<TextField label="Reason" value={value} onChangeText={jest.fn()} characterLimit={5} />);

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

it('accepts text beyond characterLimit', async () => {
  const onChangeText = jest.fn();
  render(<TextField label="Reason" value="Limp" onChangeText={onChangeText} characterLimit={4} />);

  await userEvent.type(screen.getByLabelText('Reason'), 's');

  expect(onChangeText).toHaveBeenCalledWith('Limps');
});

it('replaces the hint with the error', () => {
  render(
    <TextField
      label="Name"
      value=""
      onChangeText={jest.fn()}
      hint="As on the licence"
      error="Enter a name."
    />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('As on the licence')).toBeNull();
});
