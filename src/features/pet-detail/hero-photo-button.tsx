import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import { useIsPhotoAccessDenied } from '@/features/photos/photo-permission';
import { Chip } from '@/ui';

import type { PhotoHandlers } from './photos-section';

interface HeroPhotoButtonProps extends PhotoHandlers {
  photoCount: number;
}

/** Opens the pet's photos, or adds the first one. */
export function HeroPhotoButton({
  photoCount,
  onAddPhoto,
  onOpenPhoto,
}: HeroPhotoButtonProps): ReactElement | null {
  const isPhotoAccessDenied = useIsPhotoAccessDenied();

  if (photoCount > 0) {
    return <Chip label={formatCount(photoCount, 'photo')} icon={ImagesIcon} onPress={() => onOpenPhoto(0)} />;
  }
  if (!onAddPhoto || isPhotoAccessDenied) return null;
  return <Chip label="Add photo" icon={CameraIcon} onPress={onAddPhoto} />;
}
