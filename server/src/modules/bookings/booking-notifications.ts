import { formatLocalDateTime } from '../../platform/date-time-format.js';
import { DELETED_ACCOUNT_NAME } from '../accounts/public-name.js';
import type {
  NewNotification,
  NotificationContent,
  ScheduledNotification,
} from '../notifications/notifications.schemas.js';
import { getOccurrenceId } from '../notifications/occurrence-id.js';
import { isExpired } from './booking-state.js';
import type { BookingRow } from './bookings.schemas.js';

type Message = Pick<NotificationContent, 'kind' | 'title' | 'body'>;
type MessageParts = Record<'ownerName' | 'vetName' | 'petName' | 'time', string>;

/** Tells the vet about a new or rescheduled booking. */
export function composeCreationNotification(booking: BookingRow): NewNotification | undefined {
  return composeNotification(booking, 'vet', composeCreationMessage);
}

/** Tells the party that did not make the latest transition. */
export function composeTransitionNotification(booking: BookingRow): NewNotification | undefined {
  return composeNotification(booking, getTransitionRecipient(booking), composeTransitionMessage);
}

/** Names nobody, so that it outlives the deleted account. */
export function composeDeletionNotification(booking: BookingRow): NewNotification | undefined {
  const notification = composeNotification(booking, getTransitionRecipient(booking), composeDeletionMessage);
  return notification && { ...notification, mentionedAccountId: null };
}

export function composeBookingReminder(
  booking: BookingRow,
  fireAt: Date,
  locale: string,
): ScheduledNotification {
  const { vetName, petName, time } = getMessageParts(booking, locale);
  return {
    id: getOccurrenceId(booking.id, fireAt),
    kind: 'booking_reminder',
    subjectId: booking.id,
    title: `${petName}'s visit is coming up`,
    body: `${time} with ${vetName}.`,
    fireAt,
  };
}

function composeCreationMessage(booking: BookingRow, locale: string): Message {
  const { ownerName, petName, time } = getMessageParts(booking, locale);
  const isRequest = booking.status === 'requested';
  if (booking.rescheduledFromStartsAt) {
    const previousTime = formatLocalDateTime(booking.rescheduledFromStartsAt, booking.timeZone, locale);
    return {
      kind: 'booking_rescheduled',
      title: isRequest ? 'Visit moved: confirm the new time' : 'Visit moved',
      body: `${ownerName} moved ${petName}'s visit from ${previousTime} to ${time}.`,
    };
  }
  if (isRequest) {
    return {
      kind: 'booking_requested',
      title: 'New booking request',
      body: `${ownerName} would like to bring ${petName} on ${time}.`,
    };
  }
  return {
    kind: 'booking_accepted',
    title: 'New booking',
    body: `${ownerName} is bringing ${petName} on ${time}.`,
  };
}

function composeDeletionMessage(booking: BookingRow, locale: string): Message {
  const { time } = getMessageParts(booking, locale);
  const deletedParty = getTransitionRecipient(booking) === 'vet' ? 'owner' : 'vet';
  return {
    kind: booking.status === 'declined' ? 'booking_declined' : 'booking_cancelled',
    title: 'Booking cancelled',
    body: `The visit on ${time} won't take place: the ${deletedParty} has left Tailwell.`,
  };
}

function composeTransitionMessage(booking: BookingRow, locale: string): Message {
  const { vetName, petName, time } = getMessageParts(booking, locale);
  switch (booking.status) {
    case 'requested':
      throw new Error(`Booking ${booking.id} has status requested, which no transition sets`);
    case 'accepted':
      return {
        kind: 'booking_accepted',
        title: 'Booking confirmed',
        body: `${vetName} will see ${petName} on ${time}.`,
      };
    case 'declined':
      return composeDeclineMessage(booking, locale);
    case 'cancelled':
      return {
        kind: 'booking_cancelled',
        title: 'Booking cancelled',
        body: describeCancellation(booking, locale),
      };
    case 'completed':
      return {
        kind: 'booking_completed',
        title: `How was ${petName}'s visit?`,
        body: `Rate ${vetName} to help other owners choose.`,
      };
    case 'no_show':
      return {
        kind: 'booking_no_show',
        title: 'Missed visit',
        body: `${vetName} marked ${petName}'s visit on ${time} as missed.`,
      };
  }
}

function composeDeclineMessage(booking: BookingRow, locale: string): Message {
  const { vetName, petName, time } = getMessageParts(booking, locale);
  if (isExpired(booking)) {
    return {
      kind: 'booking_declined',
      title: "The vet didn't reply in time",
      body: `Your request for ${petName} on ${time} has expired. Choose another time.`,
    };
  }
  return {
    kind: 'booking_declined',
    title: 'Request declined',
    body: appendReason(`${vetName} can't see ${petName} on ${time}.`, booking.declineReason),
  };
}

function describeCancellation(booking: BookingRow, locale: string): string {
  const { ownerName, vetName, petName, time } = getMessageParts(booking, locale);
  if (booking.cancelledBy === 'moderator') {
    return `${petName}'s visit on ${time} won't take place: ${vetName} is no longer available on Tailwell.`;
  }
  const actorName = booking.cancelledBy === 'owner' ? ownerName : vetName;
  return appendReason(`${actorName} cancelled ${petName}'s visit on ${time}.`, booking.cancellationReason);
}

function appendReason(sentence: string, reason: string | null): string {
  return reason ? `${sentence} “${reason}”` : sentence;
}

function getMessageParts({ owner, vet, pet, startsAt, timeZone }: BookingRow, locale: string): MessageParts {
  return {
    ownerName: owner?.name ?? DELETED_ACCOUNT_NAME,
    vetName: vet?.name ?? DELETED_ACCOUNT_NAME,
    petName: pet?.name ?? 'your pet',
    time: formatLocalDateTime(startsAt, timeZone, locale),
  };
}

function getTransitionRecipient(booking: BookingRow): 'owner' | 'vet' {
  return booking.cancelledBy === 'owner' ? 'vet' : 'owner';
}

/** Returns undefined when the recipient's account has been deleted. */
function composeNotification(
  booking: BookingRow,
  recipient: 'owner' | 'vet',
  composeMessage: (booking: BookingRow, locale: string) => Message,
): NewNotification | undefined {
  const { id, ownerId, vetId } = booking;
  const [accountId, mentionedAccountId] = recipient === 'owner' ? [ownerId, vetId] : [vetId, ownerId];
  const account = booking[recipient];
  if (!accountId || !account) {
    return undefined;
  }
  return { ...composeMessage(booking, account.locale), subjectId: id, accountId, mentionedAccountId };
}
