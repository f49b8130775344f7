CREATE TABLE postcards (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  city_id uuid NOT NULL REFERENCES cities,
  trip_id uuid REFERENCES trips ON DELETE SET NULL,
  photo_id uuid NOT NULL UNIQUE REFERENCES media,
  render_id uuid NOT NULL UNIQUE REFERENCES media,
  caption text NOT NULL DEFAULT '' CHECK (char_length(caption) <= 280),
  tips text[] NOT NULL DEFAULT '{}' CHECK (cardinality(tips) <= 5),
  template text NOT NULL CHECK (template IN ('classic', 'stamp', 'film')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Set in the transaction that queues the followers' pushes, so a repeated job queues none.
  is_fanned_out boolean NOT NULL DEFAULT false
);
CREATE INDEX ON postcards (user_id, created_at, id);
CREATE INDEX ON postcards (city_id);
CREATE INDEX ON postcards (trip_id) WHERE trip_id IS NOT NULL;

-- Tombstones: an outbox that missed the response must not publish a deleted postcard again.
CREATE TABLE deleted_postcards (
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  id uuid,
  PRIMARY KEY (user_id, id)
);
