import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, formatDate } from '@/core/time';
import { Badge, BoldText, Button, Column, ListRow, spacing, tones } from '@/ui';

import { getVaccinationStatus, isVaccinationDue } from './vaccination-status';

/** In a narrower window, at the default text size, a Book button beside the name would break its words. */
const MIN_INLINE_BUTTON_WINDOW_WIDTH = 350;

interface VaccinationRowProps {
  vaccination: Vaccination;
  today: CalendarDate;
  onPress: () => void;
  /** When set, a due vaccination has a Book button. */
  onBook?: (vaccination: Vaccination) => void;
}

export function VaccinationRow({ vaccination, today, onPress, onBook }: VaccinationRowProps): ReactElement {
  const { name, givenOn, nextDueOn, isSuperseded } = vaccination;
  const isDue = isVaccinationDue(vaccination, today);
  if (isDue && onBook) {
    return <BookableRow vaccination={vaccination} today={today} onPress={onPress} onBook={onBook} />;
  }

  const isUpToDate = nextDueOn !== null && !isSuperseded && !isDue;
  return (
    <ListRow
      icon={SyringeIcon}
      iconTone={isSuperseded ? 'neutral' : 'primary'}
      title={name}
      subtitle={isUpToDate ? `Next due ${formatDate(nextDueOn)}` : `Given ${formatDate(givenOn)}`}
      badge={<Badge {...getVaccinationStatus(vaccination, today)} />}
      onPress={onPress}
    />
  );
}

function BookableRow({ vaccination, today, onPress, onBook }: Required<VaccinationRowProps>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isButtonInline = width >= MIN_INLINE_BUTTON_WINDOW_WIDTH * fontScale;
  const status = getVaccinationStatus(vaccination, today);
  const bookButton = (
    <Button
      label="Book"
      accessibilityLabel={`Book ${vaccination.name}`}
      variant="soft"
      size="small"
      onPress={() => onBook(vaccination)}
    />
  );

  return (
    <>
      <ListRow
        icon={SyringeIcon}
        iconTone={status.tone}
        title={vaccination.name}
        subtitle={<BoldText color={tones[status.tone].foreground}>{status.label}</BoldText>}
        hasChevron={false}
        onPress={onPress}
        trailing={isButtonInline && bookButton}
      />
      {!isButtonInline && <Column style={styles.stackedButton}>{bookButton}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButton: { paddingBottom: spacing.md },
});
