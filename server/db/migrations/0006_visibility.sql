CREATE TABLE blocks (
  blocker_id uuid REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

CREATE TABLE follows (
  follower_id uuid REFERENCES profiles ON DELETE CASCADE,
  followee_id uuid REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, follower_id);
CREATE INDEX ON follows (followee_id, created_at, follower_id);
CREATE INDEX ON follows (follower_id, created_at, followee_id);

-- The only definition of who may see whom: both are active and onboarded, and neither blocks the
-- other. It returns only columns that another member may read. The planner inlines it into joins.
CREATE FUNCTION visible_members(viewer_id uuid)
RETURNS TABLE (
  id uuid, display_name text, photo_id uuid, home_city_id uuid, bio text,
  personality_type text, pace smallint, budget smallint, social smallint, planning smallint
)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT profile.user_id, profile.display_name, profile.photo_id, profile.home_city_id, profile.bio,
    profile.personality_type, profile.pace, profile.budget, profile.social, profile.planning
  FROM profiles profile
  JOIN users account ON account.id = profile.user_id AND account.status = 'active'
  WHERE EXISTS (
      SELECT FROM users viewer JOIN profiles ON profiles.user_id = viewer.id
      WHERE viewer.id = viewer_id AND viewer.status = 'active')
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = viewer_id AND blocked_id = profile.user_id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocked_id = viewer_id AND blocker_id = profile.user_id)
$$;

-- visible_members for one pair. PL/pgSQL caches the plan between calls.
CREATE FUNCTION can_see(viewer_id uuid, member_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM visible_members(viewer_id) member WHERE member.id = member_id);
END $$;
