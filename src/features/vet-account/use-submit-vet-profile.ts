import { useCreateAccount } from '@/core/queries/account';
import { useFindNearestCity } from '@/core/queries/geocoding';
import type { ApiMutation } from '@/core/queries/use-api-mutation';
import { useSaveVetProfile, type VetProfile } from '@/core/queries/vet-profile';
import { useOptionalAccount } from '@/core/session';
import { type UploadProgress, usePhotoMutation } from '@/features/photos/use-photo-mutation';

import type { VetProfileValues } from './vet-profile-form';

/** In setup it first creates the account, which uploads need. The clinic takes the zone of the city nearest its pin. */
export function useSubmitVetProfile(): ApiMutation<VetProfile, VetProfileValues> & {
  uploadProgress: UploadProgress;
} {
  const account = useOptionalAccount();
  const createAccount = useCreateAccount();
  const findNearestCity = useFindNearestCity();
  const saveProfile = useSaveVetProfile();

  return usePhotoMutation(
    async ({ photo, licencePhoto, position, ...details }: VetProfileValues, uploadPhoto) => {
      if (account === null) await createAccount.mutateAsync({ role: 'vet', name: details.name });
      const { timeZone } = await findNearestCity.mutateAsync(position);
      return saveProfile.mutateAsync({
        ...details,
        ...position,
        timeZone,
        licencePhotoPath: await uploadPhoto(licencePhoto, 'licence'),
        photoPath: photo && (await uploadPhoto(photo, 'profile')),
      });
    },
  );
}
