CREATE TABLE cities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  geonames_id integer UNIQUE,
  osm_id text CHECK (osm_id ~ '^(node|way|relation)/\d+$'),
  name text NOT NULL,
  region text,
  country text NOT NULL,
  country_code text NOT NULL,
  time_zone text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  population integer NOT NULL DEFAULT 0,
  featured boolean NOT NULL DEFAULT false,
  cover_id uuid REFERENCES media
);
CREATE INDEX ON cities (name) WHERE featured;
CREATE UNIQUE INDEX ON cities (cover_id) WHERE cover_id IS NOT NULL;

-- One row for each folded name of a city. population is copied here for index-only ranking.
CREATE TABLE city_names (
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  name_key text COLLATE "C" NOT NULL,
  is_primary boolean NOT NULL,
  population integer NOT NULL
);
CREATE INDEX ON city_names (is_primary, name_key) INCLUDE (population, city_id);
CREATE INDEX ON city_names (city_id);

-- A bundle named here is never loaded again, so editors' changes and removals persist.
CREATE TABLE loaded_bundles (name text PRIMARY KEY);
