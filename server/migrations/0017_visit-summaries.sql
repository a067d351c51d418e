-- Up Migration
CREATE TABLE visit_summaries (
  booking_id uuid PRIMARY KEY REFERENCES bookings ON DELETE CASCADE,
  -- A summary is health data, so unlike its booking it is deleted with the pet.
  pet_id uuid NOT NULL REFERENCES pets ON DELETE CASCADE,
  -- The booking's date in the clinic's zone.
  visited_on date NOT NULL,
  note text,
  weight_kg numeric(7, 3) CHECK (weight_kg > 0),
  vaccinations jsonb NOT NULL,
  prescriptions jsonb NOT NULL,
  -- When the owner added the summary's entries to the pet's record.
  applied_at timestamptz(3)
);
CREATE INDEX visit_summaries_by_pet ON visit_summaries (pet_id);
