import { formatPickerValue, getPickerBounds, parsePickerValue } from './picker-value';

it.each([
  ['date', '2027-03-28'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '01:30'],
  ['time', '23:59'],
])('round-trips the %s value %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

it('includes the whole first and last day in the bounds', () => {
  expect(getPickerBounds({ minimumDate: '2027-04-01', maximumDate: '2027-04-30' })).toEqual({
    minimumDate: new Date('2027-04-01T00:00'),
    maximumDate: new Date('2027-04-30T23:59'),
  });
});
