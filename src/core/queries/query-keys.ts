/**
 * The root key of each resource. A query appends its own parts, as in `[...queryKeys.pets, 'detail', petId]`,
 * so invalidating a root refetches every visible query of that resource.
 */
export const queryKeys = {
  account: ['account'],
  articles: ['articles'],
  availability: ['availability'],
  blocks: ['blocks'],
  bookings: ['bookings'],
  cities: ['cities'],
  deviceToken: ['deviceToken'],
  devicePosition: ['devicePosition'],
  /** Derived from reminders, so it is invalidated with them. */
  doses: ['reminders', 'doses'],
  geocoding: ['geocoding'],
  moderation: ['moderation'],
  notifications: ['notifications'],
  /** Derived from reminders and bookings. It is invalidated with the reminders. */
  notificationSchedule: ['reminders', 'notificationSchedule'],
  /** A vet's view of a booked pet's record. Never persisted. The booking decides whether it may be fetched. */
  sharedPetRecords: ['sharedPetRecords'],
  permissions: ['permissions'],
  pets: ['pets'],
  questions: ['questions'],
  recordAccess: ['recordAccess'],
  reminders: ['reminders'],
  reviews: ['reviews'],
  slots: ['slots'],
  /** The signed-in vet's own profile. */
  vetProfile: ['vetProfile'],
  vets: ['vets'],
  visitSummaries: ['visitSummaries'],
} as const;

/** Everything that a change to a booking makes stale. */
export const BOOKING_DEPENDENT_KEYS = [
  queryKeys.bookings,
  queryKeys.notifications,
  queryKeys.notificationSchedule,
  queryKeys.recordAccess,
  queryKeys.slots,
  queryKeys.vets,
  queryKeys.visitSummaries,
];

/** Every resource that can be reported, hidden, or left out because its author is blocked. */
export const POST_KEYS = [queryKeys.articles, queryKeys.questions, queryKeys.reviews];

/** Everything that a moderator's decision makes stale. */
export const DECISION_DEPENDENT_KEYS = [queryKeys.moderation, queryKeys.vets, ...POST_KEYS];
