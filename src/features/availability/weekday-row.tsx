import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { joinDetails } from '@/core/format';
import { formatWeekday } from '@/core/time';
import { AppText, Column, PressableScale, Row, spacing, Switch } from '@/ui';

import type { DayHours } from './day-hours';
import { formatTimeRange } from './time-range';

const WEEKDAY_COLUMN_WIDTH = 48;

interface WeekdayRowProps {
  weekday: number;
  hours: DayHours | null;
  onEdit: () => void;
  onClear: () => void;
}

export function WeekdayRow({ weekday, hours, onEdit, onClear }: WeekdayRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lines = hours?.ranges.map((range) =>
    joinDetails(formatTimeRange(range), `${hours.slotMinutes}\u00a0min`),
  ) ?? ['Closed'];

  return (
    <Row gap="sm">
      <PressableScale
        label={[formatWeekday(weekday), ...lines].join(', ')}
        onPress={onEdit}
        style={styles.pressable}
      >
        <AppText variant="subheading" style={{ width: WEEKDAY_COLUMN_WIDTH * fontScale }}>
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
        <Column flex={1}>
          {lines.map((line) => (
            <AppText key={line} variant="bodySmall" color={hours ? 'text' : 'textMuted'}>
              {line}
            </AppText>
          ))}
        </Column>
      </PressableScale>
      <Switch
        label={`Open on ${formatWeekday(weekday)}`}
        isOn={hours !== null}
        onChange={hours ? onClear : onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pressable: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
});
