import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { DeleteSheet, useErrorToast } from '@/core/components';
import { type PetPhoto, useDeletePetPhoto, useSetCoverPhoto } from '@/core/queries/pet-photos';
import type { PetRecord } from '@/core/queries/pets';
import { PhotoViewer } from '@/features/photos/photo-viewer';
import { Button, ButtonRow, useToast } from '@/ui';

interface PetPhotoViewerProps {
  record: PetRecord;
  /** Null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

/** The gallery's viewer, with the owner's actions for the visible photo. */
export function PetPhotoViewer({
  record: { pet, photos },
  initialIndex,
  onClose,
}: PetPhotoViewerProps): ReactElement {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const setCoverPhoto = useSetCoverPhoto(pet.id);
  const [photoToDelete, setPhotoToDelete] = useState<PetPhoto | null>(null);

  function chooseCover(photo: PetPhoto): void {
    onClose();
    setCoverPhoto.mutate(photo.id, {
      onSuccess: () => showToast({ message: 'Cover photo changed' }),
      onError: showErrorToast,
    });
  }

  function startDeletion(photo: PetPhoto): void {
    onClose();
    setPhotoToDelete(photo);
  }

  function renderActions(photo: PetPhoto): ReactElement {
    return (
      <ButtonRow>
        {photo !== photos[0] && (
          <Button label="Use as cover" icon={StarIcon} variant="soft" onPress={() => chooseCover(photo)} />
        )}
        <Button label="Remove" icon={TrashIcon} variant="dangerSoft" onPress={() => startDeletion(photo)} />
      </ButtonRow>
    );
  }

  return (
    <>
      {initialIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={initialIndex}
          onClose={onClose}
          renderFooter={renderActions}
        />
      )}
      {photoToDelete && (
        <DeletePhotoSheet petId={pet.id} photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
      )}
    </>
  );
}

interface DeletePhotoSheetProps {
  petId: string;
  photo: PetPhoto;
  onClose: () => void;
}

function DeletePhotoSheet({ petId, photo, onClose }: DeletePhotoSheetProps): ReactElement {
  const deletePhoto = useDeletePetPhoto(petId, photo.id);
  return (
    <DeleteSheet
      title="Remove this photo?"
      message="It will be removed from Tailwell. Your phone's own photos aren't affected."
      confirmLabel="Remove photo"
      successMessage="Photo removed"
      mutation={deletePhoto}
      onClose={onClose}
    />
  );
}
