import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format';
import type { PetPhoto } from '@/core/queries/pet-photos';
import { useIsPhotoAccessDenied } from '@/features/photos/photo-permission';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { Chip } from '@/ui';

interface HeroPhotoButtonProps {
  photos: PetPhoto[];
  onAddPhoto?: () => void;
}

/** Opens the pet's photos, or adds the first one. */
export function HeroPhotoButton({ photos, onAddPhoto }: HeroPhotoButtonProps): ReactElement | null {
  const isPhotoAccessDenied = useIsPhotoAccessDenied();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (photos.length > 0) {
    return (
      <>
        <Chip
          label={formatCount(photos.length, 'photo')}
          icon={ImagesIcon}
          onPress={() => setIsViewerOpen(true)}
        />
        {isViewerOpen && <PhotoViewer photos={photos} onClose={() => setIsViewerOpen(false)} />}
      </>
    );
  }
  if (!onAddPhoto || isPhotoAccessDenied) return null;
  return <Chip label="Add photo" icon={CameraIcon} onPress={onAddPhoto} />;
}
