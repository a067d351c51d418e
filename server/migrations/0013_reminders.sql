-- Up Migration
-- HH:mm, as the API writes it.
CREATE DOMAIN local_time AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

CREATE TABLE reminders (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  pet_id uuid REFERENCES pets ON DELETE CASCADE,
  source_vaccination_id uuid REFERENCES vaccinations ON DELETE CASCADE,
  -- A medication course has one daily reminder for each dose time.
  source_prescription_id uuid REFERENCES prescriptions ON DELETE CASCADE,
  title text NOT NULL,
  -- Every occurrence is computed from the first local date and time.
  start_on date NOT NULL,
  time_of_day local_time NOT NULL,
  time_zone text NOT NULL,
  repeat text NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
  end_on date CHECK (end_on >= start_on),
  status text NOT NULL CHECK (status IN ('active', 'done', 'cancelled')),
  -- The occurrence that the owner has yet to complete.
  occurrence_at timestamptz(3) NOT NULL,
  next_send_at timestamptz(3) CHECK (next_send_at IS NULL OR status = 'active'),
  last_sent_at timestamptz(3)
);
CREATE INDEX reminders_by_owner ON reminders (owner_id);
CREATE INDEX reminders_by_pet ON reminders (pet_id) WHERE pet_id IS NOT NULL;
CREATE INDEX reminders_by_next_send ON reminders (next_send_at) WHERE next_send_at IS NOT NULL;
CREATE UNIQUE INDEX reminders_by_vaccination ON reminders (source_vaccination_id)
  WHERE source_vaccination_id IS NOT NULL;
CREATE UNIQUE INDEX reminders_by_prescription ON reminders (source_prescription_id, time_of_day)
  WHERE source_prescription_id IS NOT NULL;

-- The doses that the owner has recorded, and the past doses of a course's earlier schedules.
CREATE TABLE doses (
  prescription_id uuid NOT NULL REFERENCES prescriptions ON DELETE CASCADE,
  due_on date NOT NULL,
  time_of_day local_time NOT NULL,
  due_at timestamptz(3) NOT NULL,
  outcome text CHECK (outcome IN ('given', 'skipped')),
  PRIMARY KEY (prescription_id, due_on, time_of_day)
);
