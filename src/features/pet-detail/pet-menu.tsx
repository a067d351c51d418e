import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import type { PetRecord } from '@/core/queries/pets';
import { SharePdfButton } from '@/features/record-sharing/share-pdf-button';
import { ActionSheet, MoreButton, useSheetState } from '@/ui';

import { DeletePetSheet } from './delete-pet-sheet';

interface PetMenuProps {
  record: PetRecord;
  buttonVariant: 'muted' | 'raised';
}

export function PetMenu({ record, buttonVariant }: PetMenuProps): ReactElement {
  const menu = useSheetState();
  const deleteSheet = useSheetState();

  return (
    <>
      <SharePdfButton record={record} variant={buttonVariant} />
      <MoreButton variant={buttonVariant} onPress={menu.open} />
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
