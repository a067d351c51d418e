-- Up Migration
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The trimmed, lower-cased email address.
  auth_subject text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('owner', 'vet')),
  is_moderator boolean NOT NULL DEFAULT false,
  name text NOT NULL,
  phone text,
  city text,
  city_lat double precision,
  city_lng double precision,
  time_zone text NOT NULL,
  locale text NOT NULL DEFAULT 'en-GB',
  push_enabled boolean NOT NULL DEFAULT true,
  email_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  CHECK ((city_lat IS NULL) = (city_lng IS NULL))
);

-- Only an address's newest code is valid. Older rows count toward its hourly limit.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email, created_at);

-- A session starts before setup creates the account, so it refers to the address.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  auth_subject text NOT NULL,
  device_token text UNIQUE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_auth_subject ON sessions (auth_subject);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);

-- A 'deleted' row stays until its files are removed, so a crash leaves no untracked file.
CREATE TABLE images (
  path text PRIMARY KEY,
  uploader_id uuid REFERENCES accounts ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('licence', 'profile', 'pet', 'prescription', 'question', 'cover')),
  status text NOT NULL DEFAULT 'uploaded' CHECK (status IN ('uploaded', 'attached', 'deleted')),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX images_by_uploader ON images (uploader_id);
CREATE INDEX images_not_attached ON images (created_at) WHERE status <> 'attached';
