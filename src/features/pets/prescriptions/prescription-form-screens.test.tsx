import { screen } from '@testing-library/react-native';

import { createFakeDevice, flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function renderFilledForm() {
  const app = await renderPetRoute('/prescriptions/new');
  await app.user.paste(screen.getByLabelText('Medicine'), 'Meloxicam');
  await app.user.paste(screen.getByLabelText('Dose'), '1.5 ml');
  await app.user.press(screen.getByRole('radio', { name: 'Once a day' }));
  return app;
}

it('saves a seven-day course with its dose time', async () => {
  const { api, user } = await renderFilledForm();

  await user.press(screen.getByRole('radio', { name: '7 days' }));
  await user.press(screen.getByRole('button', { name: 'Add a time' }));
  await user.paste(screen.getByLabelText('Selected time'), '20:00');
  await user.press(getSaveButton());
  await flushRequests();

  expect(api.petRecords.prescriptions).toMatchObject([
    { startOn: '2027-01-12', endOn: '2027-01-18', doseTimes: ['20:00'] },
  ]);
});

it('keeps the picked photo for a retry when saving fails offline', async () => {
  const { api, user, setOnline } = await renderFilledForm();
  await user.press(screen.getByRole('button', { name: /^Add photo/ }));
  await user.press(screen.getByRole('menuitem', { name: 'Take a photo' }));
  await setOnline(false);
  await user.press(getSaveButton());
  await flushRequests();

  await setOnline(true);
  await user.press(getSaveButton());
  await flushRequests();

  expect(api.petRecords.prescriptions).toMatchObject([{ drug: 'Meloxicam', photoPath: api.uploads[0].path }]);
});

it('removes the stored photo of an edited prescription', async () => {
  const { api, user } = await renderPetRoute('/prescriptions/meloxicam', {
    prescriptions: [{ id: 'meloxicam', photoPath: 'label.jpg' }],
  });

  await user.press(screen.getByRole('button', { name: /^Remove photo/ }));
  await user.press(getSaveButton());
  await flushRequests();

  expect(api.petRecords.prescriptions).toMatchObject([{ id: 'meloxicam', photoPath: null }]);
});

it.each([
  [['08:00'], 1],
  [[], 0],
])(
  'saving the dose times %j requests the notification permission %i times',
  async (doseTimes, expectedCount) => {
    const { device, user } = await renderPetRoute('/prescriptions/meloxicam', {
      prescriptions: [{ id: 'meloxicam', doseTimes }],
      device: createFakeDevice({ notifications: 'undetermined' }),
    });

    await user.press(getSaveButton());
    await flushRequests();

    expect(device.permissions.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);
