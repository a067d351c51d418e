-- Up Migration
-- When the booking's vet last opened the pet's record through it.
CREATE TABLE record_views (
  booking_id uuid PRIMARY KEY REFERENCES bookings ON DELETE CASCADE,
  last_opened_at timestamptz(3) NOT NULL
);
