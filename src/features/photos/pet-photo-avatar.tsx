import type { ReactElement } from 'react';

import type { Schemas } from '@/core/api';
import { useImageSource } from '@/core/queries/images';
import { type AvatarSize, PetAvatar } from '@/ui';

interface PetPhotoAvatarProps {
  species: Schemas['Species'];
  photoPath: string | null;
  size?: AvatarSize;
}

export function PetPhotoAvatar({ photoPath, ...avatarProps }: PetPhotoAvatarProps): ReactElement {
  return <PetAvatar {...avatarProps} {...useImageSource(photoPath, 'thumbnail', 'record')} />;
}
