import { router } from 'expo-router';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import type { ReactElement } from 'react';

import type { PetWeight } from '@/core/queries/pet-weights';
import { WeightCard } from '@/features/pets/weights/weight-card';
import { Button } from '@/ui';

import { RecordSection } from './record-section';

export function WeightSection({ petId, weights }: { petId: string; weights: PetWeight[] }): ReactElement {
  const openHistory = (): void => router.navigate(`/pets/${petId}/weights`);
  return (
    <RecordSection
      title="Weight"
      addLabel="Add weight"
      addHref={`/pets/${petId}/weights/new`}
      isEmpty={weights.length === 0}
      emptyRow={{ icon: ChartLineUpIcon, title: 'No weights yet', subtitle: 'See the trend over time' }}
    >
      <WeightCard
        weights={weights}
        footer={<Button label="Weight history" variant="outline" size="small" onPress={openHistory} />}
      />
    </RecordSection>
  );
}
