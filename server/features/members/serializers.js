import { serializeCity } from '../cities/serializers.js';
import { buildImageUrl } from '../media/serializers.js';

/** What any member may know of another. `row` comes from `buildMemberJson`. */
export const serializeMember = row => ({
  id: row.id,
  displayName: row.displayName,
  photoUrl: buildImageUrl(row.photoId),
  homeCity: serializeCity(row.homeCity),
  personalityType: row.personalityType,
});

export const serializeAxisScores = ({ pace, budget, social, planning }) =>
  pace === null ? null : { pace, budget, social, planning };
