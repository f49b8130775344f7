import { PAGE_SIZE } from '../../../common/limits.js';
import { queryRows } from '../../db/rows.js';
import { selectCityJson } from '../cities/queries.js';
import { buildMemberJson } from '../members/visibility.js';
import {
  BEST_CANDIDATE_FIRST,
  buildScoreSql,
  MATCH_CANDIDATES,
} from './matchRules.js';

const CARD_COLUMNS = `${buildMemberJson('member')} AS member,
  member.pace, member.budget, member.social, member.planning,
  EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = member.id) AS is_following`;

export const MATCH_COLUMNS = `candidate.*, ${selectCityJson('candidate.city_id')} AS city,
  ${CARD_COLUMNS}`;

export const CARD_ORDER = 'sort_score DESC, shared_day_count DESC, member_id';

// Candidates are ranked from the covering indexes alone. LIMIT 1 forces a nested loop over them in
// that order, so profiles and blocks are read only until the page is full.
const buildPageStatement = kind => ({
  name: `listMatches:${kind}`,
  text: `
    SELECT ${MATCH_COLUMNS}
    FROM (
      SELECT * FROM (
        SELECT DISTINCT ON (sort_score, member_id) * FROM ${MATCH_CANDIDATES} candidates
        WHERE kind = '${kind}'
        ORDER BY sort_score DESC, member_id, ${BEST_CANDIDATE_FIRST}) best_candidates
      WHERE $5::uuid IS NULL
        OR (-sort_score, -shared_day_count, member_id) > (-$3::integer, -$4::integer, $5)
      ORDER BY ${CARD_ORDER}) candidate
    CROSS JOIN LATERAL (
      SELECT * FROM visible_members($1) WHERE id = candidate.member_id LIMIT 1) member
    ORDER BY ${CARD_ORDER} LIMIT ${PAGE_SIZE + 1}`,
});

const PAGE_STATEMENTS = {
  swap: buildPageStatement('swap'),
  sameDestination: buildPageStatement('sameDestination'),
};

/** Lists one page of matches of `kind`, one row for each member. `cursor` is null for the first page. */
export const listMatches = (db, { viewerId, kind, now, cursor }) =>
  queryRows(db, PAGE_STATEMENTS[kind], [
    viewerId,
    now,
    cursor?.sortScore,
    cursor?.sharedDayCount,
    cursor?.memberId,
  ]);

/** Lists the best match with each of `memberIds`. Without `kind`, shared days take precedence over a swap. */
export const listBestMatches = (db, { viewerId, memberIds, kind, now }) =>
  queryRows(
    db,
    `SELECT DISTINCT ON (member_id) ${MATCH_COLUMNS}
     FROM ${MATCH_CANDIDATES} candidate
     JOIN visible_members($1) member ON member.id = candidate.member_id
     WHERE member_id = ANY ($3) AND kind = coalesce($4, kind)
     ORDER BY member_id, ${BEST_CANDIDATE_FIRST}`,
    [viewerId, now, memberIds, kind],
  );

/** Lists one page of the members that she follows, the latest follow first. */
export const listFollowedMembers = (db, { viewerId, cursor }) =>
  queryRows(
    db,
    `SELECT ${CARD_COLUMNS}, ${buildScoreSql('member')} AS score, follow.created_at AS followed_at
     FROM follows follow
     JOIN profiles viewer ON viewer.user_id = follow.follower_id
     JOIN visible_members($1) member ON member.id = follow.followee_id
     WHERE follow.follower_id = $1
       AND ($3::uuid IS NULL OR (follow.created_at, follow.followee_id) < ($2, $3))
     ORDER BY follow.created_at DESC, follow.followee_id DESC LIMIT ${PAGE_SIZE + 1}`,
    [viewerId, cursor?.time, cursor?.id],
  );
