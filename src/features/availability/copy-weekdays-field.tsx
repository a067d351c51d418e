import type { ReactElement } from 'react';

import { formatWeekday } from '@/core/time';
import { Chip, Field, Row } from '@/ui';

import { WEEKDAYS } from './day-hours';

interface CopyWeekdaysFieldProps {
  sourceWeekday: number;
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function CopyWeekdaysField({ sourceWeekday, value, onChange }: CopyWeekdaysFieldProps): ReactElement {
  function toggleWeekday(weekday: number): void {
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday]);
  }

  return (
    <Field label="Copy to" hint="Saving replaces the hours of the days you choose.">
      <Row gap="xs" isWrapping>
        {WEEKDAYS.filter((weekday) => weekday !== sourceWeekday).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'weekdayShort')}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
