import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { joinDetails } from '@/core/format';
import { formatWeekday } from '@/core/time';
import { AppText, PressableScale, Row, spacing, Switch } from '@/ui';

import type { DayHours } from './day-hours';
import { formatTimeRange } from './time-range';

const WEEKDAY_COLUMN_WIDTH = 46;

interface WeekdayRowProps {
  weekday: number;
  hours: DayHours | null;
  onEdit: () => void;
  onClear: () => void;
}

export function WeekdayRow({ weekday, hours, onEdit, onClear }: WeekdayRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rangeTexts = hours?.ranges.map(formatTimeRange) ?? ['Closed'];
  const slotLengthText = hours && `${hours.slotMinutes} min`;

  return (
    <Row gap="sm">
      <PressableScale
        label={joinDetails([formatWeekday(weekday), ...rangeTexts].join(', '), slotLengthText)}
        onPress={onEdit}
        style={styles.pressable}
      >
        <AppText variant="subheading" style={{ width: WEEKDAY_COLUMN_WIDTH * fontScale }}>
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
        <Row flex={1} isWrapping style={styles.hours}>
          <AppText variant="bodySmall" color={hours ? 'text' : 'textMuted'}>
            {rangeTexts.join('\n')}
          </AppText>
          {hours && (
            <AppText variant="caption" color="textMuted">
              {slotLengthText}
            </AppText>
          )}
        </Row>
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
  hours: { justifyContent: 'space-between', columnGap: spacing.xs },
});
