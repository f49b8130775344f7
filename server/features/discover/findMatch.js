import { listBestMatches } from './queries.js';
import { serializeMatch } from './serializers.js';

/** Returns the current match with `memberId` as `viewerId` may see it, or null. `kind` is optional. */
export const findMatch = async (db, { viewerId, memberId, kind, now }) => {
  const [row] = await listBestMatches(db, {
    viewerId,
    memberIds: [memberId],
    kind,
    now,
  });
  return row ? serializeMatch(row) : null;
};
