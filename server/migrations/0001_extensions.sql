-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS earthdistance;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- No function here depends on the caller's search_path: pg_restore clears it, and generated columns call them.
CREATE FUNCTION normalize_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE SET search_path = public
  AS $$ SELECT lower(unaccent(value)) $$;

-- The same point as ll_to_earth, whose body PostgreSQL parses again in every query. This one is inlined.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(cube(cube(earth() * cosd(lat) * cosd(lng)), earth() * cosd(lat) * sind(lng)), earth() * sind(lat));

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
