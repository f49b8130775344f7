import { serializeCity } from '../cities/serializers.js';
import {
  serializeAxisScores,
  serializeMember,
} from '../members/serializers.js';

/** The dates are the shared days only, never the other member's whole trip. */
export const serializeMatch = ({
  kind,
  score,
  city,
  member,
  startDate,
  endDate,
}) =>
  kind === 'swap'
    ? {
        kind,
        score,
        viewerCity: serializeCity(city),
        memberCity: serializeCity(member.homeCity),
      }
    : { kind, score, city: serializeCity(city), startDate, endDate };

export const serializeCard = (row, { matchRow, connection = null }) => ({
  id: row.member.id,
  member: serializeMember(row.member),
  axisScores: serializeAxisScores(row),
  score: row.score,
  isFollowing: row.isFollowing,
  match: matchRow ? serializeMatch(matchRow) : null,
  connection,
});
