CREATE TABLE messages (
  id uuid PRIMARY KEY,
  connection_id uuid NOT NULL REFERENCES connections ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- The order of messages within a connection.
  sequence_no integer NOT NULL,
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 2000),
  image_id uuid REFERENCES media,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (connection_id, sequence_no)
);
CREATE INDEX ON messages (sender_id);
CREATE UNIQUE INDEX ON messages (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX messages_unread ON messages (connection_id, sender_id) WHERE read_at IS NULL;
