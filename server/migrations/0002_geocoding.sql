-- Up Migration
-- Each search_key has the "C" collation, so that its index also serves LIKE 'prefix%'.
CREATE TABLE cities (
  id integer PRIMARY KEY,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  label text NOT NULL,
  region text,
  country_code text NOT NULL,
  -- The words of the search keys of the district, the region and the country, separated by spaces.
  area_key text COLLATE "C" NOT NULL,
  time_zone text NOT NULL
);
CREATE INDEX cities_by_search_key ON cities (search_key);
CREATE INDEX cities_by_population ON cities (population);
CREATE INDEX cities_by_position ON cities USING spgist (point(lng, lat));

-- city_id has no foreign key: both tables are replaced together, and the check would slow the load.
CREATE TABLE city_aliases (
  city_id integer NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  PRIMARY KEY (search_key, city_id)
);

CREATE TABLE postal_codes (
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  search_key text COLLATE "C" NOT NULL,
  code text NOT NULL,
  country_code text NOT NULL,
  locality text NOT NULL,
  region text,
  region_code text,
  PRIMARY KEY (search_key, country_code, locality)
);

-- One row: the checksum of the bundled files that the tables were loaded from.
CREATE TABLE geodata_versions (checksum text PRIMARY KEY);
