-- Up Migration
CREATE TABLE vaccinations (
  id uuid PRIMARY KEY,
  pet_id uuid NOT NULL REFERENCES pets ON DELETE CASCADE,
  name text NOT NULL,
  given_on date NOT NULL,
  next_due_on date CHECK (next_due_on > given_on),
  batch_no text,
  vet_name text
);
CREATE INDEX vaccinations_by_pet ON vaccinations (pet_id, given_on);

-- The newest dose of each of a pet's vaccines. It supersedes the other doses with that name.
CREATE VIEW current_vaccinations AS
SELECT id, pet_id, next_due_on
FROM vaccinations
WHERE NOT EXISTS (
  SELECT FROM vaccinations AS newer
  WHERE newer.pet_id = vaccinations.pet_id
    AND lower(newer.name) = lower(vaccinations.name)
    AND newer.given_on > vaccinations.given_on
);

CREATE TABLE prescriptions (
  id uuid PRIMARY KEY,
  pet_id uuid NOT NULL REFERENCES pets ON DELETE CASCADE,
  drug text NOT NULL,
  dose text NOT NULL,
  frequency text NOT NULL,
  start_on date NOT NULL,
  end_on date CHECK (end_on >= start_on),
  prescribed_by text,
  photo_path text UNIQUE,
  -- Local times as HH:mm. A prescription with dose times is a medication course.
  dose_times text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX prescriptions_by_pet ON prescriptions (pet_id, start_on);
