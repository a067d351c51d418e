-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS earthdistance;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Neither function depends on the caller's search_path: pg_restore clears it, and generated columns call them.
CREATE FUNCTION normalize_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE SET search_path = public
  AS $$ SELECT lower(unaccent(value)) $$;

-- The same point as ll_to_earth, whose body PostgreSQL parses again in every query. This one is inlined.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(cube(cube(earth() * cosd(lat) * cosd(lng)), earth() * cosd(lat) * sind(lng)), earth() * sind(lat));
