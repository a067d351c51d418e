-- Up Migration
CREATE TABLE vet_profiles (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  specialty text NOT NULL CHECK (
    specialty IN ('general', 'small_animals', 'birds', 'exotics', 'livestock', 'surgery', 'dermatology')
  ),
  licence_no text NOT NULL,
  licence_photo_path text NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected')),
  rejection_reason text,
  clinic_name text NOT NULL,
  -- normalize_text of the vet's name and the clinic's name, so that a search needs no join.
  search_text text NOT NULL,
  clinic_phone text,
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  earth_point cube GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
  time_zone text NOT NULL,
  fee_note text,
  bio text NOT NULL,
  photo_path text UNIQUE,
  is_auto_accept_enabled boolean NOT NULL DEFAULT false,
  rating_avg double precision CHECK (rating_avg BETWEEN 1 AND 5),
  rating_count integer NOT NULL DEFAULT 0,
  submitted_at timestamptz(3) NOT NULL,
  CHECK ((rating_avg IS NULL) = (rating_count = 0)),
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
-- The included columns let a search filter the vets of a whole city without reading the table.
CREATE INDEX vet_profiles_by_location ON vet_profiles USING gist (earth_point)
  INCLUDE (account_id, rating_avg, search_text) WHERE status = 'verified';
-- IS NOT NULL keeps the planner from choosing this index for a search without a specialty.
CREATE INDEX vet_profiles_by_specialty ON vet_profiles USING gist (specialty, earth_point)
  INCLUDE (account_id, rating_avg, search_text) WHERE status = 'verified' AND specialty IS NOT NULL;
CREATE INDEX vet_profiles_pending ON vet_profiles (submitted_at, account_id) WHERE status = 'pending';

-- For the moderators' search. It also has the licence number without separators, its letters and its digits,
-- so BY4471, BY 4471 and 4471 all find that licence, however the vet typed it.
CREATE FUNCTION to_vet_search_vector(search_text text, licence_no text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN to_search_vector(
    search_text || ' ' || licence_no
      || ' ' || regexp_replace(licence_no, '\W', '', 'g')
      || ' ' || regexp_replace(licence_no, '\d', ' ', 'g')
      || ' ' || regexp_replace(licence_no, '\D', '', 'g')
  );
CREATE INDEX vet_profiles_by_search_term ON vet_profiles USING gin (to_vet_search_vector(search_text, licence_no))
  WITH (fastupdate = off) WHERE status = 'verified';

CREATE TABLE favourite_vets (
  owner_id uuid REFERENCES accounts ON DELETE CASCADE,
  vet_id uuid REFERENCES vet_profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (owner_id, vet_id)
);
CREATE INDEX favourite_vets_by_vet ON favourite_vets (vet_id);
