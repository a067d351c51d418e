import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { type FavouriteVet, useSetVetSaved, type Vet } from '@/core/queries/vets';
import { IconButton, useToast } from '@/ui';

export function SaveVetButton({ vet }: { vet: Vet | FavouriteVet }): ReactElement {
  // The promise of mutateAsync still settles after a removal has unmounted this button's card.
  const { mutateAsync: setVetSaved } = useSetVetSaved();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();

  function saveVet(): void {
    setVetSaved({ id: vet.id, isSaved: true }).then(
      () => showToast({ message: 'Saved to My vets' }),
      showErrorToast,
    );
  }

  function removeVet(): void {
    setVetSaved({ id: vet.id, isSaved: false }).then(
      () =>
        showToast({ message: 'Removed from your saved vets', action: { label: 'Undo', onPress: saveVet } }),
      showErrorToast,
    );
  }

  return (
    <IconButton
      icon={HeartIcon}
      isActive={vet.isSaved}
      label={vet.isSaved ? `Remove ${vet.name} from saved vets` : `Save ${vet.name}`}
      onPress={vet.isSaved ? removeVet : saveVet}
    />
  );
}
