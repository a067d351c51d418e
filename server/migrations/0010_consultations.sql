-- Up Migration
CREATE DOMAIN category AS text
  CHECK (VALUE IN ('nutrition', 'vaccination', 'behaviour', 'grooming', 'diseases', 'first_aid'));

-- PostgreSQL's own parser drops "<b>", keeps "cat/dog" whole and needs spaces between words.
-- Here a term is a word or, in a script without spaces, each run of one or two characters.
CREATE FUNCTION split_search_terms(value text) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path = public
  AS $$
  DECLARE
    normalized_text constant text := normalize_text(value);
    -- Thai and Lao, Myanmar, Khmer, kana, Han, emoji.
    unspaced_pattern constant text :=
      '[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\U0001F300-\U0001FAFF]+';
    words constant text[] := regexp_split_to_array(normalized_text, '[[:space:][:punct:]]|' || unspaced_pattern);
  BEGIN
    RETURN ARRAY(
      SELECT substr(unspaced_match[1], start_index, term_length)
      FROM regexp_matches(normalized_text, unspaced_pattern, 'g') AS unspaced_match,
        generate_series(1, length(unspaced_match[1])) AS start_index,
        generate_series(1, 2) AS term_length
    ) || array_remove(words, '');
  END
  $$;

-- The cast to varchar truncates each term: a lexeme may not exceed 2,046 bytes.
CREATE FUNCTION to_search_vector(value text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE SET search_path = public
  AS $$ SELECT array_to_tsvector(split_search_terms(value)::varchar(100)[]) $$;

-- Requires every term, and the last word as a prefix. Text without a term gives NULL, which matches nothing.
-- One letter after other words is dropped: as a prefix it excludes little, and reads much of the index.
CREATE FUNCTION to_search_query(value text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE SET search_path = public
  AS $$
    SELECT (string_agg(quote_literal(term), ' & ') || ':*')::tsquery
    FROM unnest(split_search_terms(regexp_replace(value, '\M\W+[A-Za-z]$', ''))) AS term
  $$;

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
