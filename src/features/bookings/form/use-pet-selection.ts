import { router } from 'expo-router';
import { useState } from 'react';

import { type Pet, usePets } from '@/core/queries/pets';

export interface PetSelection {
  /** Undefined until one of several pets is selected, and when the owner has no pet. */
  pet: Pet | undefined;
  isFirstPetNeeded: boolean;
  selectPet: (petId: string) => void;
  /** A pet that is saved in the form becomes the selected one. */
  openPetForm: () => void;
}

export function usePetSelection(defaultPetId: string | undefined): PetSelection {
  const { data: pets } = usePets();
  const [petId, setPetId] = useState(defaultPetId);
  const [petIdsBeforeForm, setPetIdsBeforeForm] = useState<string[]>();

  const onlyPet = pets?.length === 1 ? pets[0] : undefined;
  const addedPet = petIdsBeforeForm && pets?.find(({ id }) => !petIdsBeforeForm.includes(id));
  const pet = onlyPet ?? addedPet ?? pets?.find(({ id }) => id === petId);

  function selectPet(newPetId: string): void {
    setPetId(newPetId);
    setPetIdsBeforeForm(undefined);
  }

  function openPetForm(): void {
    setPetId(pet?.id);
    setPetIdsBeforeForm(pets?.map(({ id }) => id));
    router.navigate('/pets/new');
  }

  return { pet, isFirstPetNeeded: pets?.length === 0, selectPet, openPetForm };
}
