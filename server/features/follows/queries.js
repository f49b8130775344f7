import { queryRow } from '../../db/rows.js';
import { queryTimePage } from '../../db/timePage.js';
import { serializeMember } from '../members/serializers.js';
import { buildMemberJson } from '../members/visibility.js';

const LIST_COLUMNS = {
  followers: { ownerColumn: 'followee_id', listedColumn: 'follower_id' },
  following: { ownerColumn: 'follower_id', listedColumn: 'followee_id' },
};

// The entries of member $2's list that viewer $1 may see. Lists and counts share it, so they agree.
const buildListSource = listName => {
  const { ownerColumn, listedColumn } = LIST_COLUMNS[listName];
  return `FROM follows JOIN visible_members($1) member ON member.id = follows.${listedColumn}
    WHERE follows.${ownerColumn} = $2`;
};

export const insertFollow = (db, { followerId, followeeId, now }) =>
  db.query(
    `INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [followerId, followeeId, now],
  );

export const deleteFollow = (db, { followerId, followeeId }) =>
  db.query('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [
    followerId,
    followeeId,
  ]);

/** Returns `{ followerCount, followingCount, isFollowing, isFollower }` as `viewerId` may see them. */
export const getFollowSummary = (db, { viewerId, memberId }) =>
  queryRow(
    db,
    `SELECT (SELECT count(*) ${buildListSource('followers')}) AS follower_count,
       (SELECT count(*) ${buildListSource('following')}) AS following_count,
       EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = $2) AS is_following,
       EXISTS (SELECT FROM follows WHERE follower_id = $2 AND followee_id = $1) AS is_follower`,
    [viewerId, memberId],
  );

/** `listName` is followers or following. */
export const getFollowPage = (db, { viewerId, memberId, listName, cursor }) =>
  queryTimePage(db, {
    sql: `SELECT follows.${LIST_COLUMNS[listName].listedColumn} AS id, follows.created_at,
            ${buildMemberJson('member')} AS member,
            EXISTS (SELECT FROM follows own
                    WHERE own.follower_id = $1 AND own.followee_id = member.id) AS is_following
          ${buildListSource(listName)}`,
    values: [viewerId, memberId],
    cursor,
    serializeRow: ({ id, member, isFollowing }) => ({
      id,
      member: serializeMember(member),
      isFollowing,
    }),
  });
