import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { getPetName } from '@/features/bookings/booking-text';
import { useCallOwner } from '@/features/bookings/use-call-owner';
import { ActionSheet, MoreButton, type SheetAction, useSheetState } from '@/ui';

export function VetBookingMenu({
  booking,
  onCancel,
}: {
  booking: Booking;
  onCancel: () => void;
}): ReactElement | null {
  const menu = useSheetState();
  const callOwner = useCallOwner(booking);

  const actions: SheetAction[] = [];
  if (callOwner) {
    actions.push({ label: 'Call the owner', icon: PhoneIcon, onPress: callOwner });
  }
  if (booking.permissions.canCancel) {
    actions.push({ label: 'Cancel booking', icon: XIcon, isDestructive: true, onPress: onCancel });
  }
  if (actions.length === 0) return null;

  return (
    <>
      <MoreButton onPress={menu.open} />
      <ActionSheet {...menu.props} title={getPetName(booking)} actions={actions} />
    </>
  );
}
