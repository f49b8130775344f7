import {
  serializeAxisScores,
  serializeMember,
} from '../members/serializers.js';

/** The signed-in user's own record. `profile` is null until onboarding is complete. */
export const serializeAccount = row => ({
  id: row.id,
  email: row.email,
  role: row.role,
  status: row.status,
  warning: row.warning,
  suspension: row.suspension,
  profile: row.homeCity && {
    ...serializeMember(row),
    photoId: row.photoId,
    bio: row.bio,
    axisScores: serializeAxisScores(row),
  },
});
