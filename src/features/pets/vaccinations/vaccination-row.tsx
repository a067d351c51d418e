import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';

import type { Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, formatDate } from '@/core/time';
import { Badge, BoldText, Button, ListRow, tones } from '@/ui';

import { getVaccinationStatus, isVaccinationDue } from './vaccination-status';

interface VaccinationRowProps {
  vaccination: Vaccination;
  today: CalendarDate;
  onPress: () => void;
  /** When set, a due vaccination has a Book button. */
  onBook?: (vaccination: Vaccination) => void;
}

export function VaccinationRow({ vaccination, today, onPress, onBook }: VaccinationRowProps): ReactElement {
  const { name, givenOn, nextDueOn, isSuperseded } = vaccination;
  const status = getVaccinationStatus(vaccination, today);
  const isDue = isVaccinationDue(vaccination, today);

  if (isDue && onBook) {
    return (
      <ListRow
        icon={SyringeIcon}
        iconTone={status.tone}
        title={name}
        subtitle={<BoldText color={tones[status.tone].foreground}>{status.label}</BoldText>}
        onPress={onPress}
        trailing={
          <Button
            label="Book"
            accessibilityLabel={`Book ${name}`}
            variant="soft"
            size="small"
            onPress={() => onBook(vaccination)}
          />
        }
      />
    );
  }

  const isUpToDate = nextDueOn !== null && !isSuperseded && !isDue;
  return (
    <ListRow
      icon={SyringeIcon}
      iconTone={isSuperseded ? 'neutral' : 'primary'}
      title={name}
      subtitle={isUpToDate ? `Next due ${formatDate(nextDueOn)}` : `Given ${formatDate(givenOn)}`}
      badge={<Badge {...status} />}
      onPress={onPress}
    />
  );
}
