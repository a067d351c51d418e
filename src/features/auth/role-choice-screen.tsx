import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSignOut } from '@/core/queries/auth';
import { Button, Logo, Row, Screen, StepHeading } from '@/ui';

import { RoleCard } from './role-card';

export function RoleChoiceScreen(): ReactElement {
  const signOut = useSignOut();

  return (
    <Screen
      header={
        <Row justify="space-between" gap="md">
          <Logo />
          <Button label="Use another email" variant="text" size="small" onPress={() => signOut.mutate()} />
        </Row>
      }
    >
      <StepHeading title="What brings you here?">You choose this once for your account.</StepHeading>
      <RoleCard
        artwork="pets"
        title="I'm a pet owner"
        description="Book nearby vets, ask questions and keep your pets' records."
        onPress={() => router.navigate('/setup/owner')}
      />
      <RoleCard
        artwork="records"
        title="I'm a vet"
        description="Take bookings, answer owners and publish articles."
        onPress={() => router.navigate('/setup/vet')}
      />
    </Screen>
  );
}
