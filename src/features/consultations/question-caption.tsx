import type { ReactElement } from 'react';

import type { Question } from '@/core/queries/questions';
import { AppText, PetAvatar, Row } from '@/ui';

export function QuestionCaption({ pet, text }: { pet: Question['petSnapshot']; text: string }): ReactElement {
  return (
    <Row gap="sm">
      {pet && <PetAvatar species={pet.species} size="xs" />}
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </Row>
  );
}
