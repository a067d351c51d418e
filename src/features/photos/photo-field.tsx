import { type ReactElement, useState } from 'react';

import { Column, Field, Grid, useSheetState } from '@/ui';

import { AddPhotoTile } from './add-photo-tile';
import { getPhotoKey, type Photo } from './photo';
import { PHOTO_COLUMN_COUNT } from './photo-grid';
import { PhotoPermissionBanner } from './photo-permission';
import { PhotoSourceSheet } from './photo-source-sheet';
import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';
import type { UploadProgress } from './use-photo-mutation';

interface PhotoFieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  /** From the usePhotoMutation that saves the form. */
  uploadProgress: UploadProgress;
  hint?: string;
  error?: string;
}

export function PhotoListField({
  value: photos,
  onChange,
  maxCount,
  uploadProgress,
  ...fieldProps
}: PhotoFieldProps<Photo[]> & { maxCount: number }): ReactElement {
  const sourceSheet = useSheetState();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const remainingCount = maxCount - photos.length;

  return (
    <Field {...fieldProps}>
      <Column gap="md">
        <Grid columnCount={PHOTO_COLUMN_COUNT}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={getPhotoKey(photo)}
              photo={photo}
              label={maxCount === 1 ? fieldProps.label : `Photo ${index + 1}`}
              uploadFraction={uploadProgress[getPhotoKey(photo)]}
              onPress={() => setViewedIndex(index)}
              onRemove={() => onChange(photos.filter((otherPhoto) => otherPhoto !== photo))}
            />
          ))}
          {remainingCount > 0 && (
            <AddPhotoTile label={`Add ${fieldProps.label.toLowerCase()}`} onPress={sourceSheet.open} />
          )}
        </Grid>
        {remainingCount > 0 && <PhotoPermissionBanner />}
      </Column>
      <PhotoSourceSheet
        {...sourceSheet.props}
        selectionLimit={remainingCount}
        onPick={(uris) => onChange([...photos, ...uris.map((uri) => ({ uri }))])}
      />
      {viewedIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Field>
  );
}

export function PhotoField({ value, onChange, ...fieldProps }: PhotoFieldProps<Photo | null>): ReactElement {
  return (
    <PhotoListField
      {...fieldProps}
      maxCount={1}
      value={value ? [value] : []}
      onChange={([photo]) => onChange(photo ?? null)}
    />
  );
}
