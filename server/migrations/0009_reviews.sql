-- Up Migration
CREATE TABLE reviews (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings ON DELETE CASCADE,
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  owner_id uuid REFERENCES accounts ON DELETE SET NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
-- The included columns let a rating be counted without reading the table.
CREATE INDEX reviews_by_vet ON reviews (vet_id, created_at, id) INCLUDE (stars, hidden);
CREATE INDEX reviews_by_owner ON reviews (owner_id);
