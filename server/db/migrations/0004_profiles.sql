-- A profile exists from onboarding until account deletion. Tables of a member's content reference
-- it with ON DELETE CASCADE, so deleting the profile erases that content.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  display_name text NOT NULL,
  birth_date date NOT NULL,
  home_city_id uuid NOT NULL REFERENCES cities,
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 500),
  photo_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  personality_type text,
  pace smallint CHECK (pace BETWEEN 0 AND 100),
  budget smallint CHECK (budget BETWEEN 0 AND 100),
  social smallint CHECK (social BETWEEN 0 AND 100),
  planning smallint CHECK (planning BETWEEN 0 AND 100),
  muted_push_types text[] NOT NULL DEFAULT '{}',
  CHECK (num_nulls(personality_type, pace, budget, social, planning) IN (0, 5))
);
CREATE INDEX ON profiles (home_city_id);

-- Separate from the counted rows, so that a withdrawn request or deleted postcard still counts.
CREATE TABLE daily_actions (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  action text NOT NULL,
  performed_at timestamptz NOT NULL
);
CREATE INDEX ON daily_actions (user_id, action, performed_at);
