import { convertToInstant, getLocalDate, getLocalTime } from '../../platform/local-time.js';
import { findAdjacentOccurrences, findNextOccurrence, type Recurrence } from './recurrence.js';
import type { Reminder, ReminderRepeat } from './reminders.schemas.js';

export interface ReminderState extends Recurrence, Pick<Reminder, 'status' | 'occurrenceAt' | 'lastSentAt'> {
  nextSendAt: Date | null;
}

type StateChanges = Partial<ReminderState>;

export function createInitialState(dueAt: Date, repeat: ReminderRepeat, timeZone: string): ReminderState {
  return {
    startOn: getLocalDate(dueAt, timeZone),
    timeOfDay: getLocalTime(dueAt, timeZone),
    timeZone,
    repeat,
    endOn: null,
    status: 'active',
    occurrenceAt: dueAt,
    nextSendAt: dueAt,
    lastSentAt: null,
  };
}

/** Repeats from the current occurrence, which is neither sent a second time nor reopened. */
export function changeRepeat(state: ReminderState, repeat: ReminderRepeat): StateChanges {
  const newState = {
    ...createInitialState(state.occurrenceAt, repeat, state.timeZone),
    lastSentAt: state.lastSentAt,
  };
  const changes =
    state.status === 'done'
      ? completeOccurrence(newState, state.occurrenceAt)
      : moveToOccurrence(newState, state.occurrenceAt);
  return { ...newState, ...changes };
}

/** Moves to the latest occurrence that is due, so that downtime causes one notification. */
export function markSent(state: ReminderState, now: Date): StateChanges {
  const { latest, next } = findAdjacentOccurrences(state, now);
  const occurrenceAt = latest !== null && latest > state.occurrenceAt ? latest : state.occurrenceAt;
  return { occurrenceAt, nextSendAt: next, lastSentAt: now };
}

/** Changes nothing unless `occurrenceAt` is the current occurrence, so a repeated request completes only one. */
export function completeOccurrence(state: ReminderState, occurrenceAt: Date): StateChanges {
  if (state.status !== 'active' || state.occurrenceAt.getTime() !== occurrenceAt.getTime()) {
    return {};
  }
  const nextOccurrenceAt = findNextOccurrence(state, occurrenceAt);
  return nextOccurrenceAt ? moveToOccurrence(state, nextOccurrenceAt) : { status: 'done', nextSendAt: null };
}

/** Reverses completeOccurrence. Changes nothing unless `occurrenceAt` is the last completed occurrence. */
export function reopenOccurrence(state: ReminderState, occurrenceAt: Date): StateChanges {
  const { latest, next } = findAdjacentOccurrences(state, occurrenceAt);
  const isLastCompleted =
    latest !== null && (next ?? occurrenceAt).getTime() === state.occurrenceAt.getTime();
  return isLastCompleted && state.status !== 'cancelled' ? moveToOccurrence(state, latest) : {};
}

/** Makes a cancelled reminder active again, without sending a sent occurrence a second time. */
export function restoreState(state: ReminderState): StateChanges {
  return moveToOccurrence(state, state.occurrenceAt);
}

/** Keeps each occurrence's local date and time. */
export function changeTimeZone(state: ReminderState, timeZone: string): StateChanges {
  const convertOccurrence = (occurrenceAt: Date): Date =>
    convertToInstant(getLocalDate(occurrenceAt, state.timeZone), state.timeOfDay, timeZone);
  return {
    timeZone,
    occurrenceAt: convertOccurrence(state.occurrenceAt),
    nextSendAt: state.nextSendAt && convertOccurrence(state.nextSendAt),
  };
}

function moveToOccurrence(state: ReminderState, occurrenceAt: Date): StateChanges {
  const isSent = state.lastSentAt !== null && occurrenceAt <= state.lastSentAt;
  const nextSendAt = isSent ? findNextOccurrence(state, occurrenceAt) : occurrenceAt;
  return { status: 'active', occurrenceAt, nextSendAt };
}
