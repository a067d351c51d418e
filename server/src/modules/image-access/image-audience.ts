import type { ImageUsage } from './image-access.repository.js';

/** Who may read an image. 'record_readers' are the pet's owner and the vets with record access. */
export type ImageAudience =
  'everyone' | 'uploader' | 'moderators' | 'uploader_and_moderators' | 'record_readers';

const AUDIENCE_BY_POST_STATUS = {
  draft: 'uploader',
  published: 'everyone',
  hidden: 'uploader_and_moderators',
} as const;

export function getImageAudience({ isAttached, purpose, postStatus }: ImageUsage): ImageAudience {
  if (!isAttached) {
    return 'uploader';
  }
  switch (purpose) {
    case 'profile':
      return 'everyone';
    case 'licence':
      return 'moderators';
    case 'pet':
    case 'prescription':
      return 'record_readers';
    case 'question':
    case 'cover':
      return postStatus ? AUDIENCE_BY_POST_STATUS[postStatus] : 'uploader';
  }
}
