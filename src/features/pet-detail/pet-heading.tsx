import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Pet } from '@/core/queries/pets';
import type { CalendarDate } from '@/core/time';
import { formatPetSummary } from '@/features/pets/pet-summary';
import { AppText, Button, Column, Row } from '@/ui';

const LONG_NAME_LENGTH = 20;

export function PetHeading({ pet, today }: { pet: Pet; today: CalendarDate }): ReactElement {
  return (
    <Column>
      <Row gap="md" justify="space-between">
        <AppText variant={pet.name.length > LONG_NAME_LENGTH ? 'headingLarge' : 'title'} role="heading">
          {pet.name}
        </AppText>
        <Button
          label="Edit"
          accessibilityLabel="Edit pet"
          variant="soft"
          size="small"
          onPress={() => router.navigate(`/pets/${pet.id}/edit`)}
        />
      </Row>
      <AppText color="textMuted">{formatPetSummary(pet, today)}</AppText>
    </Column>
  );
}
