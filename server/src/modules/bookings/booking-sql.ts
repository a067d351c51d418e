import { PET_COVER_PHOTO_PATH } from '../pets/pets.repository.js';

const COMMON_COLUMNS = `
  id, owner_id, vet_id, pet_id, starts_at, ends_at, time_zone, reason, status, decline_reason, cancelled_by,
  cancellation_reason, created_at, expires_at, accepted_at, completed_at, closed_at, record_access_ends_at,
  next_reminder_at, ${selectOwner('bookings.owner_id')} AS owner,
  (SELECT starts_at FROM bookings AS original WHERE id = bookings.rescheduled_from_id) AS rescheduled_from_starts_at,
  (SELECT id FROM bookings AS replacement WHERE rescheduled_from_id = bookings.id) AS rescheduled_to_id,
  (SELECT starts_at FROM bookings AS replacement WHERE rescheduled_from_id = bookings.id) AS rescheduled_to_starts_at,
  (SELECT stars FROM reviews WHERE bookings.status = 'completed' AND booking_id = bookings.id) AS review_stars`;

/** The columns of a BookingRow. */
export const BOOKING_COLUMNS = `
  ${COMMON_COLUMNS}, ${selectVet('bookings.vet_id')} AS vet, ${selectPet('bookings.pet_id')} AS pet`;

/** For the lists of the vet in $1. It reads that vet once, and skips the pet's photo, which a vet does not see. */
export const VET_BOOKING_COLUMNS = `
  ${COMMON_COLUMNS}, ${selectVet('$1')} AS vet, ${selectPet('bookings.pet_id', { hasPhoto: false })} AS pet`;

export const ACCOUNT_COLUMN_BY_ROLE = { owner: 'owner_id', vet: 'vet_id' } as const;

/** The condition for a booking that holds its slot. `nowParameter` is a placeholder such as '$2'. */
export function createActiveCondition(nowParameter: string): string {
  return `(status = 'accepted' OR (status = 'requested' AND expires_at > ${nowParameter}))`;
}

export function selectOwner(ownerIdExpression: string): string {
  return `(
    SELECT json_build_object('name', name, 'phone', phone, 'locale', locale)
    FROM accounts WHERE accounts.id = ${ownerIdExpression}
  )`;
}

export function selectVet(vetIdExpression: string): string {
  return `(
    SELECT json_build_object(
      'id', account_id, 'name', name, 'specialty', specialty, 'clinicName', clinic_name, 'photoPath', photo_path,
      'isVerified', vet_profiles.status = 'verified', 'address', address, 'lat', lat, 'lng', lng,
      'clinicPhone', clinic_phone, 'locale', locale
    )
    FROM vet_profiles JOIN accounts ON accounts.id = account_id WHERE account_id = ${vetIdExpression}
  )`;
}

export function selectPet(petIdExpression: string, { hasPhoto = true } = {}): string {
  return `(
    SELECT json_build_object(
      'name', name, 'species', species, 'hasAllergies', allergies IS NOT NULL,
      'coverPhotoPath', ${hasPhoto ? PET_COVER_PHOTO_PATH : 'NULL'}
    )
    FROM pets WHERE pets.id = ${petIdExpression}
  )`;
}
