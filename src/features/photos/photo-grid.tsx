import { type ReactElement, useState } from 'react';

import type { ImageAccess } from '@/core/queries/images';
import { Grid } from '@/ui';

import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

export const PHOTO_COLUMN_COUNT = 3;

/** Read-only thumbnails that open the full-screen viewer. */
export function PhotoGrid({ paths, access }: { paths: string[]; access: ImageAccess }): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = paths.map((path) => ({ path, access }));

  return (
    <>
      <Grid columnCount={PHOTO_COLUMN_COUNT}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.path}
            photo={photo}
            label={`Photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          />
        ))}
      </Grid>
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </>
  );
}
