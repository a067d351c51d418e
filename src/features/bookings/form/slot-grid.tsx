import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactElement } from 'react';

import type { Slot } from '@/core/queries/slots';
import { formatTime, formatTimeZoneLabel } from '@/core/time';
import { AppText, Column, Grid, IconLabel, SlotButton } from '@/ui';

import { groupSlotsByPeriod } from './slot-days';

interface SlotGridProps {
  slots: Slot[];
  timeZone: string;
  value: string | null;
  onChange: (startsAt: string) => void;
}

export function SlotGrid({ slots, timeZone, value, onChange }: SlotGridProps): ReactElement {
  const timeZoneLabel = slots[0] && formatTimeZoneLabel(slots[0].startsAt, timeZone);
  return (
    <Column gap="md" role="radiogroup" aria-label="Time">
      {timeZoneLabel && <IconLabel icon={GlobeIcon} label={`Shown in ${timeZoneLabel}`} />}
      {groupSlotsByPeriod(slots, timeZone).map((group) => (
        <Column key={group.label} gap="sm">
          <AppText variant="captionBold" color="textMuted">
            {group.label}
          </AppText>
          <Grid columnCount={4}>
            {group.slots.map(({ startsAt }) => (
              <SlotButton
                key={startsAt}
                label={formatTime(startsAt, timeZone)}
                isSelected={startsAt === value}
                onPress={() => onChange(startsAt)}
              />
            ))}
          </Grid>
        </Column>
      ))}
    </Column>
  );
}
