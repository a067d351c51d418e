import { screen } from '@testing-library/react-native';

import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildOwnerAccount, createInMemoryApi, renderApp } from '@dev/testing';

import { DueRemindersSection } from './due-reminders-section';

it('lists five of seven due reminders and counts the rest', async () => {
  const api = createInMemoryApi();
  api.reminders.push(
    ...Array.from({ length: 7 }, () => buildReminder({ dueAt: '2027-01-12T08:00:00.000Z' })),
  );

  await renderApp({
    url: '/due',
    routes: { '(owner)/due': DueRemindersSection },
    api,
    account: buildOwnerAccount(),
    now: '2027-01-12T09:00:00Z',
  });

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'See 2 more' })).toBeOnTheScreen();
});
