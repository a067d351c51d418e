import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { Column, IconButton } from '@/ui';

import { formatTimeRange, type TimeRange } from './time-range';
import { TimeRangeField } from './time-range-field';

interface RangeListProps {
  ranges: TimeRange[];
  errors: (string | undefined)[];
  onChange: (ranges: TimeRange[]) => void;
}

export function RangeList({ ranges, errors, onChange }: RangeListProps): ReactElement {
  return (
    <Column gap="sm">
      {ranges.map((range, rangeIndex) => (
        <TimeRangeField
          key={rangeIndex}
          label="Hours"
          isLabelHidden
          value={range}
          error={errors[rangeIndex]}
          onChange={(changedRange) =>
            onChange(ranges.map((other) => (other === range ? changedRange : other)))
          }
          trailing={
            ranges.length > 1 && (
              <IconButton
                icon={TrashIcon}
                label={`Remove ${formatTimeRange(range)}`}
                onPress={() => onChange(ranges.filter((other) => other !== range))}
              />
            )
          }
        />
      ))}
    </Column>
  );
}
