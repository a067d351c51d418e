import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NearbyVet } from '@/core/queries/vets';
import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  formatTimeZoneLabel,
  getCalendarDate,
} from '@/core/time';
import { AppText, Card, Column, Row, SlotButton } from '@/ui';

import { openBookingForm } from '../open-booking-form';
import { VetProfileLink } from '../vet-profile-link';

const DAY_LABEL_WIDTH = 64;

interface VetCardProps {
  vet: NearbyVet;
  now: Date;
}

export function VetCard({ vet, now }: VetCardProps): ReactElement {
  return (
    <Card>
      <VetProfileLink vet={vet} />
      <NextSlots vet={vet} now={now} />
    </Card>
  );
}

function NextSlots({ vet, now }: VetCardProps): ReactElement {
  const { nextSlots, timeZone } = vet;
  const [firstSlot] = nextSlots;
  if (firstSlot === undefined) {
    return (
      <AppText variant="caption" color="textMuted">
        No free times in the next 30 days
      </AppText>
    );
  }
  const firstDate = getCalendarDate(firstSlot.startsAt, timeZone);
  const timeZoneLabel = formatTimeZoneLabel(firstSlot.startsAt, timeZone);

  function formatSlot(startsAt: string): string {
    const date = getCalendarDate(startsAt, timeZone);
    const time = formatTime(startsAt, timeZone);
    return date === firstDate ? time : `${formatDate(date, 'weekdayDay')}\n${time}`;
  }

  return (
    <Column gap="xs">
      <Row gap="sm" isWrapping>
        <AppText variant="caption" color="textMuted" style={styles.dayLabel}>
          {formatRelativeDate(firstDate, getCalendarDate(now, timeZone), 'weekdayDay')}
        </AppText>
        <Row gap="sm" isWrapping style={styles.slots}>
          {nextSlots.map(({ startsAt }) => (
            <SlotButton
              key={startsAt}
              label={formatSlot(startsAt)}
              accessibilityLabel={`Book ${formatDateTime(startsAt, timeZone)} with ${vet.name}`}
              onPress={() => openBookingForm({ vetId: vet.id, startsAt })}
              style={styles.slot}
            />
          ))}
        </Row>
      </Row>
      {timeZoneLabel !== null && (
        <AppText variant="footnote" color="textMuted" align="right">
          {timeZoneLabel}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dayLabel: { minWidth: DAY_LABEL_WIDTH },
  // 12-hour times that do not fit beside the day label move under it together.
  slots: { flexGrow: 1, flexShrink: 1 },
  slot: { flexGrow: 1, alignSelf: 'stretch' },
});
