import type { ReactElement } from 'react';

import { MAX_PET_PHOTO_COUNT, type PetPhoto } from '@/core/queries/pet-photos';
import { AddPhotoTile } from '@/features/photos/add-photo-tile';
import { PhotoPermissionBanner } from '@/features/photos/photo-permission';
import { PhotoTile } from '@/features/photos/photo-tile';
import { AppText, Badge, Grid, IconLabel, Section } from '@/ui';

export interface PhotoHandlers {
  /** Absent while no photo can be added. */
  onAddPhoto?: () => void;
  onOpenPhoto: (index: number) => void;
}

interface PhotosSectionProps extends PhotoHandlers {
  photos: PetPhoto[];
}

export function PhotosSection({ photos, onAddPhoto, onOpenPhoto }: PhotosSectionProps): ReactElement {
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
            onPress={() => onOpenPhoto(index)}
          />
        ))}
        {onAddPhoto && <AddPhotoTile label="Add photo to the gallery" onPress={onAddPhoto} />}
      </Grid>
      {onAddPhoto && <PhotoPermissionBanner />}
    </Section>
  );
}
