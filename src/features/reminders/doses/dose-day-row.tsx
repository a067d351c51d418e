import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '@/core/queries/doses';
import { type CalendarDate, formatRelativeDate, formatTime } from '@/core/time';
import { AppText, Badge, PressableScale, Row, sizes, spacing } from '@/ui';

import type { DoseDay } from './dose-days';
import { DOSE_STATUSES } from './dose-format';

interface DoseDayRowProps {
  day: DoseDay;
  today: CalendarDate;
  /** Without it, the row is read-only. */
  onSelect?: (dose: Dose) => void;
}

export function DoseDayRow({ day, today, onSelect }: DoseDayRowProps): ReactElement {
  const dateLabel = formatRelativeDate(day.date, today);

  function renderDose(dose: Dose): ReactElement {
    const label = formatDoseLabel(dose);
    const badge = <Badge label={label} tone={DOSE_STATUSES[dose.status].tone} />;
    return onSelect ? (
      <PressableScale
        key={dose.dueAt}
        label={`${dateLabel}, ${label}`}
        onPress={() => onSelect(dose)}
        style={styles.dose}
      >
        {badge}
      </PressableScale>
    ) : (
      <View key={dose.dueAt} style={styles.dose}>
        {badge}
      </View>
    );
  }

  return (
    <Row gap="md" style={styles.row}>
      <AppText variant="label">{dateLabel}</AppText>
      <Row flex={1} justify="flex-end" isWrapping style={styles.doses}>
        {day.doses.map(renderDose)}
      </Row>
    </Row>
  );
}

function formatDoseLabel({ dueAt, status }: Dose): string {
  return status === 'upcoming' ? formatTime(dueAt) : `${formatTime(dueAt)} ${DOSE_STATUSES[status].label}`;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  doses: { columnGap: spacing.sm },
  dose: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
});
