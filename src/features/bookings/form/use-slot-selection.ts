import { useState } from 'react';

import { ApiError, hasErrorCode } from '@/core/api';
import type { SlotDay } from '@/core/queries/slots';

import { findInitialDay } from './slot-days';

interface SlotMutation {
  isIdle: boolean;
  error: Error | null;
  reset: () => void;
}

interface InitialSelection {
  /** The picker opens on this instant's day, or on the next day with a free slot. */
  preferredStartsAt: string | undefined;
  /** Whether the slot at `preferredStartsAt` starts selected. */
  isPreselected: boolean;
}

export interface SlotSelection {
  day: SlotDay;
  /** Null until a slot is selected, and once the selected slot is taken. */
  startsAt: string | null;
  isSlotTaken: boolean;
  selectDate: (date: string) => void;
  selectSlot: (startsAt: string) => void;
}

/**
 * Returns null when there is no day to select, because the vet has no free slot.
 * `mutation` books the selected slot. A new selection clears its error.
 */
export function useSlotSelection(
  days: SlotDay[],
  mutation: SlotMutation,
  { preferredStartsAt, isPreselected }: InitialSelection,
): SlotSelection | null {
  const [date, setDate] = useState(() => findInitialDay(days, preferredStartsAt)?.date);
  const [startsAt, setStartsAt] = useState(isPreselected && preferredStartsAt ? preferredStartsAt : null);

  // The owner's own booking also removes its slot from `days`. After a lost response, the slot must stay
  // selected, so that a retry can return that booking.
  const isRefused = mutation.error instanceof ApiError && mutation.error.status < 500;
  const mayHaveBooked = !mutation.isIdle && !isRefused;
  const isOffered = days.some((day) => day.slots.some((slot) => slot.startsAt === startsAt));
  const isSlotTaken =
    hasErrorCode(mutation.error, 'slot_taken') || (startsAt !== null && !isOffered && !mayHaveBooked);

  function selectSlot(newStartsAt: string | null): void {
    setStartsAt(newStartsAt);
    if (mutation.error) mutation.reset();
  }

  function selectDate(newDate: string): void {
    if (newDate === date) return;
    setDate(newDate);
    selectSlot(null);
  }

  const selectedDay = days.find((day) => day.date === date) ?? findInitialDay(days);
  if (selectedDay === undefined) return null;
  return { day: selectedDay, startsAt: isSlotTaken ? null : startsAt, isSlotTaken, selectDate, selectSlot };
}
