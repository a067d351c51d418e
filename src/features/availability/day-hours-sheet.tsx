import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';

import { WriteErrorBanner } from '@/core/components';
import { formatCount } from '@/core/format';
import { type AvailabilityRule, useReplaceAvailabilityRules } from '@/core/queries/availability';
import { formatWeekday } from '@/core/time';
import { Badge, Button, Column, Field, Row, SegmentedControl, Sheet, useToast } from '@/ui';

import { CopyWeekdaysField } from './copy-weekdays-field';
import {
  countSlots,
  getInitialDayHours,
  listRangeErrors,
  MAX_RANGE_COUNT,
  replaceDayHours,
} from './day-hours';
import { RangeList } from './range-list';
import { createNextRange } from './time-range';

const SLOT_LENGTH_OPTIONS = ([15, 20, 30, 60] as const).map((value) => ({ value, label: `${value} min` }));

interface DayHoursSheetProps {
  rules: AvailabilityRule[];
  weekday: number;
  onClose: () => void;
}

export function DayHoursSheet({ rules, weekday, onClose }: DayHoursSheetProps): ReactElement {
  const { showToast } = useToast();
  const replaceRules = useReplaceAvailabilityRules();
  const [initialHours] = useState(() => getInitialDayHours(rules, weekday));
  const [hours, setHours] = useState(initialHours);
  const [isCopying, setIsCopying] = useState(false);
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);

  const rangeErrors = listRangeErrors(hours);
  const isValid = rangeErrors.every((error) => error === undefined);

  function addRange(): void {
    setHours({ ...hours, ranges: [...hours.ranges, createNextRange(hours.ranges)] });
  }

  function saveHours(): void {
    replaceRules.mutate(replaceDayHours(rules, [weekday, ...copyWeekdays], hours), {
      onSuccess: () => {
        showToast({ message: 'Hours saved' });
        onClose();
      },
    });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isDismissible={hours === initialHours && copyWeekdays.length === 0}
      title={formatWeekday(weekday)}
      titleTrailing={isValid && <Badge tone="primary" label={formatCount(countSlots(hours), 'slot')} />}
      footer={
        <Button
          label="Save"
          isLoading={replaceRules.isPending}
          disabledReason={isValid ? null : 'Correct the hours above to save.'}
          onPress={saveHours}
        />
      }
    >
      <WriteErrorBanner error={replaceRules.error} />
      <Column gap="xs">
        <RangeList
          ranges={hours.ranges}
          errors={rangeErrors}
          onChange={(ranges) => setHours({ ...hours, ranges })}
        />
        <Row justify="space-between" isWrapping>
          {hours.ranges.length < MAX_RANGE_COUNT && (
            <Button label="Add hours" icon={PlusIcon} variant="text" size="small" onPress={addRange} />
          )}
          {!isCopying && (
            <Button
              label="Copy to other days"
              icon={CopyIcon}
              variant="text"
              size="small"
              onPress={() => setIsCopying(true)}
            />
          )}
        </Row>
        <Field label="Visit length">
          <SegmentedControl
            label="Visit length"
            options={SLOT_LENGTH_OPTIONS}
            value={hours.slotMinutes}
            onChange={(slotMinutes) => setHours({ ...hours, slotMinutes })}
          />
        </Field>
      </Column>
      {isCopying && (
        <CopyWeekdaysField sourceWeekday={weekday} value={copyWeekdays} onChange={setCopyWeekdays} />
      )}
    </Sheet>
  );
}
