-- References users, not profiles: the row outlives a deleted account, so that the other member's
-- chat can say that it is no longer available.
CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users,
  addressee_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('swap', 'sameDestination')),
  state text NOT NULL
    CHECK (state IN ('pending', 'declined', 'selfiePending', 'verified', 'blocked')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX connections_pair
  ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX ON connections (requester_id);
CREATE INDEX ON connections (addressee_id);

CREATE TABLE selfies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  image_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
  taken_at timestamptz NOT NULL,
  confirmed_by_other boolean,
  UNIQUE (connection_id, user_id)
);
CREATE INDEX ON selfies (user_id);
