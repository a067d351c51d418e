-- Up Migration
-- In both tables, dates and times are in the clinic's zone, and an end_time of 24:00 is the end of the day.
CREATE TABLE availability_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  weekday integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  start_time time NOT NULL,
  end_time time NOT NULL,
  slot_minutes integer NOT NULL CHECK (slot_minutes IN (15, 20, 30, 60)),
  CHECK (start_time < end_time),
  -- The included columns let a vet's rules be read without the table.
  UNIQUE (vet_id, weekday, start_time) INCLUDE (end_time, slot_minutes)
);

-- A period runs from start_time on start_date to end_time on end_date.
CREATE TABLE blocked_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  start_date date NOT NULL,
  start_time time NOT NULL DEFAULT '00:00',
  end_date date NOT NULL,
  end_time time NOT NULL DEFAULT '24:00',
  CHECK ((start_date, start_time) < (end_date, end_time))
);
CREATE INDEX blocked_periods_by_vet ON blocked_periods (vet_id, end_date);
