CREATE TABLE quiz_answers (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  question_no smallint CHECK (question_no BETWEEN 1 AND 12),
  option_no smallint NOT NULL CHECK (option_no BETWEEN 1 AND 4),
  PRIMARY KEY (user_id, question_no)
);

-- In wish_cities and trips, home_city_id and the four axes are copies of the profile's columns, so
-- that matches are ranked by an index-only scan. Only the triggers below write them.
CREATE TABLE wish_cities (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  city_id uuid REFERENCES cities ON DELETE CASCADE,
  home_city_id uuid NOT NULL,
  pace smallint,
  budget smallint,
  social smallint,
  planning smallint,
  PRIMARY KEY (user_id, city_id),
  CHECK (city_id <> home_city_id)
);
CREATE INDEX wish_cities_matching ON wish_cities (city_id, home_city_id)
  INCLUDE (user_id, pace, budget, social, planning);

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  city_id uuid NOT NULL REFERENCES cities,
  start_date date NOT NULL,
  end_date date NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('leisure', 'business')),
  visibility text NOT NULL CHECK (visibility IN ('public', 'connections', 'private')),
  pace smallint,
  budget smallint,
  social smallint,
  planning smallint,
  CHECK (end_date - start_date BETWEEN 0 AND 364)
);
CREATE INDEX ON trips (user_id, start_date);
-- end_date precedes start_date, so that a range scan skips all past trips.
CREATE INDEX trips_matching ON trips (city_id, end_date, start_date)
  INCLUDE (user_id, pace, budget, social, planning, visibility);

-- FOR SHARE waits for a concurrent profile update, whose trigger cannot see the row being inserted.
CREATE FUNCTION copy_matching_columns() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  profile profiles;
BEGIN
  SELECT * INTO profile FROM profiles WHERE user_id = NEW.user_id FOR SHARE;
  NEW.pace := profile.pace;
  NEW.budget := profile.budget;
  NEW.social := profile.social;
  NEW.planning := profile.planning;
  IF TG_TABLE_NAME = 'wish_cities' THEN
    NEW.home_city_id := profile.home_city_id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_matching_columns BEFORE INSERT ON wish_cities
  FOR EACH ROW EXECUTE FUNCTION copy_matching_columns();
CREATE TRIGGER copy_matching_columns BEFORE INSERT ON trips
  FOR EACH ROW EXECUTE FUNCTION copy_matching_columns();

CREATE FUNCTION propagate_matching_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- A home city cannot be a wish city, so moving to a wish city removes that wish.
  DELETE FROM wish_cities WHERE user_id = NEW.user_id AND city_id = NEW.home_city_id;
  UPDATE wish_cities
  SET home_city_id = NEW.home_city_id,
    pace = NEW.pace, budget = NEW.budget, social = NEW.social, planning = NEW.planning
  WHERE user_id = NEW.user_id;
  UPDATE trips
  SET pace = NEW.pace, budget = NEW.budget, social = NEW.social, planning = NEW.planning
  WHERE user_id = NEW.user_id;
  RETURN NULL;
END $$;

CREATE TRIGGER propagate_matching_columns AFTER UPDATE ON profiles
  FOR EACH ROW
  WHEN ((OLD.home_city_id, OLD.pace, OLD.budget, OLD.social, OLD.planning)
    IS DISTINCT FROM (NEW.home_city_id, NEW.pace, NEW.budget, NEW.social, NEW.planning))
  EXECUTE FUNCTION propagate_matching_columns();
