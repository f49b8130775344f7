// SQL fragments for the matching rules. $1 is the viewer's id and $2 is the current time.
import { AXES } from '../../../common/quiz.js';
import { selectConnectedMemberIds, selectLocalDate } from '../trips/queries.js';

/**
 * SQL for the score between the rows `viewer` and `alias`: 100 minus the mean axis difference, or null
 * if either has no quiz result. Adding 2 before the integer division rounds .5 up.
 */
export const buildScoreSql = alias => {
  const differences = AXES.map(
    axis => `abs(viewer.${axis} - ${alias}.${axis})`,
  );
  return `(400 - (${differences.join(' + ')}) + 2) / 4`;
};

// city_id is the viewer's home city.
const SWAP_MATCHES = `
  SELECT 'swap' AS kind, other.user_id AS member_id, ${buildScoreSql('other')} AS score,
    other.city_id, NULL::date AS start_date, NULL::date AS end_date
  FROM profiles viewer
  JOIN wish_cities own ON own.user_id = viewer.user_id
  JOIN wish_cities other ON other.city_id = own.home_city_id AND other.home_city_id = own.city_id
  WHERE viewer.user_id = $1`;

// The dates are the shared days from the destination's current date on. OFFSET 0 keeps the planner
// from inlining the subquery, which would compute that date again for every candidate.
const DESTINATION_MATCHES = `
  SELECT 'sameDestination', other.user_id, ${buildScoreSql('other')},
    other.city_id, greatest(own.start_date, other.start_date), least(own.end_date, other.end_date)
  FROM profiles viewer
  CROSS JOIN (
    SELECT city_id, visibility, end_date,
      greatest(start_date, ${selectLocalDate('trips.city_id', '$2')}) AS start_date
    FROM trips WHERE user_id = $1 AND visibility <> 'private' OFFSET 0) own
  JOIN trips other ON other.city_id = own.city_id
    AND other.end_date >= own.start_date AND other.start_date <= own.end_date
  WHERE viewer.user_id = $1 AND own.start_date <= own.end_date
    AND other.user_id <> $1 AND other.visibility <> 'private'
    AND (own.visibility = 'public' AND other.visibility = 'public'
      OR other.user_id IN ${selectConnectedMemberIds('$1')})`;

/** One row for each matching pair of wishes or trips. The caller must apply `visible_members`. */
export const MATCH_CANDIDATES = `(
  SELECT *, coalesce(score, -1) AS sort_score,
    coalesce(end_date - start_date + 1, 0) AS shared_day_count
  FROM (${SWAP_MATCHES} UNION ALL ${DESTINATION_MATCHES}) matches)`;

/** Orders one member's candidates. The first is the one that her card shows. */
export const BEST_CANDIDATE_FIRST =
  'shared_day_count DESC, start_date, city_id';
