import { type ReactElement, useState } from 'react';

import { useErrorToast } from '@/core/components';
import { type AvailabilityRule, useReplaceAvailabilityRules } from '@/core/queries/availability';
import { formatWeekday } from '@/core/time';
import { AppText, Button, Card, Column, RowGroup, useToast } from '@/ui';

import { DEFAULT_DAY_HOURS, findDayHours, replaceDayHours, WEEKDAYS } from './day-hours';
import { DayHoursSheet } from './day-hours-sheet';
import { formatTimeRange } from './time-range';
import { WeekdayRow } from './weekday-row';

const DEFAULT_RULES = replaceDayHours([], [1, 2, 3, 4, 5], DEFAULT_DAY_HOURS);

export function WeeklyHoursEditor({ savedRules }: { savedRules: AvailabilityRule[] }): ReactElement {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const replaceRules = useReplaceAvailabilityRules();
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const rules = replaceRules.isPending ? replaceRules.variables : savedRules;

  // The toast outlives the screen, and `mutate` would drop its callbacks once the screen has unmounted.
  function saveWithUndo(newRules: AvailabilityRule[], message: string): void {
    const undoAction = {
      label: 'Undo',
      onPress: () => replaceRules.mutateAsync(rules).catch(showErrorToast),
    };
    replaceRules.mutateAsync(newRules).then(() => showToast({ message, action: undoAction }), showErrorToast);
  }

  function clearWeekday(weekday: number): void {
    const otherRules = rules.filter((rule) => rule.weekday !== weekday);
    saveWithUndo(otherRules, `${formatWeekday(weekday)} is now closed`);
  }

  return (
    <>
      {rules.length === 0 ? (
        <DefaultHoursCard onApply={() => saveWithUndo(DEFAULT_RULES, 'Hours saved')} />
      ) : (
        <AppText color="textMuted">Tap a day to change its hours.</AppText>
      )}
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            hours={findDayHours(rules, weekday)}
            onEdit={() => setEditedWeekday(weekday)}
            onClear={() => clearWeekday(weekday)}
          />
        ))}
      </RowGroup>
      {editedWeekday !== null && (
        <DayHoursSheet rules={rules} weekday={editedWeekday} onClose={() => setEditedWeekday(null)} />
      )}
    </>
  );
}

function DefaultHoursCard({ onApply }: { onApply: () => void }): ReactElement {
  const { ranges, slotMinutes } = DEFAULT_DAY_HOURS;
  return (
    <Card variant="muted">
      <Column gap="xs">
        <AppText variant="subheading" role="heading">
          Start with a standard week
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          Monday to Friday, {ranges.map(formatTimeRange).join(', ')}, in {slotMinutes}-minute visits. Or
          switch on the days you work below.
        </AppText>
      </Column>
      <Button label="Use standard hours" size="small" onPress={onApply} />
    </Card>
  );
}
