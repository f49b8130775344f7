-- Reports and actions reference users, not profiles: they outlive a deleted account.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('fake', 'harassment', 'notWoman', 'other')),
  note text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  source text NOT NULL DEFAULT 'profile' CHECK (source IN ('profile', 'chat', 'selfie')),
  CHECK (reporter_id <> target_user_id)
);
CREATE INDEX ON reports (target_user_id);
CREATE INDEX ON reports (target_user_id, reporter_id) WHERE state = 'open';

-- Copies, so that the quote does not depend on the connection. They are erased with their sender.
CREATE TABLE quoted_messages (
  report_id uuid REFERENCES reports ON DELETE CASCADE,
  sequence_no integer,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  body text NOT NULL,
  has_image boolean NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, sequence_no)
);
CREATE INDEX ON quoted_messages (sender_id);

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  editor_id uuid NOT NULL REFERENCES users,
  target_user_id uuid NOT NULL REFERENCES users,
  report_id uuid REFERENCES reports,
  action text NOT NULL CHECK (action IN ('dismiss', 'warn', 'suspend', 'reinstate')),
  -- What a warned or suspended member is told.
  reason text CHECK (reason IN ('fake', 'harassment', 'notWoman', 'other')),
  message text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  acknowledged_at timestamptz,
  CHECK (editor_id <> target_user_id),
  CHECK ((reason IS NOT NULL) = (action IN ('warn', 'suspend')))
);
CREATE INDEX ON moderation_actions (target_user_id, created_at);
CREATE INDEX ON moderation_actions (created_at, id);

-- One suspension decides every open report about the member.
ALTER TABLE reports ADD decision_id uuid REFERENCES moderation_actions;

CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended' OR is_barred;
