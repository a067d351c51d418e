import type { ReactElement } from 'react';

import { WriteErrorBanner } from '@/core/components';
import { formatCount } from '@/core/format';
import { UnsavedChangesGuard } from '@/core/forms';
import { AppText, Button, ButtonRow, ProgressBar } from '@/ui';

import type { PhotoQueue } from './use-photo-queue';

export function PhotoQueueStatus({ queue }: { queue: PhotoQueue }): ReactElement {
  const photoCount = formatCount(queue.queuedCount, 'photo');
  if (queue.upload.error === null) {
    return (
      <>
        <AppText variant="label">Uploading {photoCount}…</AppText>
        <ProgressBar label="Uploading photo" value={queue.uploadFraction} />
      </>
    );
  }

  return (
    <>
      <AppText variant="label">{photoCount} not added yet</AppText>
      <WriteErrorBanner error={queue.upload.error} />
      <ButtonRow>
        <Button label="Discard" variant="outline" size="small" onPress={queue.discardPhotos} />
        <Button label="Retry upload" size="small" onPress={queue.retryUploads} />
      </ButtonRow>
      <UnsavedChangesGuard hasChanges mutation={queue.upload} />
    </>
  );
}
