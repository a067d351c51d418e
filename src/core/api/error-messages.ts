import { ApiError, EarlierVersionStoredError, MissingPhotoError, OfflineError } from './errors';
import type { ErrorCode, Schemas } from './types';

/** What the user reads for each error code: what happened, and what to do next. */
const MESSAGES_BY_ERROR_CODE: Record<ErrorCode, string> = {
  // General
  validation_failed: 'Some details need another look. Check them and try again.',
  unauthenticated: 'Your session has ended. Sign in again to continue.',
  forbidden: "Your account can't do this.",
  not_found: 'This is no longer available.',
  id_conflict: "We couldn't save this. Close the screen and try again.",
  payload_too_large: 'This is too large to send. Try something smaller.',
  unsupported_media_type: "We can't use this kind of file. Choose a JPEG, PNG or WebP photo.",
  rate_limited: "That's a lot of requests. Wait a minute and try again.",
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  service_unavailable: 'Tailwell is unavailable right now. Try again in a few minutes.',

  // Sign-in and access
  code_incorrect: "That code isn't right. Check your latest email.",
  code_expired: 'That code has expired. Send a new one to continue.',
  code_attempts_exceeded: 'Too many wrong attempts. Send a new code to continue.',
  account_required: 'Finish setting up your account first.',
  vet_not_verified: 'You can do this once your licence is verified.',
  vet_has_future_bookings: 'Cancel your confirmed visits before you delete your account.',
  account_exists: 'Your account is already set up.',
  code_limit_reached: "We can't send another code just yet.",
  mail_unavailable: "We couldn't send the email. Try again in a few minutes.",

  // Images
  image_invalid: "We couldn't read this photo. Choose another one.",
  image_not_attachable: "This photo can't be used here. Remove it and add it again.",
  upload_limit_reached: "You've added a lot of photos. Try again later.",
  storage_unavailable: "We can't store photos right now. Try again in a few minutes.",

  // Pets
  pet_limit_reached: 'An account can hold up to 30 pets. Delete one to add another.',
  photo_limit_reached: 'A pet can have up to 10 photos. Remove one to add another.',
  record_limit_reached: 'This part of the record is full. Delete an old entry to add another.',
  pet_has_upcoming_booking: 'This pet has an upcoming visit. Cancel the booking first.',

  // Availability
  blocked_period_limit_reached: 'You can plan up to 100 periods of time off. Remove one to add another.',
  affected_bookings_changed: 'Someone has just booked in this time. Check the list and confirm again.',

  // Bookings
  slot_taken: 'Slot just taken. Choose another time.',
  booking_limit_reached: 'You can have 3 open bookings at a time. Cancel one, or book again after a visit.',
  pet_already_booked: 'This pet already has a visit at that time. Choose another time.',
  booking_expired: 'This request expired before it was answered.',
  booking_not_started: 'You can close this visit once it has started.',
  cancellation_cutoff_passed: 'This visit starts in less than 2 hours, so it can only be changed by phone.',
  invalid_transition: 'This booking has just changed. Check its latest status.',

  // Visit summaries
  record_access_ended: "This pet's record is closed to you now, so a summary can't be sent.",

  // Reminders
  reminder_limit_reached: 'You can have up to 1,000 reminders. Delete one to add another.',

  // Reviews and moderation
  booking_not_completed: 'You can rate this visit once the vet has marked it completed.',
  review_exists: "You've already rated this visit.",
  submission_changed: 'This vet has just changed their details. Check them again before you decide.',
  decision_conflict: 'Another moderator has just decided this. History shows the decision.',

  // Consultations and articles
  question_closed: 'The owner has closed this question, so it takes no more answers.',
  answer_limit_reached: 'This question already has 50 answers, which is the most it can take.',
  article_hidden: "A moderator has hidden this article, so it can't be changed.",
  question_limit_reached: 'You can ask 5 questions in 24 hours.',
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return MESSAGES_BY_ERROR_CODE[error.body.code];
  if (error instanceof OfflineError) return "You're offline. Check your connection and try again.";
  if (error instanceof EarlierVersionStoredError) {
    return "Your earlier version went through after all. It can't be edited, so these changes weren't sent.";
  }
  if (error instanceof MissingPhotoError) {
    return "We can't find one of your photos any more. Remove it and add it again.";
  }
  return 'Something went wrong. Please try again.';
}

export function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return (
    typeof body === 'object' && body !== null && 'code' in body && `${body.code}` in MESSAGES_BY_ERROR_CODE
  );
}
