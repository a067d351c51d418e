import type { ReactElement } from 'react';

import { useImageSource } from '@/core/queries/images';
import { Avatar, type AvatarSize } from '@/ui';

interface VetAvatarProps {
  vet: { name: string; photoPath: string | null };
  size?: AvatarSize;
}

export function VetAvatar({ vet, size }: VetAvatarProps): ReactElement {
  return <Avatar name={vet.name} size={size} {...useImageSource(vet.photoPath, 'thumbnail', 'public')} />;
}
