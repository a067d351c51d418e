import { type ReactElement, useState } from 'react';

import { Grid } from '@/ui';

import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

export const PHOTO_COLUMN_COUNT = 3;

/** Read-only thumbnails that open the full-screen viewer. */
export function PhotoGrid({ paths }: { paths: string[] }): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photos = paths.map((path) => ({ path }));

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
