CREATE TABLE media (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('profile', 'selfie', 'chat', 'postcard', 'cover')),
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL,
  -- A cover belongs to its city, and outlives the editor who uploaded it.
  CHECK ((kind = 'cover') = (owner_id IS NULL))
);
CREATE INDEX ON media (owner_id);

CREATE TABLE media_files (
  media_id uuid REFERENCES media ON DELETE CASCADE,
  size text CHECK (size IN ('full', 'medium', 'small')),
  content bytea NOT NULL,
  PRIMARY KEY (media_id, size)
);
-- The images are already compressed.
ALTER TABLE media_files ALTER content SET STORAGE EXTERNAL;
