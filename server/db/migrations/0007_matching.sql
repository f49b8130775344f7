CREATE TABLE quiz_answers (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  question_no smallint CHECK (question_no BETWEEN 1 AND 12),
  option_no smallint NOT NULL CHECK (option_no BETWEEN 1 AND 4),
  PRIMARY KEY (user_id, question_no)
);

CREATE TABLE wish_cities (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  city_id uuid REFERENCES cities ON DELETE CASCADE,
  PRIMARY KEY (user_id, city_id)
);

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  city_id uuid NOT NULL REFERENCES cities,
  start_date date NOT NULL,
  end_date date NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('leisure', 'business')),
  visibility text NOT NULL CHECK (visibility IN ('public', 'connections', 'private')),
  CHECK (end_date - start_date BETWEEN 0 AND 364)
);
CREATE INDEX ON trips (user_id, start_date);
