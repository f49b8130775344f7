ALTER TABLE cities
  ADD introduction text NOT NULL DEFAULT '',
  ADD essentials jsonb NOT NULL
    DEFAULT '{"phones": [], "facts": [], "phrases": [], "driverPhrase": ""}',
  ADD water jsonb NOT NULL DEFAULT '[]',
  ADD local_name text,
  -- The city has a guide that is not featured. The editor console lists featured and draft cities.
  ADD is_draft boolean NOT NULL DEFAULT false,
  -- Incremented by the triggers below. Server processes key their guide caches by it.
  ADD guide_version integer NOT NULL DEFAULT 1;
CREATE INDEX ON cities (name) WHERE featured OR is_draft;

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  -- candidate: in the place source. removed: kept so that an import cannot restore it.
  status text NOT NULL CHECK (status IN ('candidate', 'draft', 'published', 'removed')),
  section text NOT NULL CHECK (section IN ('neighborhood', 'eatDrink', 'seeDo')),
  category text NOT NULL,
  sort_order integer NOT NULL DEFAULT 0,
  name text NOT NULL,
  local_name text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  address text NOT NULL DEFAULT '',
  local_address text,
  tip text NOT NULL DEFAULT '',
  source_id text CHECK (source_id ~ '^(node|way|relation)/\d+$'),
  seen smallint,
  neighborhood_id uuid REFERENCES places ON DELETE SET NULL,
  station text,
  tags text[] NOT NULL DEFAULT '{}',
  hours text,
  hours_seen smallint,
  character text,
  good_for text[],
  evening text,
  -- Folded names and address, from buildSearchKey.
  search_key text COLLATE "C" NOT NULL DEFAULT '',
  -- Candidates are listed in ascending rank: well-documented records first.
  source_rank smallint NOT NULL DEFAULT 0,
  UNIQUE (city_id, source_id),
  CHECK (status <> 'published' OR (address <> '' AND tip <> ''))
);
CREATE INDEX ON places (city_id, status, sort_order);
CREATE INDEX ON places (city_id, source_rank, left(search_key, 40), id) WHERE status = 'candidate';
CREATE INDEX ON places (neighborhood_id) WHERE neighborhood_id IS NOT NULL;

CREATE FUNCTION increment_guide_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.guide_version := OLD.guide_version + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER city_updated BEFORE UPDATE ON cities
  FOR EACH ROW EXECUTE FUNCTION increment_guide_version();

CREATE FUNCTION invalidate_guides() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE cities SET guide_version = guide_version + 1
  WHERE id IN (SELECT city_id FROM changed_places);
  RETURN NULL;
END $$;

CREATE TRIGGER places_inserted AFTER INSERT ON places REFERENCING NEW TABLE AS changed_places
  FOR EACH STATEMENT EXECUTE FUNCTION invalidate_guides();
CREATE TRIGGER places_updated AFTER UPDATE ON places REFERENCING NEW TABLE AS changed_places
  FOR EACH STATEMENT EXECUTE FUNCTION invalidate_guides();
CREATE TRIGGER places_deleted AFTER DELETE ON places REFERENCING OLD TABLE AS changed_places
  FOR EACH STATEMENT EXECUTE FUNCTION invalidate_guides();

CREATE TABLE saved_places (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  place_id uuid REFERENCES places ON DELETE CASCADE,
  PRIMARY KEY (user_id, place_id)
);
CREATE INDEX ON saved_places (place_id);
