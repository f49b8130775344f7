import { queryRow, queryRows } from '../../db/rows.js';
import { InputError } from '../../http/errors.js';

/**
 * Throws an InputError for `field` unless `imageId` is null or is an upload of `kind` by `ownerId`
 * (null for a cover). Returns the media row.
 */
export const assertOwnImage = async (db, { imageId, ownerId, kind, field }) => {
  if (!imageId) return null;
  const image = await queryRow(
    db,
    `SELECT * FROM media
     WHERE id = $1 AND owner_id IS NOT DISTINCT FROM $2 AND kind = $3 FOR KEY SHARE`,
    [imageId, ownerId, kind],
  );
  if (!image) throw new InputError({ [field]: { code: 'image' } });
  return image;
};

const READABLE_IMAGE_SQL = `
  SELECT kind FROM media
  WHERE id = $1 AND CASE
    WHEN kind = 'cover' THEN true
    WHEN kind = 'selfie' THEN can_see($2, owner_id) AND EXISTS (
      SELECT FROM selfies JOIN connections ON connections.id = selfies.connection_id
      WHERE selfies.image_id = media.id AND $2 IN (requester_id, addressee_id)
        AND state IN ('selfiePending', 'verified')
        AND (SELECT count(*) FROM selfies sent WHERE sent.connection_id = connections.id) = 2)
    WHEN owner_id = $2 THEN true
    WHEN kind = 'profile' THEN EXISTS (SELECT FROM profiles WHERE photo_id = media.id) AND (
      can_see($2, owner_id) OR ($3 AND EXISTS (SELECT FROM reports WHERE target_user_id = owner_id)))
    WHEN kind = 'postcard' THEN can_see($2, owner_id) AND EXISTS (
      SELECT FROM postcards WHERE photo_id = media.id OR render_id = media.id)
    WHEN kind = 'chat' THEN can_see($2, owner_id) AND EXISTS (
      SELECT FROM messages JOIN connections ON connections.id = messages.connection_id
      WHERE messages.image_id = media.id AND $2 IN (requester_id, addressee_id)
        AND state = 'verified')
  END`;

/** The authorization of every image fetch. Returns `{ kind }`, or null if `viewer` may not read it. */
export const findReadableImage = (db, { imageId, viewer }) =>
  queryRow(db, { name: 'findReadableImage', text: READABLE_IMAGE_SQL }, [
    imageId,
    viewer.id,
    viewer.role === 'editor' && viewer.status === 'active',
  ]);

export const listUnusedImageIds = async (
  transaction,
  { uploadedBefore, limit },
) => {
  const rows = await queryRows(
    transaction,
    `SELECT id FROM media
     WHERE created_at < $1
       AND NOT EXISTS (SELECT FROM profiles WHERE photo_id = media.id)
       AND NOT EXISTS (SELECT FROM cities WHERE cover_id = media.id)
       AND NOT EXISTS (SELECT FROM selfies WHERE image_id = media.id)
       AND NOT EXISTS (SELECT FROM messages WHERE image_id = media.id)
       AND NOT EXISTS (SELECT FROM postcards WHERE photo_id = media.id)
       AND NOT EXISTS (SELECT FROM postcards WHERE render_id = media.id)
     LIMIT $2 FOR UPDATE SKIP LOCKED`,
    [uploadedBefore, limit],
  );
  return rows.map(row => row.id);
};
