import { screen } from '@testing-library/react-native';

import { buildBooking } from '@dev/in-memory-api/routes/bookings';
import { buildVetAccount, createInMemoryApi, flushRequests, pressButton, renderApp } from '@dev/testing';

const MONDAY_RULE = { weekday: 1, start: '09:00', end: '12:30', slotMinutes: 30 };

async function renderHours(rules = [MONDAY_RULE]) {
  const api = createInMemoryApi();
  api.availability.rules = rules;
  const app = await renderApp({ url: '/hours', api, account: buildVetAccount() });

  async function pickTime(fieldName, time) {
    await pressButton(fieldName);
    await app.user.paste(screen.getByLabelText('Selected time'), time);
  }

  return { ...app, pickTime };
}

it('saves the standard week with one press', async () => {
  const { api } = await renderHours([]);

  await pressButton('Use standard hours');

  expect(api.availability.rules.map((rule) => rule.weekday)).toEqual([1, 2, 3, 4, 5]);
});

it('saves a second range for a day', async () => {
  const { api } = await renderHours();
  await pressButton(/^Monday/);

  await pressButton('Add hours');
  await pressButton('Save');

  expect(api.availability.rules).toEqual([MONDAY_RULE, { ...MONDAY_RULE, start: '13:30', end: '15:30' }]);
});

it('saves an end of 00:00 as 24:00', async () => {
  const { api, pickTime } = await renderHours();
  await pressButton(/^Monday/);

  await pickTime('End time, 12:30', '00:00');
  await pressButton('Save');

  expect(api.availability.rules).toEqual([{ ...MONDAY_RULE, end: '24:00' }]);
});

it('copies a day to the chosen weekdays', async () => {
  const { api, user } = await renderHours();
  await pressButton(/^Monday/);

  await pressButton('Copy to other days');
  await user.press(screen.getByRole('checkbox', { name: 'Fri' }));
  await pressButton('Save');

  expect(api.availability.rules).toEqual([MONDAY_RULE, { ...MONDAY_RULE, weekday: 5 }]);
});

it('disables Save while two ranges overlap', async () => {
  const { pickTime } = await renderHours([MONDAY_RULE, { ...MONDAY_RULE, start: '13:30', end: '17:00' }]);
  await pressButton(/^Monday/);

  await pickTime('Start time, 13:30', '12:00');

  expect(screen.getByText('This overlaps 09:00 – 12:30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the edited day when saving fails offline', async () => {
  const { api, user } = await renderHours();
  await pressButton(/^Monday/);
  await user.press(screen.getByRole('radio', { name: '20 min' }));
  api.setCondition('offline');

  await pressButton('Save');

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '20 min' })).toBeChecked();
});

it('restores the hours of a closed day on Undo', async () => {
  const { api, user } = await renderHours();
  await user.press(screen.getByRole('switch', { name: 'Open on Monday' }));
  await flushRequests();

  await pressButton('Undo');

  expect(api.availability.rules).toEqual([MONDAY_RULE]);
});

it('reports a failed Undo after the vet has left the screen', async () => {
  const { api, user } = await renderHours();
  await user.press(screen.getByRole('switch', { name: 'Open on Monday' }));
  await flushRequests();
  await pressButton('Back');
  api.setCondition('serverError');

  await pressButton('Undo');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

it('lists the bookings that a change leaves outside the hours', async () => {
  const { api, user } = await renderHours();
  api.schedule.conflictingBookings.push(buildBooking());
  await user.press(screen.getByRole('switch', { name: 'Open on Monday' }));

  await pressButton(/^1 visit outside your hours/);

  expect(screen.getByRole('button', { name: /^Biscuit/ })).toBeOnTheScreen();
});
