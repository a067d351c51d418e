-- Up Migration
CREATE TABLE articles (
  id uuid PRIMARY KEY,
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  category category NOT NULL,
  title text NOT NULL,
  cover_path text UNIQUE,
  body text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'hidden')),
  published_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  CHECK (status = 'draft' OR published_at IS NOT NULL)
);
CREATE INDEX articles_by_vet ON articles (vet_id, updated_at, id);
CREATE INDEX articles_published ON articles (published_at, id) WHERE status = 'published';
