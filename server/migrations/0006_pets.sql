-- Up Migration
CREATE DOMAIN species AS text CHECK (VALUE IN ('dog', 'cat', 'bird', 'rabbit', 'fish', 'reptile', 'other'));

CREATE TABLE pets (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  species species NOT NULL,
  breed text,
  sex text NOT NULL CHECK (sex IN ('male', 'female', 'unknown')),
  birth_date date,
  is_birth_date_estimated boolean NOT NULL DEFAULT false,
  allergies text,
  microchip_no text,
  notes text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX pets_by_owner ON pets (owner_id);

CREATE TABLE pet_photos (
  id uuid PRIMARY KEY,
  pet_id uuid NOT NULL REFERENCES pets ON DELETE CASCADE,
  path text NOT NULL UNIQUE,
  -- The photo with the lowest value is the cover.
  sort_order integer NOT NULL
);
CREATE INDEX pet_photos_by_pet ON pet_photos (pet_id, sort_order);

CREATE TABLE pet_weights (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pet_id uuid NOT NULL REFERENCES pets ON DELETE CASCADE,
  measured_on date NOT NULL,
  weight_kg numeric(7, 3) NOT NULL CHECK (weight_kg > 0),
  vet_name text,
  UNIQUE (pet_id, measured_on)
);
