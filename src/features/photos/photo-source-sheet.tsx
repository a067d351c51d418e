import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactElement } from 'react';

import { useAdapters } from '@/core/device/adapters';
import type { LocalPhoto } from '@/core/device/types/photos';
import { usePermission } from '@/core/device/use-permission';
import { ActionSheet, type SheetStateProps, useToast } from '@/ui';

interface PhotoSourceSheetProps extends SheetStateProps {
  selectionLimit: number;
  /** Not called when the user cancels or denies the permission. */
  onPick: (uris: string[]) => void;
}

export function PhotoSourceSheet({
  selectionLimit,
  onPick,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { photos } = useAdapters();
  const libraryPermission = usePermission('photos');
  const cameraPermission = usePermission('camera');
  const { showToast, hideToast } = useToast();

  function showProgress(): void {
    showToast({
      tone: 'progress',
      message: selectionLimit > 1 ? 'Preparing your photos…' : 'Preparing your photo…',
    });
  }

  async function readLibrary(): Promise<LocalPhoto[]> {
    const status = await libraryPermission.requestPermission();
    return status === 'granted' ? photos.pickPhotos(selectionLimit, showProgress) : [];
  }

  async function readCamera(): Promise<LocalPhoto[]> {
    if ((await cameraPermission.requestPermission()) !== 'granted') {
      const action = { label: 'Open settings', onPress: () => void cameraPermission.openSettings() };
      showToast({ tone: 'error', message: 'Camera access is off.', action });
      return [];
    }
    const photo = await photos.takePhoto(showProgress);
    return photo ? [photo] : [];
  }

  async function pickPhotos(readSource: () => Promise<LocalPhoto[]>): Promise<void> {
    try {
      // The file chooser of older Android versions ignores the selection limit.
      const pickedPhotos = (await readSource()).slice(0, selectionLimit);
      if (pickedPhotos.length === 0) return;
      hideToast();
      onPick(pickedPhotos.map((photo) => photo.uri));
    } catch {
      showToast({ tone: 'error', message: "We couldn't open that photo. Try another one." });
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Add photo"
      actions={[
        { label: 'Choose from library', icon: ImagesIcon, onPress: () => void pickPhotos(readLibrary) },
        { label: 'Take a photo', icon: CameraIcon, onPress: () => void pickPhotos(readCamera) },
      ]}
    />
  );
}
