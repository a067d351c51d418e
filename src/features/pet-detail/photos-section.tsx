import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { DeleteSheet, useErrorToast } from '@/core/components';
import {
  MAX_PET_PHOTO_COUNT,
  type PetPhoto,
  useDeletePetPhoto,
  useSetCoverPhoto,
} from '@/core/queries/pet-photos';
import { AddPhotoTile } from '@/features/photos/add-photo-tile';
import { PhotoPermissionBanner } from '@/features/photos/photo-permission';
import { PhotoTile } from '@/features/photos/photo-tile';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { AppText, Badge, Button, ButtonRow, Grid, IconLabel, Section, useToast } from '@/ui';

interface PhotosSectionProps {
  petId: string;
  photos: PetPhoto[];
  /** Absent while no photo can be added. */
  onAddPhoto?: () => void;
}

export function PhotosSection({ petId, photos, onAddPhoto }: PhotosSectionProps): ReactElement {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const setCoverPhoto = useSetCoverPhoto(petId);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [photoToDelete, setPhotoToDelete] = useState<PetPhoto | null>(null);

  function chooseCover(photo: PetPhoto): void {
    setViewedIndex(null);
    setCoverPhoto.mutate(photo.id, {
      onSuccess: () => showToast({ message: 'Cover photo changed' }),
      onError: showErrorToast,
    });
  }

  function startDeletion(photo: PetPhoto): void {
    setViewedIndex(null);
    setPhotoToDelete(photo);
  }

  return (
    <Section title="Photos" trailing={<IconLabel label={`${photos.length} of ${MAX_PET_PHOTO_COUNT}`} />}>
      {photos.length === 0 && (
        <AppText variant="bodySmall" color="textMuted">
          No photos yet. The first one becomes the cover.
        </AppText>
      )}
      <Grid columnCount={4}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={`Photo ${index + 1}`}
            badge={index === 0 && <Badge label="Cover" />}
            onPress={() => setViewedIndex(index)}
          />
        ))}
        {onAddPhoto && <AddPhotoTile label="Add photo to the gallery" onPress={onAddPhoto} />}
      </Grid>
      {onAddPhoto && <PhotoPermissionBanner />}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
          renderFooter={(photo) => (
            <ButtonRow>
              {photo !== photos[0] && (
                <Button
                  label="Use as cover"
                  icon={StarIcon}
                  variant="soft"
                  onPress={() => chooseCover(photo)}
                />
              )}
              <Button
                label="Remove"
                icon={TrashIcon}
                variant="dangerSoft"
                onPress={() => startDeletion(photo)}
              />
            </ButtonRow>
          )}
        />
      )}
      {photoToDelete && (
        <DeletePhotoSheet petId={petId} photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
      )}
    </Section>
  );
}

interface DeletePhotoSheetProps {
  petId: string;
  photo: PetPhoto;
  onClose: () => void;
}

function DeletePhotoSheet({ petId, photo, onClose }: DeletePhotoSheetProps): ReactElement {
  const deletePhoto = useDeletePetPhoto(petId, photo.id);
  return (
    <DeleteSheet
      title="Remove this photo?"
      message="It will be removed from Tailwell. Your phone's own photos aren't affected."
      confirmLabel="Remove photo"
      successMessage="Photo removed"
      mutation={deletePhoto}
      onClose={onClose}
    />
  );
}
