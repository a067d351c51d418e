import type { ReactElement, ReactNode } from 'react';

import { TimeField } from '@/core/device/time-field';
import { AppText, Column, Field, Row } from '@/ui';

import { DAY_END, DAY_START, type TimeRange } from './time-range';

interface TimeRangeFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: TimeRange;
  onChange: (range: TimeRange) => void;
  error?: string;
  trailing?: ReactNode;
}

export function TimeRangeField({
  value,
  onChange,
  trailing,
  ...fieldProps
}: TimeRangeFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row gap="sm">
        <Column flex={1}>
          <TimeField
            label="Start time"
            isCompact
            value={value.start}
            onChange={(start) => onChange({ ...value, start })}
          />
        </Column>
        <AppText color="textMuted">to</AppText>
        <Column flex={1}>
          {/* A time picker has no 24:00, so an end of 00:00 stands for it. */}
          <TimeField
            label="End time"
            isCompact
            value={value.end === DAY_END ? DAY_START : value.end}
            onChange={(end) => onChange({ ...value, end: end === DAY_START ? DAY_END : end })}
          />
        </Column>
        {trailing}
      </Row>
    </Field>
  );
}
