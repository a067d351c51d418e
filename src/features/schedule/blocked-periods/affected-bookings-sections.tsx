import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import type { AffectedBookings } from '@/core/queries/blocked-periods';
import { Banner, RowGroup, Section } from '@/ui';

import { BookingStatusRows } from '../booking-status-rows';
import { OwnerPhoneRow } from './owner-phone-row';

export function AffectedBookingsSections({
  bookingsToEnd,
  bookingsToKeep,
  now,
}: AffectedBookings & { now: Date }): ReactElement {
  if (bookingsToEnd.length === 0 && bookingsToKeep.length === 0) {
    return <Banner tone="info" icon={CheckCircleIcon} message="Nobody is booked for this time." />;
  }

  return (
    <>
      {bookingsToKeep.length > 0 && (
        <Section title="Too late to cancel">
          <Banner
            tone="warning"
            message="A visit within 2 hours stays booked. Call the owner to let them know."
          />
          <RowGroup>
            {bookingsToKeep.map((booking) => (
              <OwnerPhoneRow key={booking.id} booking={booking} />
            ))}
          </RowGroup>
        </Section>
      )}
      {bookingsToEnd.length > 0 && (
        <Section title={`${formatCount(bookingsToEnd.length, 'booking')} to cancel`}>
          <BookingStatusRows bookings={bookingsToEnd} now={now} />
        </Section>
      )}
    </>
  );
}
