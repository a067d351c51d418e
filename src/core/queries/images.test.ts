import { act } from '@testing-library/react-native';

import { MissingPhotoError } from '@/core/api';
import { buildOwnerAccount, buildVetAccount, flushRequests, PICKED_PHOTO, renderAppHook } from '@dev/testing';

import { useImageSource, useUploadPhoto } from './images';

describe('useImageSource', () => {
  it('requests the given size with the bearer header', async () => {
    const { getResult } = await renderAppHook(() => useImageSource('photo.jpg', 'full', 'public'));

    expect(getResult().source).toEqual({
      uri: 'https://api.test/images/photo.jpg?size=full',
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
    });
  });

  it.each([
    ['memory-disk', 'record', 'an owner', buildOwnerAccount()],
    ['memory-disk', 'record', 'an owner who moderates', buildOwnerAccount({ isModerator: true })],
    ['memory-disk', 'public', 'a vet', buildVetAccount()],
    ['memory', 'record', 'a vet', buildVetAccount()],
    ['memory', 'moderation', 'an owner who moderates', buildOwnerAccount({ isModerator: true })],
  ])('uses the %s cache for a %s image that %s views', async (expectedPolicy, access, _viewer, account) => {
    const { getResult } = await renderAppHook(() => useImageSource('photo.jpg', 'full', access), account);

    expect(getResult().cachePolicy).toBe(expectedPolicy);
  });
});

describe('useUploadPhoto', () => {
  it('returns the path of the upload with the given purpose', async () => {
    const { api, getResult } = await renderAppHook(useUploadPhoto);

    act(() => getResult().mutate({ uri: PICKED_PHOTO.uri, purpose: 'pet' }));
    await flushRequests();

    expect(api.uploads).toMatchObject([{ purpose: 'pet', path: getResult().data.path }]);
  });

  it('fails with MissingPhotoError when the picked file no longer exists', async () => {
    const { device, getResult } = await renderAppHook(useUploadPhoto);
    device.photos.hasPhotoFile.mockReturnValue(false);

    act(() => getResult().mutate({ uri: PICKED_PHOTO.uri, purpose: 'pet' }));
    await flushRequests();

    expect(getResult().error).toBeInstanceOf(MissingPhotoError);
  });
});
