import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import type { BookingVet } from '@/core/queries/bookings';
import { openBookingForm } from '@/features/vets/open-booking-form';
import { useClinicLinks } from '@/features/vets/use-clinic-links';
import { ActionSheet, MoreButton, type SheetAction, useSheetState } from '@/ui';

export function BookingMenu({ vet }: { vet: BookingVet }): ReactElement {
  const menu = useSheetState();
  const { callClinic, openDirections } = useClinicLinks(vet);

  const actions: SheetAction[] = [
    { label: 'Directions', icon: NavigationArrowIcon, onPress: openDirections },
  ];
  if (callClinic) {
    actions.push({ label: 'Call the clinic', icon: PhoneIcon, onPress: callClinic });
  }
  if (vet.isVerified) {
    actions.push({
      label: 'Book another visit',
      icon: CalendarPlusIcon,
      onPress: () => openBookingForm({ vetId: vet.id }),
    });
  }

  return (
    <>
      <MoreButton onPress={menu.open} />
      <ActionSheet {...menu.props} title={vet.clinicName} actions={actions} />
    </>
  );
}
