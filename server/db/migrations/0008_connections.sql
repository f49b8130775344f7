-- References users, not profiles: the row outlives a deleted account, so that the other member's
-- chat can say that it is no longer available.
CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users,
  addressee_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('swap', 'sameDestination')),
  state text NOT NULL
    CHECK (state IN ('pending', 'declined', 'selfiePending', 'verified', 'blocked')),
  is_withdrawn boolean NOT NULL DEFAULT false,
  -- Survives the move to blocked, so that blocking and unblocking cannot undo a decline.
  was_declined boolean NOT NULL DEFAULT false,
  -- The members who removed the ended connection from their lists.
  removed_by uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The last step that both members know of. A decline or a block leaves it unchanged.
  active_at timestamptz(3) NOT NULL DEFAULT now(),
  gate_closed_at timestamptz,
  CHECK (requester_id <> addressee_id)
);
-- A blocked row is final and is kept for reports. After an unblock, the pair starts a new row.
CREATE UNIQUE INDEX connections_pair
  ON connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
  WHERE state <> 'blocked';
CREATE INDEX ON connections (requester_id, addressee_id);
CREATE INDEX ON connections (addressee_id, requester_id);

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

-- A member's connections as she may know them: a declined request still reads as pending to its
-- sender. Join visible_members before returning anything about the other member.
CREATE FUNCTION known_connections(viewer_id uuid)
RETURNS TABLE (
  id uuid, member_id uuid, kind text, state text, is_requester boolean, active_at timestamptz
)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT id, member_id, kind, CASE state WHEN 'declined' THEN 'pending' ELSE state END,
    requester_id = viewer_id, active_at
  FROM (
    SELECT *, addressee_id AS member_id FROM connections WHERE requester_id = viewer_id
    UNION ALL
    SELECT *, requester_id FROM connections WHERE addressee_id = viewer_id AND state <> 'declined'
  ) own
  WHERE NOT is_withdrawn AND (state <> 'blocked' OR gate_closed_at IS NOT NULL)
    -- A connection that was removed during a suspension returns when the member is reinstated.
    AND (viewer_id <> ALL (removed_by) OR (state <> 'blocked' AND can_see(viewer_id, member_id)))
$$;
