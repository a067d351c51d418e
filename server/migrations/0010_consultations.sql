-- Up Migration
CREATE DOMAIN category AS text
  CHECK (VALUE IN ('nutrition', 'vaccination', 'behaviour', 'grooming', 'diseases', 'first_aid'));

CREATE TABLE questions (
  id uuid PRIMARY KEY,
  asker_id uuid REFERENCES accounts ON DELETE SET NULL,
  pet_id uuid REFERENCES pets ON DELETE SET NULL,
  -- The pet's species, age and weight when the question was asked.
  pet_snapshot jsonb,
  category category NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  photo_paths text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_paths) <= 3),
  status text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
  helpful_answer_id uuid,
  hidden boolean NOT NULL DEFAULT false,
  -- Both columns are recomputed from the visible answers whenever those change.
  answer_count integer NOT NULL DEFAULT 0,
  search_vector tsvector,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX questions_by_asker ON questions (asker_id, created_at, id);
CREATE INDEX questions_by_pet ON questions (pet_id);
CREATE INDEX questions_by_helpful_answer ON questions (helpful_answer_id) WHERE helpful_answer_id IS NOT NULL;
CREATE INDEX questions_by_photo ON questions USING gin (photo_paths);
CREATE INDEX questions_open ON questions (created_at, id) WHERE status = 'open' AND NOT hidden;
CREATE INDEX questions_answered ON questions (created_at, id) WHERE answer_count > 0 AND NOT hidden;
CREATE INDEX questions_answered_by_category ON questions (category, created_at, id)
  WHERE answer_count > 0 AND NOT hidden;
-- Every search reads the whole pending list, so its limit (kB) is far below the default.
CREATE INDEX questions_by_search_term ON questions USING gin (search_vector) WITH (gin_pending_list_limit = 256)
  WHERE answer_count > 0 AND NOT hidden;

CREATE TABLE answers (
  id uuid PRIMARY KEY,
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  vet_id uuid REFERENCES vet_profiles ON DELETE SET NULL,
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX answers_by_question ON answers (question_id, created_at, id);
CREATE INDEX answers_by_vet ON answers (vet_id, created_at, question_id);

-- The two tables refer to each other, so this key follows both.
ALTER TABLE questions ADD FOREIGN KEY (helpful_answer_id) REFERENCES answers ON DELETE SET NULL;
