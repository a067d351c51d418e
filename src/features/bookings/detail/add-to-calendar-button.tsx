import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import type { ReactElement } from 'react';

import { useAdapters } from '@/core/device/adapters';
import type { Booking, BookingVet } from '@/core/queries/bookings';
import { Button, useToast } from '@/ui';

import { getPetName } from '../booking-text';

export function AddToCalendarButton({ booking, vet }: { booking: Booking; vet: BookingVet }): ReactElement {
  const { calendar } = useAdapters();
  const { showToast } = useToast();

  async function addEvent(): Promise<void> {
    try {
      await calendar.addEvent({
        title: `${getPetName(booking)}'s visit with ${vet.name}`,
        startsAt: new Date(booking.startsAt),
        endsAt: new Date(booking.endsAt),
        location: `${vet.clinicName}, ${vet.address}`,
        notes: booking.reason ?? undefined,
      });
    } catch {
      showToast({
        tone: 'error',
        message: "We couldn't open your calendar. Check Tailwell's access in Settings.",
      });
    }
  }

  return (
    <Button label="Add to calendar" icon={CalendarPlusIcon} variant="soft" size="small" onPress={addEvent} />
  );
}
