import { screen } from '@testing-library/react-native';

import type { Dose } from '@/core/queries/doses';
import { buildDoseLog } from '@dev/in-memory-api/routes/doses';
import { buildOwnerAccount, createInMemoryApi, flushRequests, renderApp } from '@dev/testing';

function renderWithDose(dose: Dose) {
  const api = createInMemoryApi();
  const log = buildDoseLog({ doses: [dose] });
  api.doseLogs.push(log);
  return renderApp({
    url: `/doses/${log.prescriptionId}`,
    api,
    account: buildOwnerAccount(),
    now: '2027-01-12T09:00:00Z',
  });
}

it("records today's dose as given from its checkbox", async () => {
  const { api, user } = await renderWithDose({ dueAt: '2027-01-12T08:00:00.000Z', status: 'due' });

  await user.press(screen.getByRole('checkbox', { name: 'Meloxicam at 08:00 given' }));
  await flushRequests();

  expect(api.doseLogs).toMatchObject([{ doses: [{ status: 'given' }] }]);
});

it("records an earlier day's missed dose as skipped", async () => {
  const { user } = await renderWithDose({ dueAt: '2027-01-11T08:00:00.000Z', status: 'missed' });

  await user.press(screen.getByRole('button', { name: 'Yesterday, 08:00 Missed' }));
  await user.press(screen.getByRole('menuitem', { name: 'Mark as skipped' }));
  await flushRequests();

  expect(screen.getByRole('button', { name: 'Yesterday, 08:00 Skipped' })).toBeOnTheScreen();
});

it('restores the previous outcome on Undo', async () => {
  const { api, user } = await renderWithDose({ dueAt: '2027-01-12T08:00:00.000Z', status: 'skipped' });
  await user.press(screen.getByRole('checkbox', { name: 'Meloxicam at 08:00 given' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  await flushRequests();

  expect(api.doseLogs).toMatchObject([{ doses: [{ status: 'skipped' }] }]);
});
