CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('fake', 'harassment', 'notWoman', 'other')),
  note text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (reporter_id <> target_user_id)
);
CREATE INDEX ON reports (target_user_id);
