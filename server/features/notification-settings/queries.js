import { queryRow } from '../../db/rows.js';

export const listMutedPushTypes = async (db, { userId }) => {
  const profile = await queryRow(
    db,
    'SELECT muted_push_types FROM profiles WHERE user_id = $1',
    [userId],
  );
  return profile?.mutedPushTypes ?? [];
};

/** Changes one type, so that concurrent toggles do not overwrite each other. */
export const updatePushToggle = (db, { userId, type, isEnabled }) =>
  db.query(
    `UPDATE profiles SET muted_push_types = array_remove(muted_push_types, $2) || $3::text[]
     WHERE user_id = $1`,
    [userId, type, isEnabled ? [] : [type]],
  );
