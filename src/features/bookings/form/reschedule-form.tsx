import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import type { ReactElement } from 'react';

import { type Booking, useRescheduleBooking } from '@/core/queries/bookings';
import { formatDateTime } from '@/core/time';
import { AppText, FormScreen, ListRow, playWarningHaptic, RowGroup, useToast } from '@/ui';

import { getPetName } from '../booking-text';
import { NoSlotsScreen } from './no-slots-screen';
import { SlotErrorBanner } from './slot-error-banner';
import { SlotPicker } from './slot-picker';
import { SlotSubmitButton } from './slot-submit-button';
import type { SlotFormProps } from './slots-loader';
import { useSlotSelection } from './use-slot-selection';
import { VetSummary } from './vet-summary';

export function RescheduleForm({
  header,
  vet,
  slots,
  booking,
}: SlotFormProps & { booking: Booking }): ReactElement {
  const reschedule = useRescheduleBooking(booking.id);
  const selection = useSlotSelection(slots.days, reschedule, {
    preferredStartsAt: booking.startsAt,
    isPreselected: false,
  });
  const { showToast } = useToast();
  if (selection === null) return <NoSlotsScreen header={header} vet={vet} />;

  function openReplacement(replacement: Booking): void {
    showToast({
      message: replacement.status === 'accepted' ? 'Your visit is moved' : 'New time sent to the vet',
    });
    router.dismissTo(`/bookings/${replacement.id}`);
  }

  return (
    <FormScreen
      header={header}
      banner={<SlotErrorBanner isSlotTaken={selection.isSlotTaken} error={reschedule.error} />}
      footer={
        <>
          <AppText variant="caption" color="textMuted" align="center">
            {vet.isAutoAcceptEnabled
              ? 'This frees your current time.'
              : 'This frees your current time. The vet confirms the new one.'}
          </AppText>
          <SlotSubmitButton
            labelPrefix="Move to"
            startsAt={selection.startsAt}
            timeZone={slots.timeZone}
            isLoading={reschedule.isPending}
            onPress={(startsAt) =>
              reschedule.mutate(startsAt, { onSuccess: openReplacement, onError: playWarningHaptic })
            }
          />
        </>
      }
    >
      <VetSummary vet={vet} selection={selection} />
      <RowGroup>
        <ListRow
          icon={CalendarBlankIcon}
          title={formatDateTime(booking.startsAt, booking.timeZone)}
          subtitle={`${getPetName(booking)}'s current booking`}
        />
      </RowGroup>
      <SlotPicker slots={slots} selection={selection} />
    </FormScreen>
  );
}
