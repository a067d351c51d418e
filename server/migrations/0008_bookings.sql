-- Up Migration
CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  -- A past booking outlives its owner, vet and pet.
  owner_id uuid REFERENCES accounts ON DELETE SET NULL,
  vet_id uuid REFERENCES vet_profiles ON DELETE SET NULL,
  pet_id uuid REFERENCES pets ON DELETE SET NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  -- The clinic's zone.
  time_zone text NOT NULL,
  reason text,
  status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'cancelled', 'completed', 'no_show')),
  -- From this instant a 'requested' row counts as declined, even before the expiry job updates it.
  expires_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  decline_reason text,
  cancelled_by text CHECK (cancelled_by IN ('owner', 'vet', 'moderator')),
  cancellation_reason text,
  completed_at timestamptz(3),
  -- When the booking was declined, cancelled, completed or marked as a no-show.
  closed_at timestamptz(3),
  -- The vet can read the pet's record before this instant. Null means no access.
  record_access_ends_at timestamptz(3),
  next_reminder_at timestamptz(3) CHECK (next_reminder_at IS NULL OR status = 'accepted'),
  rescheduled_from_id uuid REFERENCES bookings ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status IN ('requested', 'accepted')) = (closed_at IS NULL)),
  CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
  CHECK ((status = 'cancelled') = (cancelled_by IS NOT NULL)),
  CONSTRAINT bookings_vet_overlap EXCLUDE USING gist (vet_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('requested', 'accepted')),
  CONSTRAINT bookings_pet_overlap EXCLUDE USING gist (pet_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status IN ('requested', 'accepted'))
);
-- The included columns let a slot list skip the table, in which a vet's bookings are on different pages.
CREATE UNIQUE INDEX bookings_active_slot ON bookings (vet_id, starts_at) INCLUDE (ends_at, status, expires_at)
  WHERE status IN ('requested', 'accepted');
CREATE INDEX bookings_by_owner ON bookings (owner_id, starts_at, id);
CREATE INDEX bookings_by_vet ON bookings (vet_id, starts_at, id);
CREATE INDEX bookings_by_pet ON bookings (pet_id);
CREATE UNIQUE INDEX bookings_by_original ON bookings (rescheduled_from_id) WHERE rescheduled_from_id IS NOT NULL;
CREATE INDEX bookings_by_expiry ON bookings (expires_at) WHERE status = 'requested';
CREATE INDEX bookings_by_next_reminder ON bookings (next_reminder_at) WHERE next_reminder_at IS NOT NULL;
