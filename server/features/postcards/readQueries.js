import { PAGE_SIZE } from '../../../common/limits.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { selectCityJson } from '../cities/queries.js';
import { buildMemberJson } from '../members/visibility.js';

// In every statement $1 is the viewer. In a list, $2 and $3 are the cursor's time and id.

const ROW_LIMIT = PAGE_SIZE + 1;
const FIRST_PAGE_CURSOR = {
  time: 'infinity',
  id: '00000000-0000-0000-0000-000000000000',
};

const selectVisiblePostcards = condition => `
  SELECT postcard.*, ${buildMemberJson('author')} AS author,
    ${selectCityJson('postcard.city_id')} AS city,
    photo.width AS photo_width, photo.height AS photo_height,
    render.width AS render_width, render.height AS render_height,
    trip.start_date AS trip_start_date, trip.end_date AS trip_end_date,
    trip.visibility AS trip_visibility
  FROM postcards postcard
  JOIN visible_members($1) author ON author.id = postcard.user_id
  JOIN media photo ON photo.id = postcard.photo_id
  JOIN media render ON render.id = postcard.render_id
  LEFT JOIN trips trip ON trip.id = postcard.trip_id AND trip.city_id = postcard.city_id
  WHERE ${condition}
  ORDER BY postcard.created_at DESC, postcard.id DESC`;

const selectNewestKeys = (authorId, limit) => `
  SELECT created_at, id FROM postcards
  WHERE user_id = ${authorId} AND (created_at, id) < ($2, $3)
  ORDER BY created_at DESC, id DESC LIMIT ${limit}`;

// A page can only come from the ROW_LIMIT authors who posted last. So the cost is one index probe
// per followee, whatever the size of the table. OFFSET 0 defers can_see until after the sort.
const FEED_SQL = `
  WITH candidates AS (
    SELECT followee_id AS author_id FROM follows WHERE follower_id = $1
    UNION ALL SELECT $1 WHERE $4
  ), ranked_authors AS (
    SELECT author_id, newest.* FROM candidates, LATERAL (${selectNewestKeys('author_id', 1)}) newest
    ORDER BY created_at DESC, id DESC OFFSET 0
  ), page_authors AS (
    SELECT author_id FROM ranked_authors WHERE can_see($1, author_id)
    ORDER BY created_at DESC, id DESC LIMIT ${ROW_LIMIT}
  ), page AS (
    SELECT id FROM page_authors, LATERAL (${selectNewestKeys('author_id', ROW_LIMIT)}) newest
    ORDER BY created_at DESC, id DESC LIMIT ${ROW_LIMIT}
  )
  ${selectVisiblePostcards('postcard.id = ANY (ARRAY(SELECT id FROM page))')}`;

const MEMBER_POSTCARDS_SQL = `
  WITH page AS (${selectNewestKeys('$4', ROW_LIMIT)})
  ${selectVisiblePostcards('postcard.id = ANY (ARRAY(SELECT id FROM page))')}`;

export const listFeed = (db, { viewerId, includeOwn, cursor }) => {
  const { time, id } = cursor ?? FIRST_PAGE_CURSOR;
  return queryRows(db, FEED_SQL, [viewerId, time, id, includeOwn]);
};

export const listMemberPostcards = (db, { viewerId, memberId, cursor }) => {
  const { time, id } = cursor ?? FIRST_PAGE_CURSOR;
  return queryRows(db, MEMBER_POSTCARDS_SQL, [viewerId, time, id, memberId]);
};

export const findVisiblePostcard = (db, { viewerId, postcardId }) =>
  queryRow(db, selectVisiblePostcards('postcard.id = $2'), [
    viewerId,
    postcardId,
  ]);
