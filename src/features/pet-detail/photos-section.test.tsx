import { screen } from '@testing-library/react-native';

import { createFakeDevice, flushRequests } from '@dev/testing';
import { renderPetRoute } from '@dev/testing/render-pet-route';

const ADD_BUTTON = { name: 'Add photo to the gallery' };

async function addPhoto(user, source = 'Choose from library') {
  await user.press(screen.getByRole('button', ADD_BUTTON));
  await user.press(screen.getByRole('menuitem', { name: source }));
  await flushRequests();
}

describe('adding a photo', () => {
  it('limits the selection to the remaining count', async () => {
    const { device, user } = await renderPetRoute('', { photoCount: 8 });

    await addPhoto(user);

    expect(device.photos.pickPhotos).toHaveBeenCalledWith(2, expect.any(Function));
  });

  it('shows progress until the picked photos are resized', async () => {
    const { device, user } = await renderPetRoute('');
    let finishResize;
    device.photos.pickPhotos.mockImplementation((_selectionLimit, onResizeStart) => {
      onResizeStart();
      return new Promise((resolve) => (finishResize = resolve));
    });

    await addPhoto(user);
    expect(screen.getByText('Preparing your photos…')).toBeOnTheScreen();

    finishResize([{ uri: 'file:///resized.jpg', width: 1600, height: 1200 }]);
    await flushRequests();
    expect(screen.queryByText('Preparing your photos…')).not.toBeOnTheScreen();
  });

  it('is not offered for a pet with 10 photos', async () => {
    await renderPetRoute('', { photoCount: 10 });

    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', ADD_BUTTON)).not.toBeOnTheScreen();
  });

  it('shows the progress of the upload', async () => {
    const { device, user } = await renderPetRoute('');
    device.photos.uploadPhoto.mockImplementation(
      (_request, _uri, onProgress) => new Promise(() => onProgress(0.4)),
    );

    await addPhoto(user);

    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  it('reports an upload that fails after the screen was left', async () => {
    const { device, user } = await renderPetRoute('');
    let failUpload;
    device.photos.uploadPhoto.mockReturnValue(new Promise((_resolve, reject) => (failUpload = reject)));
    await addPhoto(user);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    failUpload(new Error('The connection was lost'));
    await flushRequests();

    expect(screen.getByText('Not all of your photos were added.')).toBeOnTheScreen();
  });

  it('stores one photo when a failed upload is retried', async () => {
    const { api, user } = await renderPetRoute('');
    api.setCondition('lostResponse');
    await addPhoto(user);

    api.setCondition('online');
    await user.press(screen.getByRole('button', { name: 'Retry upload' }));
    await flushRequests();

    expect(api.petRecords.photos).toHaveLength(1);
  });

  it.each(['denied', 'blocked'])(
    'is disabled, with a link to settings, when photo access is %s',
    async (photos) => {
      const { device, user } = await renderPetRoute('', { device: createFakeDevice({ photos }) });

      await user.press(screen.getByRole('button', { name: 'Open settings' }));

      expect(screen.getByRole('button', ADD_BUTTON)).toBeDisabled();
      expect(device.permissions.openSettings).toHaveBeenCalled();
    },
  );

  it('continues after the first permission prompt is accepted', async () => {
    const { user } = await renderPetRoute('', { device: createFakeDevice({ photos: 'undetermined' }) });

    await addPhoto(user);

    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked'])('says so when camera access is %s', async (camera) => {
    const { user } = await renderPetRoute('', { device: createFakeDevice({ camera }) });

    await addPhoto(user, 'Take a photo');

    expect(screen.getByText('Camera access is off.')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('makes the visible photo the cover', async () => {
    const { api, user } = await renderPetRoute('', { photoCount: 2 });

    await user.press(screen.getByRole('button', { name: 'Photo 2' }));
    await user.press(screen.getByRole('button', { name: 'Use as cover' }));
    await flushRequests();

    expect(api.petRecords.photos).toMatchObject([{ id: 'photo-2' }, { id: 'photo-1' }]);
  });

  it('removes the visible photo after a confirmation', async () => {
    const { api, user } = await renderPetRoute('', { photoCount: 2 });

    await user.press(screen.getByRole('button', { name: '2 photos' }));
    await user.press(screen.getByRole('button', { name: 'Remove' }));
    await user.press(screen.getByRole('button', { name: 'Remove photo' }));
    await flushRequests();

    expect(api.petRecords.photos).toMatchObject([{ id: 'photo-2' }]);
  });
});
