CREATE TABLE stay_interests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  property_type text NOT NULL CHECK (property_type IN ('room', 'apartment', 'house')),
  contact_preference text NOT NULL CHECK (contact_preference IN ('email', 'push')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, city_id, property_type)
);
CREATE INDEX ON stay_interests (city_id, user_id);

-- The notice that Stays is open in a city. The unique key limits it to one for each owner.
CREATE TABLE stay_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- Null after delivery, and after the last attempt.
  next_attempt_at timestamptz,
  is_delivered boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, city_id)
);
CREATE INDEX ON stay_notices (city_id);
CREATE INDEX ON stay_notices (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
