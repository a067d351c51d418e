import { format24HourTime } from './date-time-format';

it('writes the hour after midnight as 00 when the engine writes it as 24', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce({ format: () => '24:30' });

  expect(format24HourTime('2027-01-12T00:30:00Z', 'en-US', 'UTC')).toBe('00:30');
});
