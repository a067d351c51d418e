-- Up Migration
CREATE TABLE availability_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  start_time time NOT NULL,
  end_time time NOT NULL,
  slot_minutes integer NOT NULL CHECK (slot_minutes IN (15, 20, 30, 60)),
  CHECK (start_time < end_time)
);
CREATE INDEX availability_rules_by_vet ON availability_rules (vet_id);

-- Dates and times are in the clinic's zone. A period without times covers whole days.
CREATE TABLE blocked_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  start_date date NOT NULL,
  end_date date NOT NULL,
  start_time time,
  end_time time,
  CHECK (start_date <= end_date),
  CHECK ((start_time IS NULL) = (end_time IS NULL)),
  CHECK (start_time IS NULL OR (start_time < end_time AND start_date = end_date))
);
CREATE INDEX blocked_periods_by_vet ON blocked_periods (vet_id, end_date);
