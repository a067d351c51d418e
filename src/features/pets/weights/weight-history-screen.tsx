import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { DeleteSheet, OfflineBanner, QueryView } from '@/core/components';
import { formatWeight, joinDetails } from '@/core/format';
import { type PetWeight, useDeletePetWeight } from '@/core/queries/pet-weights';
import { usePetRecord } from '@/core/queries/pets';
import { formatDate } from '@/core/time';
import { Button, EmptyState, IconButton, ListRow, ListScreen, ListSkeleton, StackHeader } from '@/ui';

import { WeightCard } from './weight-card';

export function WeightHistoryScreen({ petId }: { petId: string }): ReactElement {
  const query = usePetRecord(petId);
  const weights = query.data?.weights ?? [];
  const [weightToDelete, setWeightToDelete] = useState<PetWeight | null>(null);

  return (
    <>
      <ListScreen
        header={<StackHeader title="Weight history" fallbackHref={`/pets/${petId}`} />}
        banner={<OfflineBanner query={query} />}
        footer={
          <Button
            label="Add weight"
            icon={PlusIcon}
            onPress={() => router.navigate(`/pets/${petId}/weights/new`)}
          />
        }
        onRefresh={query.refetch}
        listHeader={<WeightCard weights={weights} />}
        items={[...weights].reverse()}
        getItemKey={(weight) => weight.id}
        separator="divider"
        renderItem={(weight) => <WeightRow weight={weight} onDelete={() => setWeightToDelete(weight)} />}
        empty={
          <QueryView query={query} skeleton={<ListSkeleton variant="plain" />}>
            {() => (
              <EmptyState
                artwork="records"
                title="No weights yet"
                message="Add one now and then to see the trend."
              />
            )}
          </QueryView>
        }
      />
      {weightToDelete && (
        <DeleteWeightSheet petId={petId} weight={weightToDelete} onClose={() => setWeightToDelete(null)} />
      )}
    </>
  );
}

function WeightRow({ weight, onDelete }: { weight: PetWeight; onDelete: () => void }): ReactElement {
  const date = formatDate(weight.measuredOn);
  return (
    <ListRow
      title={formatWeight(weight.weightKg)}
      subtitle={joinDetails(date, weight.vetName)}
      trailing={
        <IconButton
          icon={TrashIcon}
          label={`Delete the weight of ${date}`}
          variant="plain"
          onPress={onDelete}
        />
      }
    />
  );
}

interface DeleteWeightSheetProps {
  petId: string;
  weight: PetWeight;
  onClose: () => void;
}

function DeleteWeightSheet({ petId, weight, onClose }: DeleteWeightSheetProps): ReactElement {
  const deleteWeight = useDeletePetWeight(petId, weight.id);
  return (
    <DeleteSheet
      title="Delete this weight?"
      message={`${formatWeight(weight.weightKg)} on ${formatDate(weight.measuredOn)} will be removed from the record.`}
      confirmLabel="Delete weight"
      successMessage="Weight deleted"
      mutation={deleteWeight}
      onClose={onClose}
    />
  );
}
