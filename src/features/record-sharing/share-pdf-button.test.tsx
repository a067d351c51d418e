import { screen } from '@testing-library/react-native';

import { flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

it('shares the record without a connection', async () => {
  const { user, device, setOnline } = await renderPetRoute('', { vaccinations: [{ name: 'Rabies' }] });
  await setOnline(false);

  await user.press(screen.getByRole('button', { name: 'Share as PDF' }));
  await flushRequests();

  expect(device.sharing.sharePdf).toHaveBeenCalledWith({
    fileName: 'Biscuit health summary.pdf',
    html: expect.stringContaining('Rabies'),
  });
});

it('reports a failure to create the PDF', async () => {
  const { user, device } = await renderPetRoute('');
  device.sharing.sharePdf.mockRejectedValue(new Error('No space left on device'));

  await user.press(screen.getByRole('button', { name: 'Share as PDF' }));
  await flushRequests();

  expect(screen.getByText(/We couldn't create the PDF/)).toBeOnTheScreen();
});
