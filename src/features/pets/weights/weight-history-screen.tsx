import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';

import { DeleteSheet, OfflineBanner, QueryView } from '@/core/components';
import { formatWeight, joinDetails } from '@/core/format';
import { type PetWeight, useDeletePetWeight } from '@/core/queries/pet-weights';
import { usePetRecord } from '@/core/queries/pets';
import { formatDate } from '@/core/time';
import { type Action, Button, EmptyState, IconButton, ListRow, ListScreen, StackHeader } from '@/ui';

import { WeightCard } from './weight-card';
import { WeightHistorySkeleton } from './weight-history-skeleton';
import { formatWeightDifference } from './weight-trend';

export function WeightHistoryScreen({ petId }: { petId: string }): ReactElement {
  const query = usePetRecord(petId);
  const weights = query.data?.weights ?? [];
  const newestFirstWeights = [...weights].reverse();
  const [weightToDelete, setWeightToDelete] = useState<PetWeight | null>(null);
  const addAction: Action = {
    label: 'Add weight',
    icon: PlusIcon,
    onPress: () => router.navigate(`/pets/${petId}/weights/new`),
  };

  return (
    <>
      <ListScreen
        header={<StackHeader title="Weight history" fallbackHref={`/pets/${petId}`} />}
        banner={<OfflineBanner query={query} />}
        footer={weights.length > 0 && <Button {...addAction} />}
        onRefresh={query.refetch}
        listHeader={weights.length > 0 && <WeightCard weights={weights} />}
        items={newestFirstWeights}
        getItemKey={(weight) => weight.id}
        separator="divider"
        renderItem={(weight, index) => (
          <WeightRow
            weight={weight}
            previousWeight={newestFirstWeights[index + 1]}
            onDelete={() => setWeightToDelete(weight)}
          />
        )}
        empty={
          <QueryView query={query} skeleton={<WeightHistorySkeleton />}>
            {() => (
              <EmptyState
                artwork="records"
                title="No weights yet"
                message="Weigh your pet regularly to see the trend."
                action={addAction}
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

interface WeightRowProps {
  weight: PetWeight;
  previousWeight?: PetWeight;
  onDelete: () => void;
}

function WeightRow({ weight, previousWeight, onDelete }: WeightRowProps): ReactElement {
  const date = formatDate(weight.measuredOn);
  return (
    <ListRow
      title={formatWeight(weight.weightKg)}
      subtitle={joinDetails(date, weight.vetName)}
      value={previousWeight && formatWeightDifference(previousWeight, weight)}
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
