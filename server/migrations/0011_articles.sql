-- Up Migration
CREATE TABLE articles (
  id uuid PRIMARY KEY,
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  category category NOT NULL,
  title text NOT NULL,
  cover_path text UNIQUE,
  body text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'hidden')),
  -- The status that a moderator's restore returns to.
  status_before_hidden text CHECK (status_before_hidden IN ('draft', 'published')),
  -- The first publication. Publishing again does not move the article up the list.
  published_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  search_vector tsvector GENERATED ALWAYS AS (to_search_vector(title || ' ' || body)) STORED,
  CHECK (status = 'draft' OR published_at IS NOT NULL),
  CHECK ((status = 'hidden') = (status_before_hidden IS NOT NULL))
);
CREATE INDEX articles_by_vet ON articles (vet_id, updated_at, id);
CREATE INDEX articles_published ON articles (published_at, id) WHERE status = 'published';
CREATE INDEX articles_by_search_term ON articles USING gin (search_vector) WITH (gin_pending_list_limit = 256)
  WHERE status = 'published';
