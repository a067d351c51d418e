import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import type { PetRecord } from '@/core/queries/pets';
import { SharePdfButton } from '@/features/record-sharing/share-pdf-button';
import { ActionSheet, MoreButton, useSheetState } from '@/ui';

import { DeletePetSheet } from './delete-pet-sheet';

export function PetMenu({ record }: { record: PetRecord }): ReactElement {
  const menu = useSheetState();
  const deleteSheet = useSheetState();

  return (
    <>
      <SharePdfButton record={record} />
      <MoreButton variant="raised" onPress={menu.open} />
      <ActionSheet
        {...menu.props}
        title={record.pet.name}
        actions={[
          {
            label: 'Edit details',
            icon: PencilSimpleIcon,
            onPress: () => router.navigate(`/pets/${record.pet.id}/edit`),
          },
          { label: 'Delete pet', icon: TrashIcon, isDestructive: true, onPress: deleteSheet.open },
        ]}
      />
      {deleteSheet.props.isOpen && <DeletePetSheet pet={record.pet} onClose={deleteSheet.close} />}
    </>
  );
}
